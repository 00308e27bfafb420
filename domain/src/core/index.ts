export * from './api.ts';
export * from './bedside.ts';
export * from './fields.ts';
export * from './live.ts';
export * from './progress.ts';
export * from './validate.ts';
