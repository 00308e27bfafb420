export * from './absences.ts';
export * from './identity-number.ts';
export * from './resident.ts';
export * from './schemas.ts';
export * from './search.ts';
