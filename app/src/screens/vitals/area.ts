import type { Area } from '../../navigation/routes.ts';

export const vitals: Area = { routes: {} };
