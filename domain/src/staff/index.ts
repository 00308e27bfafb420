export * from './rules.ts';
export * from './schemas.ts';
export type * from './types.ts';
