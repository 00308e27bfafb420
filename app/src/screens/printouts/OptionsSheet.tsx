import { useNavigation } from '@react-navigation/native';
import type { Resident } from '@santun/domain/residents';
import { addDays, monthStart } from '@santun/domain/time';
import { pickBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FilterPills,
  MonthStepper,
  optionsOf,
  Sheet,
  SwitchRow,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useToday } from '../../offline/useNow.ts';
import { usePlaces } from '../residents/usePlaces.ts';

export const CENTRE_KINDS = ['mar_chart', 'rounds', 'register'] as const;
export type CentreKind = (typeof CENTRE_KINDS)[number];

interface Props {
  kind: CentreKind;
  /** In place of the choice of a ward. */
  resident?: Resident;
  onClose: () => void;
}

/** Asks what a printout is to cover. */
export function OptionsSheet({ kind, resident, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const wards = usePlaces('ward');
  const [ward, setWard] = useState('');
  const [date, setDate] = useState(
    { mar_chart: monthStart(today), rounds: tomorrow, register: '' }[kind],
  );
  const [hasFormer, setHasFormer] = useState(false);

  function make(): void {
    const with_former = hasFormer ? 'true' : '';
    const chosen = { resident_id: resident?.id, ward, date, with_former };
    onClose();
    navigate('Printout', { kind, ...pickBy(chosen, Boolean) });
  }

  return (
    <Sheet
      title={t(`printouts.kinds.${kind}`)}
      subtitle={resident?.name}
      onClose={onClose}
      footer={<Button label={t('printouts.make')} onPress={make} />}
    >
      {kind === 'mar_chart' && <MonthStepper month={date} onChange={setDate} />}
      {kind === 'rounds' && (
        <FilterPills
          options={optionsOf([today, tomorrow], format.nearDay)}
          value={date}
          onChange={setDate}
        />
      )}
      {!resident && wards.length > 1 && (
        <FilterPills
          options={optionsOf(
            ['', ...wards],
            name => name || t('printouts.everyone'),
          )}
          value={ward}
          onChange={setWard}
        />
      )}
      {kind === 'register' && (
        <SwitchRow
          label={t('printouts.withFormer')}
          value={hasFormer}
          onChange={setHasFormer}
        />
      )}
    </Sheet>
  );
}
