export * from './schemas.ts';
export * from './server-address.ts';
export type * from './types.ts';
