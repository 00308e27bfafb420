export { attendance } from '../en/attendance.ts';
