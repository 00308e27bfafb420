import type { Login, Me, SignIn } from '@santun/domain/accounts';
import { noop } from 'es-toolkit';
import { client, credentials } from '../api/client.ts';
import { centreChosen, profileRead, signedIn, signedOut } from './session.ts';
import { store } from './store.ts';

const readMe = (userId: string): Promise<Me> =>
  client.request({ url: '/me', caller: { userId } });

/** With a temporary password it only keeps the tokens, which can do no more than change it. */
export async function signIn(data: Login): Promise<SignIn> {
  const tokens = await client.request<SignIn>({
    method: 'POST',
    url: '/auth/login',
    data,
  });
  await credentials.replaceSignIn(tokens);
  if (!tokens.must_change_password)
    store.dispatch(signedIn(await readMe(tokens.user_id)));
  return tokens;
}

/** Works offline: the tokens are gone from the phone whether or not the server hears of it. */
export async function signOut(userId: string): Promise<void> {
  const tokens = await credentials.signInOf(userId);
  if (tokens) {
    await credentials.replaceSignIn(null);
    client
      .request({
        method: 'POST',
        url: '/auth/logout',
        data: { refresh_token: tokens.refresh_token },
      })
      .catch(noop);
  }
  store.dispatch(signedOut());
}

export async function refreshProfile(userId: string): Promise<void> {
  store.dispatch(profileRead(await readMe(userId)));
}

/** Needs a connection, because it clears the lists that an offline phone works from. */
export async function chooseCentre(
  userId: string,
  centreId: string,
): Promise<void> {
  await refreshProfile(userId);
  store.dispatch(centreChosen(centreId));
}
