export * from './schemas.ts';
export * from './thread.ts';
export * from './types.ts';
