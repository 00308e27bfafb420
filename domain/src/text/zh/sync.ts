export { sync } from '../en/sync.ts';
