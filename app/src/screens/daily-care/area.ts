import type { Area } from '../../navigation/routes.ts';

export const dailyCare: Area = { routes: {} };
