import type { Area } from '../../navigation/routes.ts';

export const medication: Area = { routes: {} };
