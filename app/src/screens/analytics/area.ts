import type { Area } from '../../navigation/routes.ts';

export const analytics: Area = { routes: {} };
