import type { Area } from '../../navigation/routes.ts';

export const staff: Area = { routes: {} };
