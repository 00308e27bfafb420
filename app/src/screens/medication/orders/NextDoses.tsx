import { validate } from '@santun/domain/core';
import {
  givingsOf,
  nextDoses,
  nextVersion,
  orderSchema,
  prescriptionOf,
  type ChartedOrder,
} from '@santun/domain/medication';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/index.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { useNow, useToday } from '../../../offline/useNow.ts';
import { useTimezone } from '../../../redux/hooks.ts';
import { givenBefore } from '../wording.ts';
import type { OrderDraft } from './orderDraft.ts';

const DOSES_SHOWN = 4;
// The timing can be previewed before the medicine is filled in.
const ANY_MEDICINE = {
  drug: '?',
  dose: '?',
  stock_unit: '',
  dose_quantity: '',
};

/** What the draft would schedule, beside when the medicine was last given. */
export function NextDoses({
  draft,
  orders,
  edited,
}: {
  draft: OrderDraft;
  orders: ChartedOrder[];
  edited?: ChartedOrder;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const today = useToday();
  const timezone = useTimezone();
  const fields = validate(orderSchema, { ...draft, ...ANY_MEDICINE });
  if (!fields.ok || draft.pattern === 'as_needed') return null;
  const versions = edited?.versions ?? [];
  const next = nextVersion(
    versions.at(-1),
    prescriptionOf(fields.value),
    now,
    '',
  );
  const doses = nextDoses([...versions, next], DOSES_SHOWN, timezone);
  const last = givingsOf(draft, edited, orders, today).at(-1);
  return (
    <>
      {last && <Notice tone="warning" text={givenBefore(last, format)} />}
      {doses.length > 0 ? (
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
      )}
    </>
  );
}
