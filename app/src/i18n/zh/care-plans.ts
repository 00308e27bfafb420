export { carePlans } from '../en/care-plans.ts';
