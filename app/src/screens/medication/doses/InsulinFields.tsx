import { INJECTION_SITES, type LatestGlucose } from '@santun/domain/medication';
import { minutesBetween } from '@santun/domain/time';
import { NORMAL_RANGES, type ReadingFields } from '@santun/domain/vitals';
import { sortBy } from 'es-toolkit';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestGlucoseQuery } from '../../../api/medication.ts';
import {
  Column,
  Notice,
  optionsOf,
  Row,
  SelectField,
  TextField,
  type Form,
} from '../../../components/index.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { useQueuedWrites } from '../../../offline/queue.ts';
import { useNow } from '../../../offline/useNow.ts';
import { useStoreValue } from '../../../redux/hooks.ts';
import { readKey } from '../../../redux/status.ts';
import type { DoseDraft } from './DoseForm.tsx';

const UNITS_WIDTH = { width: 96 };

/** The server's latest reading, with what this phone has recorded or amended since it heard. */
function useLatestGlucose(residentId: string): LatestGlucose | undefined {
  const reading = useLatestGlucoseQuery();
  const heardAt = useStoreValue(
    ({ status }) => status.fetchedAt[readKey(reading)] ?? '',
  );
  const writes = useQueuedWrites<
    Partial<ReadingFields> & { record_id?: string }
  >().filter(
    ({ topic, subject, state, sent_at }) =>
      topic === 'vitals' &&
      subject === residentId &&
      state !== 'rejected' &&
      (!sent_at || sent_at > heardAt),
  );
  let known =
    reading.currentData?.filter(
      ({ resident_id }) => resident_id === residentId,
    ) ?? [];
  for (const { id, body, acted_at } of writes) {
    const reading_id = body.record_id ?? id;
    known = known.filter(other => other.reading_id !== reading_id);
    if (body.glucose_mmol)
      known.push({
        resident_id: residentId,
        reading_id,
        glucose_mmol: body.glucose_mmol,
        taken_at: body.taken_at ?? acted_at,
      });
  }
  return sortBy(known, ['taken_at']).at(-1);
}

function GlucoseNotice({ residentId }: { residentId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const latest = useLatestGlucose(residentId);
  if (!latest)
    return (
      <Notice
        tone="warning"
        glyph={Droplet}
        title={t('medication.insulin.noGlucose')}
      />
    );
  const { glucose_mmol: value, taken_at } = latest;
  const [low, high] = NORMAL_RANGES.glucose_mmol;
  const level = value < low ? 'low' : value > high ? 'high' : 'usual';
  return (
    <Notice
      tone={level === 'usual' ? 'info' : 'danger'}
      glyph={Droplet}
      title={t(`medication.insulin.glucose.${level}`, { value })}
      text={t('medication.insulin.glucoseAge', {
        age: format.duration(Math.max(0, minutesBetween(taken_at, now))),
        when: format.moment(taken_at),
      })}
    />
  );
}

export function InsulinFields({
  form,
  residentId,
}: {
  form: Form<DoseDraft>;
  residentId: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <GlucoseNotice residentId={residentId} />
      <Row align="flex-start">
        <Column style={UNITS_WIDTH}>
          <TextField
            form={form}
            name="units"
            label={t('medication.insulin.units')}
            required
            inputMode="decimal"
          />
        </Column>
        <SelectField
          grow
          form={form}
          name="site"
          label={t('medication.insulin.site')}
          required
          options={optionsOf(INJECTION_SITES, site =>
            t(`medication.insulin.sites.${site}`),
          )}
        />
      </Row>
    </>
  );
}
