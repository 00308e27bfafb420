import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc, ListRow } from '../../components/index.ts';

/** Home's row for the reports that await sign-off. */
export function OpenIncidentsRow({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconDisc glyph={Siren} tone="warning" />}
      title={t('incidents.toSignOff', { count })}
      onPress={() => navigation.navigate('Incidents')}
    />
  );
}
