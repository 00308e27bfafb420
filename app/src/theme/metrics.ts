export const space = {
  xs: 4,
  sm: 8,
  gap: 12,
  card: 16,
  gutter: 20,
  section: 24,
} as const;

export const radius = {
  field: 12,
  button: 16,
  card: 18,
  sheet: 24,
  round: 999,
} as const;

export const size = {
  touch: 48,
  control: 52,
  icon: 20,
  /** The widest that a column of cards or a sheet grows. */
  column: 760,
  sheet: 560,
  rail: 96,
  /** From this window width the tabs become a side rail. */
  wide: 900,
} as const;
