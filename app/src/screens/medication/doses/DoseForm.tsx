import { describeAmount, usualQuantity } from '@santun/domain/controlled-drugs';
import { validate } from '@santun/domain/core';
import {
  alwaysNeedsReason,
  asNeededEntry,
  bedsideProblems,
  DOSE_OUTCOMES,
  doseFormSchema,
  recordTitle,
  standingRecord,
  stockQuantity,
  takesStock,
  versionOf,
  type DoseAtHand,
  type DoseReport,
  type DoseSource,
  type MarEntry,
} from '@santun/domain/medication';
import type { Resident } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import type { Instant } from '@santun/domain/time';
import { mapValues } from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clock } from '../../../api/client.ts';
import { ApiError } from '../../../api/failure.ts';
import {
  Button,
  ChoiceField,
  FormSheet,
  InstantField,
  Notice,
  optionsOf,
  TextField,
  toast,
  useForm,
} from '../../../components/index.ts';
import { say } from '../../../i18n/i18n.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { useNow, useToday } from '../../../offline/useNow.ts';
import { useResidentOrders } from '../useDoses.ts';
import { DoseHeader } from './DoseHeader.tsx';
import { useRecordDose, type Said } from './doseWrites.ts';
import { GivingCautions } from './GivingCautions.tsx';
import { InsulinFields } from './InsulinFields.tsx';
import { StockFields } from './StockFields.tsx';

export type DoseDraft = Pick<DoseReport, 'status'> &
  Record<
    'given_at' | 'reason' | 'override_reason' | 'units' | 'site' | 'quantity',
    string
  > & { was_drawn: boolean };

export interface DoseSheetProps {
  resident: Resident;
  source: DoseSource;
  entry: MarEntry;
  onClose: () => void;
}

/** The field holds other text while a time is half typed. */
const instantIn = (typed: string): Instant | undefined =>
  typed.endsWith('Z') ? typed : undefined;

/** Records a dose, or amends the record that stood when the sheet opened. */
export function DoseForm({
  resident,
  source,
  entry: live,
  onClose,
}: DoseSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const recordDose = useRecordDose(resident);
  // What the carer checked must not change under their thumb. Later news shows as warnings.
  const [entry, setEntry] = useState(live);
  const amended = standingRecord(entry.records);
  const [isTimeShown, setIsTimeShown] = useState(Boolean(amended));
  const dose: DoseAtHand = {
    ...source,
    entry,
    allergies: resident.allergies,
    others: useResidentOrders(resident.id),
    today: useToday(),
  };
  const isNewAsNeeded = entry.as_needed && entry.records.length === 0;

  const draft: DoseDraft = {
    status: amended?.status ?? 'given',
    given_at: amended?.given_at ?? '',
    reason: '',
    override_reason: '',
    units: String(amended?.units ?? ''),
    site: amended?.site ?? '',
    quantity: String(
      amended?.quantity ??
        usualQuantity(source.order, entry.order_version) ??
        '',
    ),
    was_drawn: Boolean(amended?.quantity),
  };
  const form = useForm({
    worksOffline: true,
    schema: doseFormSchema,
    draft,
    async onSubmit(report, id) {
      const actedAt = clock.now();
      const given_at = report.given_at ?? amended?.given_at ?? actedAt;
      const problems = bedsideProblems(dose, { ...report, given_at }, actedAt);
      if (Object.keys(problems).length > 0)
        throw new ApiError({
          status: 400,
          code: 'invalid',
          message: '',
          fields: mapValues(problems, problem => say(problem)),
        });
      const { status, reason, override_reason, units, site } = report;
      const giving = {
        given_at,
        site,
        units: units ?? undefined,
        ...(override_reason && {
          override_reason,
          allergies_seen: resident.allergies,
        }),
      };
      const said: Said = {
        status,
        reason,
        amends: amended?.id,
        ...(status === 'given' && giving),
        ...(takesStock(entry, report) && {
          quantity: report.quantity ?? undefined,
        }),
      };
      await recordDose(
        id,
        isNewAsNeeded
          ? asNeededEntry(source, id, entry.order_version, given_at)
          : entry,
        said,
      );
      toast(dotted(entry.drug, t(`medication.statuses.${status}`)));
      onClose();
    },
  });

  const { status, given_at, reason, quantity } = form.watch();
  const isGiving = status === 'given';
  const givenAt = instantIn(given_at) ?? now;
  const asked = {
    ...form.formState.errors,
    ...bedsideProblems(dose, { status, given_at: givenAt }, now),
  };
  const standing = standingRecord(live.records);
  const newer = [amended?.id, form.id].includes(standing?.id)
    ? undefined
    : standing;
  const statuses: DoseReport['status'][] = amended
    ? [...DOSE_OUTCOMES, 'entered_in_error']
    : [...DOSE_OUTCOMES];

  function submitLabel(): string {
    if (newer) return t('medication.dose.reportAnyway');
    if (amended || status === 'entered_in_error')
      return t('medication.dose.saveChange');
    // The field may be scrolled out of sight, so the button itself says what it confirms.
    if (isGiving && entry.stock_unit) {
      const taken = validate(stockQuantity().required(), quantity);
      if (taken.ok)
        return t('controlledDrugs.dose.record', {
          amount: say(describeAmount(taken.value, entry.stock_unit)),
        });
    }
    return t(`medication.dose.record.${status}`);
  }

  function followChange(changed: MarEntry): void {
    const usual = usualQuantity(source.order, changed.order_version);
    form.setValue('quantity', String(usual ?? ''));
    setEntry(changed);
  }

  function showTime(): void {
    form.setValue('given_at', now);
    setIsTimeShown(true);
  }

  return (
    <FormSheet
      form={form}
      title={t(amended ? 'medication.dose.amend' : 'medication.dose.title')}
      submitLabel={submitLabel()}
      submitVariant={newer ? 'danger' : 'primary'}
      onClose={onClose}
    >
      <DoseHeader resident={resident} order={source.order} entry={entry} />
      {isGiving && amended?.status !== 'given' && (
        <GivingCautions
          dose={dose}
          givenAt={givenAt}
          onFollowChange={followChange}
        />
      )}
      {!isNewAsNeeded && (
        <ChoiceField
          form={form}
          name="status"
          label={t('medication.dose.outcome')}
          options={optionsOf(statuses, value =>
            t(`medication.statuses.${value}`),
          )}
        />
      )}
      {isGiving && versionOf(source.order, entry.order_version).is_insulin && (
        <InsulinFields form={form} residentId={resident.id} />
      )}
      {entry.stock_unit && status !== 'entered_in_error' && (
        <StockFields form={form} unit={entry.stock_unit} isGiving={isGiving} />
      )}
      {isGiving &&
        (isTimeShown || asked.given_at ? (
          <InstantField
            form={form}
            name="given_at"
            label={t('medication.dose.timeGiven')}
          />
        ) : (
          <Button
            compact
            variant="plain"
            glyph={Clock}
            label={t('medication.dose.addTimeOrNote')}
            onPress={showTime}
          />
        ))}
      {asked.override_reason && (
        <TextField
          form={form}
          name="override_reason"
          wraps
          label={t('medication.allergy.overrideReason')}
          required
        />
      )}
      {(asked.reason !== undefined ||
        reason !== '' ||
        isTimeShown ||
        !isGiving) && (
        <TextField
          form={form}
          name="reason"
          wraps
          label={t('medication.reason')}
          required={Boolean(asked.reason) || alwaysNeedsReason(status)}
        />
      )}
      {newer && (
        <Notice
          tone="danger"
          title={t('medication.dose.justRecorded', { name: newer.by_name })}
          text={dotted(recordTitle(newer, format), newer.reason)}
        />
      )}
    </FormSheet>
  );
}
