import type { Area } from '../../navigation/routes.ts';

export const requests: Area = { routes: {} };
