import { placesOf } from '@santun/domain/residents';
import type { RosterWeek } from '@santun/domain/roster';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResidentsQuery } from '../../api/residents.ts';
import { FilterPills, optionsOf } from '../../components/index.ts';

interface Props {
  week: RosterWeek;
  value: string;
  onChange: (ward: string) => void;
}

/** The wards that have residents, and any other that the week's shifts name. */
export function WardPills({ week, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const residents = useResidentsQuery().currentData ?? [];
  const wards = uniq([
    '',
    ...placesOf(residents, 'ward'),
    ...week.shifts.map(({ ward }) => ward),
  ]);
  return (
    <FilterPills
      {...choice}
      options={optionsOf(wards, ward => ward || t('roster.allWards'))}
    />
  );
}
