export * from './approval.ts';
export * from './request.ts';
export * from './schemas.ts';
