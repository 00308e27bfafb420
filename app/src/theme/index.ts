export * from './metrics.ts';
export * from './palettes.ts';
export * from './sheetStyles.ts';
export * from './typography.ts';
export * from './useTheme.ts';
