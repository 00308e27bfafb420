import type { Area } from '../../navigation/routes.ts';

export const audit: Area = { routes: {} };
