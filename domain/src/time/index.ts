export * from './days.ts';
export * from './instants.ts';
export * from './typing.ts';
