export * from './plan.ts';
export * from './repeats.ts';
export * from './schemas.ts';
