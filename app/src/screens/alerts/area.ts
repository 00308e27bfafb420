import type { Area } from '../../navigation/routes.ts';

export const alerts: Area = { routes: {} };
