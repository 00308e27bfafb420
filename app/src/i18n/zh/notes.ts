export { notes } from '../en/notes.ts';
