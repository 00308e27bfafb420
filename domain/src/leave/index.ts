export * from './leave-types.ts';
