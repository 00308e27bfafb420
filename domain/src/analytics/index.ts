export * from './figures.ts';
export * from './periods.ts';
export * from './report.ts';
