import type { Area } from '../../navigation/routes.ts';

export const roster: Area = { routes: {} };
