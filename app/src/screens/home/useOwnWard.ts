import { shiftToShow } from '@santun/domain/attendance';
import { useHomeQuery } from '../../api/home.ts';
import { useNow } from '../../offline/useNow.ts';

/** The ward of the shift that Home shows, if the roster names one. */
export function useOwnWard(): string | undefined {
  const shifts = useHomeQuery().currentData?.clock.shifts ?? [];
  return shiftToShow(shifts, useNow())?.ward || undefined;
}
