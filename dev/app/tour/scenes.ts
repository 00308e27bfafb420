import { client } from '../../../app/src/api/client.ts';
import { installationApi } from '../../../app/src/api/installation.ts';
import { i18n } from '../../../app/src/i18n/i18n.ts';
import {
  rootNavigation,
  type Stage,
} from '../../../app/src/navigation/routes.ts';
import {
  chooseCentre,
  signIn,
  signOut,
} from '../../../app/src/redux/account.ts';
import { deviceChanged } from '../../../app/src/redux/device.ts';
import { locked } from '../../../app/src/redux/lock.ts';
import { started } from '../../../app/src/redux/status.ts';
import { store } from '../../../app/src/redux/store.ts';
import { setPin } from '../../../app/src/redux/wardPhone.ts';
import { emailOf, SAMPLE_PASSWORD as password } from '../../sample/staff.ts';
import { tap } from './page.ts';
import type { Stop, Undo } from './stop.ts';

const PIN = '482913';

export async function enter(email: string, centreId: string): Promise<void> {
  const { user_id } = await signIn({ email, password });
  await chooseCentre(user_id, centreId);
}

export const STAGE_SCENES: Record<Stage, Stop['scene']> = {
  noServer() {
    const { serverUrl } = store.getState().device;
    store.dispatch(deviceChanged({ serverUrl: null }));
    return () => store.dispatch(deviceChanged({ serverUrl }));
  },
  signedOut: undefined,
  // The manager belongs to two homes, and so has to choose.
  async noCentre() {
    const { user_id } = await signIn({ email: emailOf('manager'), password });
    return () => signOut(user_id);
  },
};

/** The tour's server is set up, and sends no mail. This has the app believe otherwise. */
export function serverThat(fact: 'needs_setup' | 'sends_mail'): () => Undo {
  const believe = (isSo: boolean): unknown =>
    store.dispatch(
      installationApi.util.updateQueryData('serverInfo', undefined, info => {
        info[fact] = isSo;
      }),
    );
  return () => {
    believe(true);
    return () => believe(false);
  };
}

/** No code is mailed, so the app is told that any is right. */
export function acceptAnyResetCode(): Undo {
  const undoMail = serverThat('sends_mail')();
  const request = client.request.bind(client);
  client.request = call =>
    call.url?.startsWith('/auth/reset')
      ? Promise.resolve({} as never)
      : request(call);
  return () => {
    client.request = request;
    undoMail();
  };
}

async function lock(): Promise<Undo> {
  const { me, centreId } = store.getState().session;
  const { id = '', email = '' } = me ?? {};
  await setPin({ email, password }, PIN);
  store.dispatch(locked());
  return async () => {
    await signOut(id);
    await enter(email, centreId ?? '');
  };
}

/** Opens a resident's screen without saying whose. */
function crash(): Undo {
  rootNavigation.resetRoot({ routes: [{ name: 'Resident' }] });
  return () => tap(i18n.t('common.retry'));
}

function loseStorage(): Undo {
  store.dispatch(started('failed'));
  return () => store.dispatch(started('done'));
}

export const MEMBER_SCENES: Stop[] = [
  { name: 'lock', scene: lock },
  { name: 'crash', scene: crash },
  { name: 'no-storage', scene: loseStorage },
];
