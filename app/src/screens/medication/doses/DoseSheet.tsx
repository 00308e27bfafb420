import {
  awaitsFollowUp,
  effectReportSchema,
  EFFECTS,
  entryById,
  mayAmendDose,
  mayStrikeRival,
  recordTitle,
  rivalReports,
  type DoseRecord,
  type DoseSource,
  type MarEntry,
} from '@santun/domain/medication';
import type { Resident } from '@santun/domain/residents';
import { dotted, message } from '@santun/domain/text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceField,
  FormSheet,
  optionsOf,
  Row,
  Sheet,
  StatusPill,
  TextField,
  toast,
  Typography,
  useForm,
} from '../../../components/index.ts';
import { say } from '../../../i18n/i18n.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { useNow } from '../../../offline/useNow.ts';
import { useActor, useCan, useTimezone } from '../../../redux/hooks.ts';
import { RecordHistory } from '../../amendments/RecordHistory.tsx';
import { DoseLines } from '../../controlled-drugs/OnTheDose.tsx';
import { DoseForm, type DoseSheetProps } from './DoseForm.tsx';
import { DoseHeader } from './DoseHeader.tsx';
import { useDoseMarks, useStatusPill } from './DoseRows.tsx';
import { useRecordDose } from './doseWrites.ts';
import { StrikeReportForm } from './StrikeReportForm.tsx';

function FollowUpForm({
  resident,
  source,
  entry,
  onClose,
}: DoseSheetProps): ReactElement {
  const { t } = useTranslation();
  const recordDose = useRecordDose(resident);
  const form = useForm({
    worksOffline: true,
    schema: effectReportSchema,
    draft: { status: '', reason: '' },
    async onSubmit({ status, reason }, id) {
      await recordDose(id, entry, { status, reason });
      toast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('medication.asNeeded.followUp')}
      onClose={onClose}
    >
      <DoseHeader resident={resident} order={source.order} entry={entry} />
      <ChoiceField
        form={form}
        name="status"
        label={t('medication.asNeeded.effect')}
        required
        options={optionsOf(EFFECTS, effect =>
          t(`medication.statuses.${effect}`),
        )}
      />
      <TextField
        form={form}
        name="reason"
        wraps
        label={t('medication.asNeeded.note')}
      />
    </FormSheet>
  );
}

function OpenDose(props: DoseSheetProps): ReactElement {
  const { resident, source, entry, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const actor = useActor();
  const mayRecord = useCan('care.record');
  const status = useStatusPill(entry);
  const marks = useDoseMarks(entry);
  const [step, setStep] = useState<'details' | 'record' | 'followUp'>(
    mayRecord && entry.records.length === 0 ? 'record' : 'details',
  );
  const [rival, setRival] = useState<DoseRecord>();
  if (rival) return <StrikeReportForm {...props} rival={rival} />;
  if (step === 'record') return <DoseForm {...props} />;
  if (step === 'followUp') return <FollowUpForm {...props} />;

  const mayChange = !entry.by || mayAmendDose(entry.records, actor, now);
  const steps = entry.records.map(record => ({
    id: record.id,
    title: record.lost
      ? t('medication.dose.lostReport', { report: recordTitle(record, format) })
      : recordTitle(record, format),
    by: record.by_name,
    reason: dotted(record.reason, record.override_reason),
    acted_at: record.acted_at,
    synced_at: record.synced_at,
    clock_offset_ms: record.clock_offset_ms,
  }));
  return (
    <Sheet title={t('medication.dose.details')} onClose={onClose}>
      <DoseHeader resident={resident} order={source.order} entry={entry} />
      <Row wrap gap={6}>
        <StatusPill {...status} />
        {marks}
      </Row>
      {entry.stock_unit && <DoseLines entry={entry} />}
      {steps.length > 0 && <RecordHistory steps={steps} />}
      {mayRecord && awaitsFollowUp(entry) && (
        <Button
          label={t('medication.asNeeded.followUp')}
          onPress={() => setStep('followUp')}
        />
      )}
      {mayRecord && mayChange && entry.status !== 'cancelled' && (
        <Button
          variant="secondary"
          label={t(
            entry.by ? 'medication.dose.amend' : 'medication.dose.title',
          )}
          onPress={() => setStep('record')}
        />
      )}
      {rivalReports(entry.records)
        .filter(
          report =>
            mayRecord && report.synced_at && mayStrikeRival(report, actor, now),
        )
        .map(report => (
          <Button
            key={report.id}
            variant="secondary"
            label={t('medication.dose.strikeReport', { name: report.by_name })}
            onPress={() => setRival(report)}
          />
        ))}
      {mayRecord && !mayChange && (
        <Typography variant="caption" ink="muted">
          {say(message('medication.onlyNurseAmends'))}
        </Typography>
      )}
    </Sheet>
  );
}

interface Props {
  /** As it was when tapped. The sheet follows the dose from there, even off the list. */
  tapped: MarEntry;
  resident: Resident | undefined;
  sources: readonly DoseSource[];
  onClose: () => void;
}

export function DoseSheet({
  tapped,
  resident,
  sources,
  onClose,
}: Props): ReactElement | null {
  const moment = { now: useNow(), timezone: useTimezone() };
  const source = sources.find(({ order }) => order.id === tapped.medication_id);
  if (!resident || !source) return null;
  return (
    <OpenDose
      resident={resident}
      source={source}
      entry={entryById(source, tapped.id, moment) ?? tapped}
      onClose={onClose}
    />
  );
}
