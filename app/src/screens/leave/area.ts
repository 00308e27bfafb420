import type { Area } from '../../navigation/routes.ts';

export const leave: Area = { routes: {} };
