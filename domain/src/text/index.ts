export * from './languages.ts';
export * from './message.ts';
