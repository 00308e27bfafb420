export * from './enquiry.ts';
export * from './progress.ts';
export * from './schemas.ts';
