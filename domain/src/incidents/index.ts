export * from './incident.ts';
export * from './schemas.ts';
export * from './vocabulary.ts';
export * from './wording.ts';
