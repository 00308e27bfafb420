export * from './absences.ts';
export * from './allergies.ts';
export * from './contact.ts';
export * from './identity-number.ts';
export * from './resident.ts';
export * from './schemas.ts';
export * from './search.ts';
export * from './wording.ts';
