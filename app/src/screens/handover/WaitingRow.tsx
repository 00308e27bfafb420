import { useNavigation } from '@react-navigation/native';
import { progressOf, type Handover } from '@santun/domain/handover';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc, ListRow } from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useMember } from '../../redux/hooks.ts';
import { shiftName, wardName } from './names.ts';

/** Home's row for a handover that waits to be read. */
export function WaitingRow({ handover }: { handover: Handover }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const count = progressOf(handover, useMember().user.id).unseen.length;
  const { day, shift, ward } = handover;
  return (
    <ListRow
      leading={<IconDisc glyph={ArrowRightLeft} tone="warning" />}
      title={t('handover.waits', { ward: wardName(ward) })}
      detail={
        count > 0
          ? t('handover.unseen', { count })
          : shiftName(handover, format)
      }
      onPress={() => navigation.navigate('Handover', { day, shift, ward })}
    />
  );
}
