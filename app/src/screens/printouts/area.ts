import type { Area } from '../../navigation/routes.ts';

export const printouts: Area = { routes: {} };
