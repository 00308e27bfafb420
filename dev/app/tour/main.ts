import { startInBrowser } from '../../../app/web/start.ts';
import { i18n } from '../../../app/src/i18n/i18n.ts';
import { rootNavigation } from '../../../app/src/navigation/routes.ts';
import { deviceChanged } from '../../../app/src/redux/device.ts';
import { membershipOf } from '../../../app/src/redux/session.ts';
import { store } from '../../../app/src/redux/store.ts';
import type { Guide } from '../../screenshots/guide.ts';
import { startForgetting, type Forget } from './forgetting.ts';
import { itineraryFor } from './itinerary.ts';
import { settle, stall, tap, type } from './page.ts';
import { enter } from './scenes.ts';
import type { Stop, Undo } from './stop.ts';

let itinerary: Stop[] = [];
let undoScene: Undo | undefined;
let forget: Forget | undefined;

/** Starts from a new stack, so that no sheet or half-filled form of the last stop remains. */
function open(name: string, params?: object): void {
  const [first = name] = rootNavigation.getRootState()?.routeNames ?? [];
  const beneath = first === name ? [] : [{ name: first }];
  // A copy, since a navigator acts on each object of parameters only once.
  const route = { name, params: params && { ...params } };
  rootNavigation.resetRoot({ routes: [...beneath, route] });
}

globalThis.guide = {
  settle,
  stall,
  async begin(language, records, email) {
    await settle();
    if (email) await enter(email, records.centre);
    store.dispatch(deviceChanged({ language }));
    await i18n.changeLanguage(language);
    await settle();
    itinerary = itineraryFor(
      membershipOf(store.getState().session)?.role,
      records,
    );
  },
  stops: () =>
    itinerary.map(({ name, params = {}, taps, scene }) => ({
      name,
      hasRecords: !Object.values(params).includes(''),
      isPlain: !taps && !scene,
    })),
  async visit(name) {
    const stop = itinerary.find(each => each.name === name) as Stop;
    if (undoScene) {
      await undoScene();
      await settle();
    }
    await forget?.(stop);
    undoScene = await stop.scene?.();
    if (stop.scene) await settle();
    if (stop.route) open(stop.route, stop.params);
    await settle();
    for (const touch of stop.taps ?? [])
      await (typeof touch === 'string'
        ? tap(touch)
        : type(touch.label, touch.text));
  },
  async forgetReads() {
    forget = await startForgetting();
  },
} satisfies Guide;

startInBrowser({});
