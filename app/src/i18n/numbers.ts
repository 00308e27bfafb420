const grouped = new Intl.NumberFormat('en-MY', { maximumFractionDigits: 3 });

/** 1,250.5 */
export function formatNumber(value: number): string {
  return grouped.format(value);
}

/** 30.0%, or a dash where there was nothing to divide by. */
export function formatPercent(percentage: number | null): string {
  return percentage === null ? '—' : `${percentage.toFixed(1)}%`;
}
