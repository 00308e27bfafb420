import type { Area } from '../../navigation/routes.ts';

export const enquiries: Area = { routes: {} };
