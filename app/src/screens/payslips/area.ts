import type { Area } from '../../navigation/routes.ts';

export const payslips: Area = { routes: {} };
