import type { payslips as english } from '../en/payslips.ts';

export const payslips: typeof english = {};
