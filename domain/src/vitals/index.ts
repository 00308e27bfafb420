export * from './assessment.ts';
export * from './flags.ts';
export * from './latest.ts';
export * from './news2.ts';
export * from './reading.ts';
export * from './schemas.ts';
export * from './wording.ts';
