import type { RosterWeek } from '@santun/domain/roster';
import { compact, union } from 'es-toolkit';
import type { ReactElement } from 'react';
import { FilterPills } from '../../components/index.ts';
import { usePlaces } from '../residents/usePlaces.ts';
import { wardOptions } from '../residents/wardOptions.ts';

interface Props {
  week: RosterWeek;
  value: string;
  onChange: (ward: string) => void;
}

/** The wards that have residents, and any other that the week's shifts name. */
export function WardPills({ week, ...choice }: Props): ReactElement {
  const wards = union(
    usePlaces('ward'),
    compact(week.shifts.map(({ ward }) => ward)),
  );
  return <FilterPills {...choice} options={wardOptions(wards)} />;
}
