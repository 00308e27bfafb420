import type { Area } from '../../navigation/routes.ts';

export const wardPhone: Area = { routes: {} };
