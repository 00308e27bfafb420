export * from './alert.ts';
export * from './kinds.ts';
export * from './preferences.ts';
export * from './response.ts';
export * from './wording.ts';
