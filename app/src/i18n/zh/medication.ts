export { medication } from '../en/medication.ts';
