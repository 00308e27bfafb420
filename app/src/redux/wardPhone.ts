import type { Login, Me } from '@santun/domain/accounts';
import { noop, omit } from 'es-toolkit';
import { credentials } from '../api/client.ts';
import type { PinHolder } from '../api/credentials.ts';
import { ApiError, NO_CREDENTIALS } from '../api/failure.ts';
import { hashPin, tryPin } from '../api/pins.ts';
import { reportCrash } from '../device/crashReports.ts';
import { otherTabs } from '../device/otherTabs';
import {
  forgetPersonalLists,
  takeOverWardLists,
} from '../offline/wardLists.ts';
import { readMe, signIn, signOut } from './account.ts';
import { deviceChanged } from './device.ts';
import { lockWhenIdle } from './idleLock.ts';
import { holdersRead, locked, openedForSignIn, type Holder } from './lock.ts';
import { changeSession } from './persistence.ts';
import { membershipOf, resumed, signedOut } from './session.ts';
import { store, watch } from './store.ts';

const REVIEW_MS = 5 * 60_000;

/** Takes the password, or whoever found the phone open could give themselves a way back in. */
export async function setPin(login: Login, typed: string): Promise<void> {
  await signIn(login, { keepsScreens: true });
  const pin = await hashPin(typed);
  const { device, session } = store.getState();
  const { me, centreId } = session;
  if (!me || !centreId) throw new ApiError(NO_CREDENTIALS);
  await credentials.changeHolder(me.id, () => ({
    me,
    centreId,
    language: device.language,
    pin,
    wrongTries: 0,
  }));
}

/** Opens the lock as this person, with no need of a connection. False for a wrong PIN. */
export async function unlock(userId: string, pin: string): Promise<boolean> {
  const holder = await tryPin(credentials, userId, pin);
  if (!holder) return false;
  const { session } = store.getState();
  if (session.me?.id === userId) {
    store.dispatch(resumed(session));
    return true;
  }
  const { me, centreId, language } = holder;
  await takeOverWardLists({ userId, centreId });
  await signOutUnlessHolder();
  await changeSession(resumed({ me, centreId }));
  store.dispatch(deviceChanged({ language }));
  return true;
}

/** Leaves the lock for the sign-in screen, with nobody's screens behind it. */
export async function makeWayForNewcomer(): Promise<void> {
  await signOutUnlessHolder();
  await changeSession(signedOut());
  store.dispatch(openedForSignIn());
}

function holderOf(userId: string): Holder | undefined {
  return store.getState().lock.holders.find(({ me }) => me.id === userId);
}

async function signOutUnlessHolder(): Promise<void> {
  const { me } = store.getState().session;
  if (me && !holderOf(me.id)) await signOut(me.id);
}

/** Someone whose access to their centre has ended drops off the device. */
async function updateHolder(news: Partial<Holder> & { me: Me }): Promise<void> {
  const { me } = news;
  const known = holderOf(me.id);
  if (!known) return;
  const role = membershipOf({ me, centreId: known.centreId })?.role;
  if (role !== membershipOf(known)?.role) await forgetPersonalLists(me.id);
  if (role)
    await credentials.changeHolder(me.id, held => held && { ...held, ...news });
  else await signOut(me.id);
}

/** A sign-in that the server has ended is dropped by the client, when it is refused here. */
function reviewHolders(): void {
  for (const holder of store.getState().lock.holders)
    readMe(holder.me.id)
      .then(me => updateHolder({ me }))
      .catch(noop);
}

function showHolders(holders: PinHolder[]): void {
  store.dispatch(holdersRead(holders.map(holder => omit(holder, ['pin']))));
}

export async function restoreLock(): Promise<void> {
  const { device, session } = store.getState();
  // iOS keeps the keychain of an app that was deleted.
  if (!device.serverUrl) await credentials.forgetEveryone();
  showHolders(await credentials.holders());
  // A lost keychain takes the PINs with it, which would leave the last user's lists open.
  if (session.me && !(await credentials.signInOf(session.me.id)))
    store.dispatch(signedOut());
  store.dispatch(locked());
}

export function guardWardPhone(): (() => void)[] {
  const timer = setInterval(reviewHolders, REVIEW_MS);
  return [
    () => clearInterval(timer),
    ...lockWhenIdle(),
    credentials.holdersStored.listen(holders => {
      showHolders(holders);
      otherTabs.tell();
    }),
    otherTabs.listen(
      () => void credentials.holders().then(showHolders, reportCrash),
    ),
    watch(
      ({ status }) => status.isOnline,
      isOnline => isOnline && reviewHolders(),
    ),
    watch(
      ({ lock }) => lock.isClosed,
      (_isClosed, wasClosed) => wasClosed === false && reviewHolders(),
    ),
    watch(
      ({ session, device }) => ({ ...session, language: device.language }),
      ({ me, centreId, language }) => {
        if (!me) return;
        const news = centreId ? { me, centreId, language } : { me };
        updateHolder(news).catch(reportCrash);
      },
    ),
  ];
}
