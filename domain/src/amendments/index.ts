export * from './amendment.ts';
export * from './rules.ts';
export * from './schemas.ts';
export * from './timing.ts';
