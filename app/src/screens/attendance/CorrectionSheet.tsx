import {
  arrivalFor,
  needsFixing,
  newAttendanceSchema,
  type AttendanceRecord,
} from '@santun/domain/attendance';
import type { Shift } from '@santun/domain/roster';
import { mondayOf, type Instant } from '@santun/domain/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAddAttendanceMutation,
  useCorrectAttendanceMutation,
} from '../../api/attendance.ts';
import { useRosterWeekQuery } from '../../api/roster.ts';
import {
  Button,
  Footer,
  FormSheet,
  InstantField,
  SelectField,
  SwitchField,
  TextField,
  toast,
  useEditForm,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useNow } from '../../offline/useNow.ts';
import { useStaffNames } from '../roster/useStaffNames.ts';

/** The likeliest answer to a forgotten clock-out, in one tap. */
function RosteredEnd({
  record,
  onPick,
}: {
  record: AttendanceRecord;
  onPick: (end: Instant) => void;
}): ReactElement | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const shift = useRosterWeekQuery(
    mondayOf(record.day),
  ).currentData?.shifts.find(
    candidate => candidate.published && arrivalFor(candidate, [record]),
  );
  return (
    shift && (
      <Button
        compact
        variant="secondary"
        label={t('attendance.useShiftEnd', { time: format.time(shift.end) })}
        onPress={() => onPick(shift.end)}
      />
    )
  );
}

interface Props {
  /** Absent when adding one. */
  record?: AttendanceRecord;
  /** A shift whose times a new record starts from. */
  missed?: Shift;
  userId?: string;
  onClose: () => void;
}

export function CorrectionSheet({
  record,
  missed,
  userId = record?.user_id,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { nameOf, options } = useStaffNames();
  const [add] = useAddAttendanceMutation();
  const [correct] = useCorrectAttendanceMutation();
  const form = useEditForm({
    schema: newAttendanceSchema,
    record,
    draftOf: stored => ({
      user_id: userId ?? '',
      clock_in: stored?.clock_in ?? missed?.start ?? '',
      clock_out: stored?.clock_out ?? missed?.end ?? '',
      voided: stored?.voided ?? false,
      reason: '',
    }),
    onSubmit: async (value, id, base) => {
      await (
        base
          ? correct({ ...value, id: base.id, version: base.version })
          : add({ ...value, id })
      ).unwrap();
      toast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(record ? 'attendance.correct' : 'attendance.add')}
      subtitle={nameOf(userId)}
      onClose={onClose}
    >
      {!userId && (
        <SelectField
          required
          form={form}
          name="user_id"
          label={t('roster.person')}
          options={options}
        />
      )}
      <InstantField
        required
        form={form}
        name="clock_in"
        label={t('attendance.timeIn')}
      />
      <InstantField
        form={form}
        name="clock_out"
        label={t('attendance.timeOut')}
      />
      {record && needsFixing(record, now) && (
        <RosteredEnd
          record={record}
          onPick={end => {
            form.setValue('clock_out', end, { shouldValidate: true });
            form.setFocus('reason');
          }}
        />
      )}
      <TextField
        required
        form={form}
        name="reason"
        label={t('attendance.reason')}
        hint={t('attendance.reasonHint')}
        onSubmitEditing={form.submit}
      />
      {record && (
        <SwitchField
          form={form}
          name="voided"
          label={t('attendance.voided')}
          hint={t('attendance.voidedHint')}
        />
      )}
    </FormSheet>
  );
}

export function AddRecordFooter({
  userId,
}: Pick<Props, 'userId'>): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Footer>
      <Button label={t('attendance.add')} onPress={() => setIsAdding(true)} />
      {isAdding && (
        <CorrectionSheet userId={userId} onClose={() => setIsAdding(false)} />
      )}
    </Footer>
  );
}
