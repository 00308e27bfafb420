export { roster } from '../en/roster.ts';
