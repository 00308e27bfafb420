export * from './dose-postings.ts';
export * from './ledger.ts';
export * from './marks.ts';
export * from './postings.ts';
export * from './register.ts';
export * from './schemas.ts';
export * from './wording.ts';
