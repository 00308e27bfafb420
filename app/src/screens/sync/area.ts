import type { Area } from '../../navigation/routes.ts';

export const sync: Area = { routes: {} };
