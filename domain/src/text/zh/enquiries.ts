export { enquiries } from '../en/enquiries.ts';
