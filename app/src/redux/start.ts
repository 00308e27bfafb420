import { delay } from 'es-toolkit';
import { client, clock } from '../api/client.ts';
import { homeApi } from '../api/home.ts';
import { medicationApi } from '../api/medication.ts';
import { residentListApi } from '../api/residents.ts';
import { reportCrash } from '../device/crashReports.ts';
import { i18n } from '../i18n/i18n.ts';
import { forgetOldCached } from '../offline/cache.ts';
import { queue } from '../offline/queue.ts';
import { keepTicking } from '../offline/useNow.ts';
import { stayConnected } from './connection.ts';
import { keepReadsFresh } from './freshness.ts';
import { keepStateStored, restoreState } from './persistence.ts';
import { guardPrivacy } from './privacy.ts';
import { membershipOf } from './session.ts';
import { started } from './status.ts';
import { store, watch } from './store.ts';
import { guardWardPhone, restoreLock } from './wardPhone.ts';

const LONGEST_READ_AHEAD_MS = 500;

/** Lets Home be drawn once, whole, instead of again as each stored list arrives. */
async function readHomeAhead(): Promise<void> {
  if (!membershipOf(store.getState().session)) return;
  const once = { subscribe: false };
  const reads = [
    store.dispatch(medicationApi.endpoints.heldChart.initiate(undefined, once)),
    store.dispatch(
      residentListApi.endpoints.residents.initiate(undefined, once),
    ),
    store.dispatch(homeApi.endpoints.home.initiate(undefined, once)),
  ];
  // One that is not in storage would wait for the network.
  await Promise.race([Promise.all(reads), delay(LONGEST_READ_AHEAD_MS)]);
}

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
  ];
  await readHomeAhead();
  stops.push(...keepReadsFresh(), ...stayConnected());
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
