export * from './balances.ts';
export * from './calendar.ts';
export * from './day-count.ts';
export * from './leave-types.ts';
export * from './holiday-names.ts';
export * from './published-holidays.ts';
export * from './schemas.ts';
export * from './time-away.ts';
