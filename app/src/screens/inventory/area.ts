import type { Area } from '../../navigation/routes.ts';

export const inventory: Area = { routes: {} };
