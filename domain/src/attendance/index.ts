export * from './record.ts';
export * from './schemas.ts';
export * from './status.ts';
