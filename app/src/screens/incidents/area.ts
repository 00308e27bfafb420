import type { Area } from '../../navigation/routes.ts';

export const incidents: Area = { routes: {} };
