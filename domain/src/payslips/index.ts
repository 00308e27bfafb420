export * from './file-names.ts';
export * from './payslip.ts';
export * from './schemas.ts';
