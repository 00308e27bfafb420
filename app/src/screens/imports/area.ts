import type { Area } from '../../navigation/routes.ts';

export const imports: Area = { routes: {} };
