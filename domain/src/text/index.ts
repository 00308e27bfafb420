export * from './dates.ts';
export * from './languages.ts';
export * from './message.ts';
export * from './phrases.ts';
