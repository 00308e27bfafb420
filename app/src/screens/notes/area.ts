import type { Area } from '../../navigation/routes.ts';

export const notes: Area = { routes: {} };
