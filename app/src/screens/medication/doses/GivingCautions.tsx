import {
  asNeededUse,
  concernsAbout,
  currentVersion,
  duplicatesOf,
  rivalReports,
  type DoseAtHand,
} from '@santun/domain/medication';
import { message } from '@santun/domain/text';
import type { Instant } from '@santun/domain/time';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/index.ts';
import { say } from '../../../i18n/i18n.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { useNow, useToday } from '../../../offline/useNow.ts';
import { useIsOnline } from '../../../redux/hooks.ts';
import { DuplicateNotice } from '../AllergyResult.tsx';
import { useActiveOrders } from '../useDoses.ts';
import { orderInFull, recentUse } from '../wording.ts';

/** All that a carer should know before giving a dose, apart from allergies, which head the sheet. */
export function GivingCautions({
  dose,
  givenAt,
}: {
  dose: DoseAtHand;
  givenAt: Instant;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [now, today, isOnline] = [useNow(), useToday(), useIsOnline()];
  const { order, entry } = dose;
  const current = currentVersion(order);
  const active = useActiveOrders(order.resident_id);
  return (
    <>
      {entry.as_needed && (
        <Notice
          tone="neutral"
          text={recentUse(asNeededUse(order, now), format)}
        />
      )}
      {!isOnline && !entry.by && (
        <Notice
          tone="warning"
          glyph={CloudOff}
          text={t(
            entry.as_needed
              ? 'medication.asNeeded.offline'
              : 'medication.nothingRecordedHere',
          )}
        />
      )}
      {rivalReports(entry.records).map(
        ({ id, by_name, given_at, acted_at }) => (
          <Notice
            key={id}
            tone="danger"
            title={t('medication.rivalReport', {
              name: by_name,
              time: format.time(given_at ?? acted_at),
            })}
          />
        ),
      )}
      {concernsAbout(dose, givenAt)
        .filter(concern => concern !== 'allergy')
        .map(concern => (
          <Notice
            key={concern}
            tone="danger"
            title={say(message(`medication.concerns.${concern}`))}
            text={
              concern === 'order_changed'
                ? t('medication.dose.nowOrdered', {
                    order: orderInFull(current, format),
                  })
                : t('medication.dose.askNurse')
            }
          />
        ))}
      <DuplicateNotice
        duplicates={duplicatesOf(current, order.id, active, today)}
      />
    </>
  );
}
