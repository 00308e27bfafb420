import type { Permission } from '@santun/domain/access';
import { kebabCase } from 'es-toolkit';
import type { StackParams } from '../../../app/src/navigation/routes.ts';

export type Undo = () => unknown;

/** One thing to look at: a screen, one of its tabs, or a sheet over it. */
export interface Stop {
  name: string;
  route?: keyof StackParams;
  params?: object;
  /** What to press there, in the app's language. */
  taps?: string[];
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
  taps: string[],
  needs?: Permission,
): Stop {
  return { ...stop, name: `${stop.name}-${part}`, taps, needs };
}
