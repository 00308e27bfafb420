export { vitals } from '../en/vitals.ts';
