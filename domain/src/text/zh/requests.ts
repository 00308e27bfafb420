export { requests } from '../en/requests.ts';
