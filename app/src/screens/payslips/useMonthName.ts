import type { Day } from '@santun/domain/time';
import { useFormat } from '../../i18n/useFormat.ts';

export function useMonthName(): (month: Day) => string {
  const format = useFormat();
  return month => format.day(month, 'monthYear');
}
