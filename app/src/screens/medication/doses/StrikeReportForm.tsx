import {
  doseReportSchema,
  rivalReport,
  type DoseRecord,
} from '@santun/domain/medication';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormSheet,
  Notice,
  TextField,
  toast,
  useForm,
} from '../../../components/index.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import type { DoseSheetProps } from './DoseForm.tsx';
import { DoseHeader } from './DoseHeader.tsx';
import { useRecordDose } from './doseWrites.ts';

/** Strikes through a report that lost to another record, which goes on standing. */
export function StrikeReportForm({
  resident,
  source,
  entry,
  rival,
  onClose,
}: DoseSheetProps & { rival: DoseRecord }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const recordDose = useRecordDose(resident);
  const form = useForm({
    worksOffline: true,
    schema: doseReportSchema,
    draft: { status: 'entered_in_error', reason: '' },
    async onSubmit({ status, reason }, id) {
      await recordDose(id, entry, { status, reason, amends: rival.id });
      toast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('medication.statuses.entered_in_error')}
      submitVariant="danger"
      onClose={onClose}
    >
      <DoseHeader resident={resident} order={source.order} entry={entry} />
      <Notice
        tone="warning"
        title={rivalReport(rival, format)}
        text={t('medication.dose.strikeReportHint')}
      />
      <TextField
        form={form}
        name="reason"
        wraps
        label={t('medication.reason')}
        required
      />
    </FormSheet>
  );
}
