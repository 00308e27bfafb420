export { inventory } from '../en/inventory.ts';
