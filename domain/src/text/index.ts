export * from './dates.ts';
export * from './initials.ts';
export * from './languages.ts';
export * from './message.ts';
export * from './phrases.ts';
export * from './search.ts';
export * from './voice.ts';
