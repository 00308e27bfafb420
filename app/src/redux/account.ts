import type { Login, Me, SignIn } from '@santun/domain/accounts';
import { noop } from 'es-toolkit';
import { api } from '../api/api.ts';
import { client, credentials } from '../api/client.ts';
import { failureOf } from '../api/failure.ts';
import { forgiveWrongTries } from '../api/pins.ts';
import { toast } from '../components/Toasts.tsx';
import { i18n } from '../i18n/i18n.ts';
import { deviceChanged } from './device.ts';
import { changeSession } from './persistence.ts';
import {
  centreChosen,
  membershipOf,
  profileRead,
  resumed,
  signedIn,
  signedOut,
} from './session.ts';
import { store } from './store.ts';

export const readMe = (userId: string): Promise<Me> =>
  client.request({ url: '/me', caller: { userId } });

/** With a temporary password it only keeps the tokens, which can do no more than change it. */
export async function signIn(
  data: Login,
  { keepsScreens = false } = {},
): Promise<SignIn> {
  const tokens = await client.request<SignIn>({
    method: 'POST',
    url: '/auth/login',
    data,
  });
  if (tokens.must_change_password) await credentials.endSignIn(tokens.user_id);
  (await credentials.replaceSignIn(tokens)).forEach(endOnServer);
  if (tokens.must_change_password) return tokens;
  const me = await readMe(tokens.user_id);
  const { session } = store.getState();
  const kept = { ...session, me };
  // For a password that only opens the lock or confirms a new PIN.
  const stays = keepsScreens && session.me?.id === me.id && membershipOf(kept);
  await changeSession(stays ? resumed(kept) : signedIn(me));
  await forgiveWrongTries(credentials, tokens.user_id);
  return tokens;
}

export async function replaceTemporaryPassword(
  userId: string,
  { email, password }: Login,
  new_password: string,
): Promise<void> {
  try {
    await client.request({
      method: 'POST',
      url: '/auth/password',
      data: { current_password: password, new_password },
      caller: { userId },
    });
  } catch (error) {
    // After a lost reply the change is already made, which signing in will show.
    if (!failureOf(error).fields?.current_password) throw error;
  }
  await signIn({ email, password: new_password });
}

function endOnServer({ refresh_token }: SignIn): void {
  client
    .request({ method: 'POST', url: '/auth/logout', data: { refresh_token } })
    .catch(noop);
}

/** Works offline: the tokens are gone from the phone whether or not the server hears of it. */
export async function signOut(userId: string): Promise<void> {
  const tokens = await credentials.signInOf(userId);
  if (tokens) {
    await credentials.endSignIn(userId);
    endOnServer(tokens);
  }
  if (store.getState().session.me?.id === userId) store.dispatch(signedOut());
}

export async function refreshProfile(userId: string): Promise<void> {
  const me = await readMe(userId);
  const centre = membershipOf(store.getState().session)?.centre_name;
  store.dispatch(profileRead(me));
  if (centre && !membershipOf(store.getState().session))
    toast(i18n.t('accounts.accessEnded', { centre }), 'warning');
}

/** Has the server write mail and push in the language that the app is showing. */
export async function saveLanguage(userId: string): Promise<void> {
  const { language } = store.getState().device;
  await client.request({
    method: 'PUT',
    url: '/me/language',
    data: { language },
    caller: { userId },
  });
  await refreshProfile(userId);
}

/** Needs a connection, because it clears the lists that an offline phone works from. */
export async function chooseCentre(
  userId: string,
  centreId: string,
): Promise<void> {
  await refreshProfile(userId);
  await changeSession(centreChosen(centreId));
}

/** Tokens go first. A queued write is sent only with one, so none can reach another operator. */
export async function changeServer(serverUrl: string): Promise<void> {
  await credentials.forgetEveryone();
  store.dispatch(deviceChanged({ serverUrl, sentryDsn: null }));
  store.dispatch(api.util.resetApiState());
}
