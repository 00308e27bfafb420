import { useNavigation } from '@react-navigation/native';
import { describeConcerns, type AbnormalVitals } from '@santun/domain/vitals';
import { uniq } from 'es-toolkit';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { IconDisc, ListRow, StatusPill } from '../../components/index.ts';
import { say } from '../../i18n/i18n.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { whereabouts } from '../residents/ResidentIdentity.tsx';

/** A row of Home that leads to the resident's Vitals tab. */
export function AbnormalVitalsRow({
  abnormal: { resident, readings },
}: {
  abnormal: AbnormalVitals;
}): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const [newest] = readings;
  return (
    <ListRow
      leading={<IconDisc glyph={HeartPulse} tone="danger" />}
      title={resident.name}
      detail={[
        whereabouts(resident),
        newest && format.moment(newest.taken_at),
      ].join('\n')}
      onPress={() =>
        navigation.navigate('Resident', { id: resident.id, tab: 'vitals' })
      }
    >
      {uniq(readings.flatMap(describeConcerns).map(say)).map(concern => (
        <StatusPill key={concern} tone="danger" label={concern} />
      ))}
    </ListRow>
  );
}
