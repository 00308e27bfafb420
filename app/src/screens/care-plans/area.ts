import type { Area } from '../../navigation/routes.ts';

export const carePlans: Area = { routes: {} };
