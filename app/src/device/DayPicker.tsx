import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';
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
  // With a new handler, Android's dialog would jump back to its first date.
  const confirm = useLatestCallback((_event: unknown, picked: Date) =>
    pick(picked),
  );
  const dismiss = useLatestCallback(onClose);

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="date"
        value={date}
        positiveButton={{ label: t('common.done') }}
        negativeButton={{ label: t('common.cancel') }}
        onValueChange={confirm}
        onDismiss={dismiss}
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
