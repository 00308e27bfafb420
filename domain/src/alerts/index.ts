export * from './kinds.ts';
export * from './wording.ts';
