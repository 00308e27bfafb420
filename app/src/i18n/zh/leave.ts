export { leave } from '../en/leave.ts';
