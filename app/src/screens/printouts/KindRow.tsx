import type { PrintoutKind } from '@santun/domain/printouts';
import Ambulance from 'lucide-react-native/icons/ambulance';
import BookUser from 'lucide-react-native/icons/book-user';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Files from 'lucide-react-native/icons/files';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc, ListRow, type Glyph } from '../../components/index.ts';

const GLYPHS: Record<PrintoutKind, Glyph> = {
  transfer_sheet: Ambulance,
  mar_chart: CalendarDays,
  rounds: ZapOff,
  register: BookUser,
  whole_record: Files,
  incident: TriangleAlert,
};

export function KindRow({
  kind,
  onPress,
}: {
  kind: PrintoutKind;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconDisc glyph={GLYPHS[kind]} />}
      title={t(`printouts.kinds.${kind}`)}
      detail={t(`printouts.hints.${kind}`)}
      onPress={onPress}
    />
  );
}
