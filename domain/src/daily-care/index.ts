export * from './chart.ts';
export * from './entry.ts';
export * from './fluids.ts';
export * from './meals.ts';
export * from './schemas.ts';
export * from './status.ts';
export * from './weight.ts';
export * from './wording.ts';
