export * from './timesheet.ts';
