export * from './care-summary.ts';
export * from './gravity.ts';
export * from './handover.ts';
export * from './items.ts';
export * from './reading.ts';
export * from './schemas.ts';
export * from './shifts.ts';
