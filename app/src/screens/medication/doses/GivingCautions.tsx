import {
  asNeededUse,
  concernsAbout,
  currentVersion,
  doseTooClose,
  duplicatesOf,
  entryAsSeen,
  givingsOf,
  minutesOffTime,
  orderInFull,
  recentUse,
  rivalReport,
  rivalReports,
  type DoseAtHand,
  type MarEntry,
} from '@santun/domain/medication';
import { dotted } from '@santun/domain/text';
import type { Instant } from '@santun/domain/time';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Typography } from '../../../components/index.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { useNow } from '../../../offline/useNow.ts';
import { useIsOnline, useTimezone } from '../../../redux/hooks.ts';
import { DuplicateNotice } from '../AllergyResult.tsx';
import { concernName, givenBefore } from '../wording.ts';

interface Props {
  dose: DoseAtHand;
  givenAt: Instant;
  /** The carer will go by the changed order instead. */
  onFollowChange: (entry: MarEntry) => void;
}

function OrderChange({
  dose: { order, entry },
  onFollowChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const current = currentVersion(order);
  const asNowOrdered = entryAsSeen(
    order,
    entry,
    current.version,
    useTimezone(),
  );
  return (
    <>
      <Typography ink="danger">
        {t('medication.dose.nowOrdered', {
          order: dotted(orderInFull(current, format), current.instructions),
        })}
      </Typography>
      {asNowOrdered.order_version === current.version && (
        <Button
          compact
          label={t('medication.dose.followChange')}
          onPress={() => onFollowChange(asNowOrdered)}
        />
      )}
    </>
  );
}

/** All that a carer should know before giving a dose, apart from allergies, which head the sheet. */
export function GivingCautions(props: Props): ReactElement {
  const { dose, givenAt } = props;
  const { order, entry, others, today } = dose;
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const isOnline = useIsOnline();
  const current = currentVersion(order);
  const tooClose = doseTooClose(dose, givenAt);
  const offTime = minutesOffTime(entry, givenAt);
  return (
    <>
      {entry.as_needed && (
        <Notice
          tone="neutral"
          text={recentUse(
            asNeededUse(current, givingsOf(current, order, others, today), now),
            format,
          )}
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
      {offTime !== 0 && (
        <Notice
          tone="warning"
          title={t(
            offTime > 0 ? 'medication.dose.lateBy' : 'medication.dose.earlyBy',
            { by: format.duration(Math.abs(offTime)) },
          )}
        />
      )}
      {rivalReports(entry.records).map(report => (
        <Notice
          key={report.id}
          tone="danger"
          title={rivalReport(report, format)}
        />
      ))}
      {concernsAbout(dose, givenAt)
        .filter(concern => concern !== 'allergy')
        .map(concern => (
          <Notice
            key={concern}
            tone="danger"
            title={concernName(concern)}
            text={t('medication.dose.askNurse')}
          >
            {concern === 'too_close' && tooClose && (
              <Typography ink="danger">
                {givenBefore(tooClose, format)}
              </Typography>
            )}
            {concern === 'order_changed' && <OrderChange {...props} />}
          </Notice>
        ))}
      <DuplicateNotice
        duplicates={duplicatesOf(current, order.id, others, today)}
      />
    </>
  );
}
