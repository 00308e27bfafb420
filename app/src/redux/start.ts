import { client, clock } from '../api/client.ts';
import { reportCrash } from '../device/crashReports.ts';
import { i18n } from '../i18n/i18n.ts';
import { forgetOldCached } from '../offline/cache.ts';
import { queue } from '../offline/queue.ts';
import { keepTicking } from '../offline/useNow.ts';
import { stayConnected } from './connection.ts';
import { keepReadsFresh } from './freshness.ts';
import { keepStateStored, restoreState } from './persistence.ts';
import { guardPrivacy } from './privacy.ts';
import { started } from './status.ts';
import { store, watch } from './store.ts';
import { guardWardPhone, restoreLock } from './wardPhone.ts';

async function start(): Promise<(() => void)[]> {
  // No screen shows before the queue is read, or a dose already given would look due.
  await Promise.all([restoreState().then(restoreLock), queue.load()]);
  await i18n.loadLanguages(store.getState().device.language);
  const stops = [
    watch(
      ({ device: { serverUrl, language } }) => ({ serverUrl, language }),
      ({ serverUrl, language }) => {
        client.configure(serverUrl ?? '', language);
        void i18n.changeLanguage(language);
      },
    ),
    ...keepStateStored(),
    ...guardPrivacy(),
    ...guardWardPhone(),
    ...keepTicking(),
    ...keepReadsFresh(),
    ...stayConnected(),
  ];
  store.dispatch(started('done'));
  forgetOldCached(clock.now()).catch(reportCrash);
  return stops;
}

/** Starts everything that runs behind the screens, and returns a function that stops it. */
export function startApp(): () => void {
  const starting = start().catch(() => {
    store.dispatch(started('failed'));
    return [];
  });
  return () => void starting.then(stops => stops.forEach(stop => stop()));
}
