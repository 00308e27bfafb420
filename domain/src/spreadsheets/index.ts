// Only the server imports this, which keeps the readers out of the app's bundle.
export * from './cells.ts';
export type { Setting } from './fields.ts';
export type { Remark } from './judging.ts';
export * from './layout.ts';
export * from './rows.ts';
export * from './writing.ts';
