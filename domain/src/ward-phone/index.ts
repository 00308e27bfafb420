export * from './idleness.ts';
export * from './pins.ts';
