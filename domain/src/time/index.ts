export * from './days.ts';
export * from './instants.ts';
