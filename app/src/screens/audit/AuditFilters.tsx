import type { Period } from '@santun/domain/analytics';
import { AUDIT_KINDS, type AuditSearch } from '@santun/domain/audit';
import { dotted } from '@santun/domain/text';
import { addDays } from '@santun/domain/time';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResidentsQuery } from '../../api/residents.ts';
import { useStaffQuery } from '../../api/staff.ts';
import { optionsOf, PillStrip, SelectPill } from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useToday } from '../../offline/useNow.ts';
import { PeriodSheet } from '../analytics/PeriodSheet.tsx';

interface Props {
  search: AuditSearch;
  onChange: (search: AuditSearch) => void;
}

const RECENT_DAYS = [1, 7, 30];
const CHOOSE = 'choose';

const spanOf = ({ from, to }: Period): string => `${from} ${to}`;

function PeriodPill({ search, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [isChoosing, setIsChoosing] = useState(false);
  const { from, to } = search;
  const chosen = from && to ? { from, to } : undefined;
  const periods = new Map([['', t('audit.anyTime')]]);
  if (chosen)
    periods.set(
      spanOf(chosen),
      `${format.day(chosen.from)} – ${format.day(chosen.to)}`,
    );
  for (const days of RECENT_DAYS)
    periods.set(
      spanOf({ from: addDays(today, 1 - days), to: today }),
      days === 1 ? t('common.today') : t('audit.lastDays', { days }),
    );
  periods.set(CHOOSE, t('analytics.chooseDates'));

  function choose(value: string): void {
    if (value === CHOOSE) return setIsChoosing(true);
    const [first, last] = value.split(' ');
    onChange({ ...search, from: first, to: last });
  }

  return (
    <>
      <SelectPill
        label={t('audit.period')}
        options={[...periods].map(([value, label]) => ({ value, label }))}
        value={chosen ? spanOf(chosen) : ''}
        onChange={choose}
      />
      {isChoosing && (
        <PeriodSheet
          period={chosen ?? { from: today, to: today }}
          onChoose={period => onChange({ ...search, ...period })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

export function AuditFilters({ search, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const staff = useStaffQuery().currentData;
  const residents = useResidentsQuery().currentData;
  const options = useMemo(
    () => ({
      user_id: (staff ?? []).map(({ user_id, full_name }) => ({
        value: user_id,
        label: full_name,
      })),
      kind: optionsOf(AUDIT_KINDS, kind => t(`audit.kinds.${kind}`)),
      resident_id: (residents ?? []).map(({ id, name, room }) => ({
        value: id,
        label: dotted(name, room),
      })),
    }),
    [staff, residents, t],
  );
  return (
    <PillStrip>
      <PeriodPill search={search} onChange={onChange} />
      {(['user_id', 'kind', 'resident_id'] as const).map(name => (
        <SelectPill
          key={name}
          label={t(`audit.filters.${name}`)}
          options={[{ value: '', label: t('common.all') }, ...options[name]]}
          value={search[name] ?? ''}
          onChange={value => onChange({ ...search, [name]: value })}
        />
      ))}
    </PillStrip>
  );
}
