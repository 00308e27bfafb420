import type { Permission } from '@santun/domain/access';
import { kebabCase } from 'es-toolkit';
import type { StackParams } from '../../../app/src/navigation/routes.ts';

export type Undo = () => unknown;

/** The words on something to press, or what to type into the field with a label. */
export type Touch = string | { label: string; text: string };

/** One thing to look at: a screen, one of its tabs, or a sheet over it. */
export interface Stop {
  name: string;
  route?: keyof StackParams;
  params?: object;
  /** What to do there, in the app's language. */
  taps?: Touch[];
  /** A permission beyond the route's own. */
  needs?: Permission;
  /** Puts the app in a state that no route leads to. */
  scene?: () => Promise<Undo> | Undo;
}

export function at<Name extends keyof StackParams>(
  route: Name,
  params?: StackParams[Name],
  part?: string,
): Stop {
  return { name: kebabCase(`${route} ${part ?? ''}`), route, params };
}

/** What taps lead to from another stop. */
export function beyond(
  stop: Stop,
  part: string,
  taps: Touch[],
  needs?: Permission,
): Stop {
  return { ...stop, name: `${stop.name}-${part}`, taps, needs };
}
