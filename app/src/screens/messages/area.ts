import type { Area } from '../../navigation/routes.ts';

export const messages: Area = { routes: {} };
