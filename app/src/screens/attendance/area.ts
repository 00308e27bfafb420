import type { Area } from '../../navigation/routes.ts';

export const attendance: Area = { routes: {} };
