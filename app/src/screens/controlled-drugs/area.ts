import type { Area } from '../../navigation/routes.ts';

export const controlledDrugs: Area = { routes: {} };
