import { validate } from '@santun/domain/core';
import {
  nextDoses,
  nextVersion,
  orderSchema,
  prescriptionOf,
  type OrderVersion,
} from '@santun/domain/medication';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/index.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { useNow } from '../../../offline/useNow.ts';
import { useTimezone } from '../../../redux/hooks.ts';
import type { OrderDraft } from './orderDraft.ts';

const DOSES_SHOWN = 4;
// The timing can be previewed before the medicine is filled in.
const ANY_MEDICINE = { drug: '?', dose: '?' };

/** What the draft would schedule, coming after the order's earlier versions. */
export function NextDoses({
  draft,
  versions,
}: {
  draft: OrderDraft;
  versions: OrderVersion[];
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const timezone = useTimezone();
  const fields = validate(orderSchema, { ...draft, ...ANY_MEDICINE });
  if (!fields.ok || draft.pattern === 'as_needed') return null;
  const next = nextVersion(
    versions.at(-1),
    prescriptionOf(fields.value),
    now,
    '',
  );
  const doses = nextDoses([...versions, next], DOSES_SHOWN, timezone);
  return doses.length > 0 ? (
    <Notice
      glyph={CalendarClock}
      title={t('medication.order.nextDoses')}
      text={doses.map(format.moment).join('\n')}
    />
  ) : (
    <Notice
      tone="warning"
      title={t('medication.order.noNextDose')}
      text={t('medication.order.noNextDoseHint')}
    />
  );
}
