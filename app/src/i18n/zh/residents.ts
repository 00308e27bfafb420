export { residents } from '../en/residents.ts';
