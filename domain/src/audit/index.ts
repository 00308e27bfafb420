export * from './actions.ts';
export * from './facts.ts';
export * from './search.ts';
