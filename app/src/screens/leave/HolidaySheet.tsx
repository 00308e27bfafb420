import {
  holidayIn,
  holidayName,
  isSameHoliday,
  type Holiday,
  type HolidayList,
} from '@santun/domain/leave';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveHolidaysMutation } from '../../api/leave.ts';
import {
  Button,
  ConfirmSheet,
  DayField,
  FormSheet,
  SwitchField,
  TextField,
  toast,
  useForm,
} from '../../components/index.ts';
import { appLanguage } from '../../i18n/phrases.ts';

interface Props {
  list: HolidayList;
  /** Absent when one is being added. */
  holiday?: Holiday;
  onClose: () => void;
}

export function HolidaySheet({
  list: { year, version, holidays },
  holiday,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [save] = useSaveHolidaysMutation();
  const [isRemoving, setIsRemoving] = useState(false);

  async function replaceWith(replacement: Holiday[]): Promise<void> {
    const others = holidays.filter(
      other => !(holiday && isSameHoliday(other, holiday)),
    );
    await save({
      year,
      version,
      holidays: [...others, ...replacement],
    }).unwrap();
    toast(t('common.saved'));
    onClose();
  }

  const stored = holiday ?? { name: '', date: '', may_move: false };
  const name = holidayName(stored.name, appLanguage());
  const form = useForm({
    schema: holidayIn(year),
    draft: { ...stored, name },
    // A name that is left alone goes on following each reader's language.
    onSubmit: edited =>
      replaceWith([
        edited.name === name ? { ...edited, name: stored.name } : edited,
      ]),
  });
  return (
    <FormSheet
      form={form}
      title={t(holiday ? 'leave.editHoliday' : 'leave.addHoliday')}
      subtitle={t('leave.countsStay')}
      onClose={onClose}
    >
      <TextField
        required
        form={form}
        name="name"
        label={t('leave.holidayName')}
        autoCapitalize="words"
      />
      <DayField
        required
        form={form}
        name="date"
        label={t('leave.holidayDate')}
      />
      <SwitchField form={form} name="may_move" label={t('leave.mayMove')} />
      {holiday && (
        <Button
          variant="danger"
          label={t('leave.removeHoliday')}
          onPress={() => setIsRemoving(true)}
        />
      )}
      {holiday && isRemoving && (
        <ConfirmSheet
          destructive
          title={t('leave.removeQuestion', { name })}
          text={t('leave.countsStay')}
          confirmLabel={t('leave.removeHoliday')}
          onConfirm={() => replaceWith([])}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </FormSheet>
  );
}
