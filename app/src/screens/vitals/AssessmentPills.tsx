import {
  concernsOf,
  describeNews2,
  flagOf,
  isFlagged,
  scoreNews2,
  type Scorable,
  type Sign,
} from '@santun/domain/vitals';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, StatusPill } from '../../components/index.ts';
import { say } from '../../i18n/i18n.ts';

/** Whether a reading is flagged, and its NEWS2. */
export function AssessmentPills({
  reading,
}: {
  reading: Scorable;
}): ReactElement {
  const { t } = useTranslation();
  const score = scoreNews2(reading);
  return (
    <>
      {isFlagged(reading) && (
        <StatusPill tone="danger" glyph={Flag} label={t('vitals.flagged')} />
      )}
      <StatusPill
        tone={score.isUrgent ? 'danger' : 'neutral'}
        label={say(describeNews2(score))}
      />
    </>
  );
}

/** What is wrong with one value, if anything is. */
export function ConcernPill({
  reading,
  sign,
}: {
  reading: Scorable;
  sign: Sign;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!concernsOf(reading).includes(sign)) return null;
  const flag = flagOf(sign, reading[sign]);
  return (
    <Row>
      <StatusPill
        tone="danger"
        glyph={flag && { low: ArrowDown, high: ArrowUp }[flag]}
        label={
          flag
            ? t(`vitals.flags.${flag}`)
            : t('vitals.points', { points: scoreNews2(reading).points[sign] })
        }
      />
    </Row>
  );
}
