import { can, type Role } from '@santun/domain/access';
import { sortBy, uniqBy } from 'es-toolkit';
import {
  routesFor,
  type NamedRoute,
} from '../../../app/src/navigation/areas.ts';
import { STAGES } from '../../../app/src/navigation/routes.ts';
import { tabsFor } from '../../../app/src/navigation/tabs.ts';
import type { Records } from '../../screenshots/guide.ts';
import { MEMBER_SCENES, STAGE_SCENES } from './scenes.ts';
import { screensOf } from './screens.ts';
import { sheetsOf } from './sheets.ts';
import { at, type Stop } from './stop.ts';

/** A route whose address has no parameter is a stop by itself. Any other has to be listed. */
function stopsAt({ name, path }: NamedRoute, listed: Stop[]): Stop[] {
  const stops = listed.filter(({ route }) => route === name);
  if (!path.includes(':')) return [...stops, at(name)];
  if (stops.length === 0)
    throw new Error(`Add a way to reach ${name} to dev/app/tour/screens.ts`);
  return stops;
}

/** Every stop of a role or, with none, of the stages before a centre. */
export function itineraryFor(role: Role | undefined, records: Records): Stop[] {
  const listed = [...screensOf(records), ...sheetsOf(records)];
  const stops: Stop[] = role
    ? [
        ...listed.filter(({ route }) => route === 'Tabs'),
        ...tabsFor(role).map(({ name }) => at('Tabs', { screen: name }, name)),
        ...routesFor('noCentre', role).flatMap(route => stopsAt(route, listed)),
        ...MEMBER_SCENES,
      ].filter(({ needs = 'own.work' }) => can(role, needs))
    : STAGES.flatMap(stage =>
        routesFor(stage, undefined)
          .flatMap(route => stopsAt(route, listed))
          .map(stop => ({ scene: STAGE_SCENES[stage], ...stop })),
      );
  return sortBy(
    uniqBy(stops, ({ name }) => name),
    ['name'],
  );
}
