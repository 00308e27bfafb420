import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../components/Button.tsx';
import type { DayPickerProps } from '../components/form/CalendarSheet.tsx';
import { Sheet } from '../components/Sheet.tsx';

export function DayPicker({
  title,
  initial,
  onPick,
  onClose,
}: DayPickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(() => parseISO(initial));
  const pick = (picked: Date): void =>
    onPick(lightFormat(picked, 'yyyy-MM-dd'));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="date"
        value={date}
        onValueChange={(_event, picked) => pick(picked)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        mode="date"
        display="inline"
        locale={i18n.language}
        value={date}
        onValueChange={(_event, picked) => setDate(picked)}
      />
      <Button label={t('common.done')} onPress={() => pick(date)} />
    </Sheet>
  );
}
