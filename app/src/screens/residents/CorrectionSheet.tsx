import {
  absenceCorrectionSchema,
  type ResidentAbsence,
} from '@santun/domain/residents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCorrectAbsenceMutation } from '../../api/residents.ts';
import {
  FormSheet,
  InstantField,
  toast,
  Typography,
  useEditForm,
} from '../../components/index.ts';
import { AbsenceReasonField } from './AbsenceReasonField.tsx';
import type { ResidentSheetProps } from './useResidentEdit.ts';

const schema = absenceCorrectionSchema.omit(['version']);

export function CorrectionSheet({
  resident,
  absence,
  onClose,
}: ResidentSheetProps & { absence: ResidentAbsence }): ReactElement {
  const { t } = useTranslation();
  const [correct] = useCorrectAbsenceMutation();
  const { id, kind } = absence;
  const form = useEditForm({
    schema,
    record: { version: resident.version, absence },
    draftOf(stored) {
      const { reason, starts_at, ends_at } = stored?.absence ?? absence;
      return { reason: reason ?? '', starts_at, ends_at: ends_at ?? '' };
    },
    async onSubmit(correction, _id, base) {
      const { version } = base ?? resident;
      await correct({
        ...correction,
        version,
        id,
        residentId: resident.id,
      }).unwrap();
      toast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('residents.away.correct')}
      subtitle={resident.name}
      onClose={onClose}
    >
      <AbsenceReasonField form={form} name="reason" kind={kind} />
      <InstantField
        form={form}
        name="starts_at"
        label={t(
          kind === 'away' ? 'residents.away.from' : 'residents.leaving.at',
        )}
        required
      />
      {absence.ends_at && (
        <InstantField
          form={form}
          name="ends_at"
          label={t('residents.away.backAt')}
        />
      )}
      <Typography variant="caption" ink="muted">
        {t('residents.away.correctHint')}
      </Typography>
    </FormSheet>
  );
}
