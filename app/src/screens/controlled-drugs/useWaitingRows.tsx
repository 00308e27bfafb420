import { useNavigation } from '@react-navigation/native';
import { awaitsWitness, isQueried } from '@santun/domain/controlled-drugs';
import { dotted } from '@santun/domain/text';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc, ListRow } from '../../components/index.ts';
import { useCan } from '../../redux/hooks.ts';
import { linesWhere, useCupboard } from './useRegisters.ts';

export function AwaitingRow({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconDisc glyph={UserCheck} tone="warning" />}
      title={t('controlledDrugs.witness.waiting', { count })}
      onPress={() => navigation.navigate('DrugWitness')}
    />
  );
}

/** Home's rows for what the registers wait for. */
export function useWaitingRows(): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { registers } = useCupboard();
  const mayExplain = useCan('drugs.explain');
  if (!useCan('drugs.witness')) return [];
  const rows = registers
    .filter(({ lines }) => mayExplain && lines.some(isQueried))
    .map(({ id, drug, resident_name }) => (
      <ListRow
        key={id}
        leading={<IconDisc glyph={LockKeyhole} tone="danger" />}
        title={t('controlledDrugs.explain.waiting')}
        detail={dotted(drug, resident_name)}
        onPress={() => navigation.navigate('DrugRegister', { id })}
      />
    ));
  const { length } = linesWhere(registers, awaitsWitness);
  if (length > 0) rows.push(<AwaitingRow key="witness" count={length} />);
  return rows;
}
