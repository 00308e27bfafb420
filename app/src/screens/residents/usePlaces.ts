import { placesOf } from '@santun/domain/residents';
import { useMemo } from 'react';
import { useResidentsQuery } from '../../api/residents.ts';

/** The wards or floors in use at this centre. */
export function usePlaces(kind: 'ward' | 'floor'): string[] {
  const { currentData } = useResidentsQuery();
  return useMemo(() => placesOf(currentData ?? [], kind), [currentData, kind]);
}
