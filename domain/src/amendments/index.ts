export * from './amendment.ts';
