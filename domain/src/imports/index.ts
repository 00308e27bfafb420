export * from './lists.ts';
export * from './report.ts';
