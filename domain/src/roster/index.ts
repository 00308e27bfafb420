export * from './schemas.ts';
export * from './shift.ts';
export * from './week.ts';
