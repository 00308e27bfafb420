import type { Area } from '../../navigation/routes.ts';

export const handover: Area = { routes: {} };
