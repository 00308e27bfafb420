export { payslips } from '../en/payslips.ts';
