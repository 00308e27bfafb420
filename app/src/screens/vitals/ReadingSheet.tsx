import { useNavigation } from '@react-navigation/native';
import type { Resident } from '@santun/domain/residents';
import {
  FINDINGS,
  scoreNews2,
  VITALS,
  type Scorable,
} from '@santun/domain/vitals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Typography } from '../../components/index.ts';
import { list } from '../../i18n/phrases.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { RecordSheet } from '../amendments/RecordSheet.tsx';
import { ReadingValues } from './ReadingCard.tsx';
import { useDescribeReading } from './useDescribeReading.ts';
import type { LocalReading } from './useVitals.ts';

/** Where a NEWS2 score's points come from, and what it lacks. */
function ScoreWorking({ reading }: { reading: Scorable }): ReactElement {
  const { t } = useTranslation();
  const { points } = scoreNews2(reading);
  const scored = list(
    FINDINGS.filter(finding => points[finding]).map(
      finding => `${t(`vitals.findings.${finding}`)}\u00a0+${points[finding]}`,
    ),
  );
  const missing = list(
    FINDINGS.filter(finding => points[finding] === null).map(finding =>
      t(`vitals.findings.${finding}`),
    ),
  );
  return (
    <Typography variant="caption" ink="muted">
      {[
        scored && t('vitals.scored', { scored }),
        missing && t('vitals.missing', { missing }),
        t('vitals.advice', { scale: reading.spo2_scale }),
      ]
        .filter(Boolean)
        .join('\n')}
    </Typography>
  );
}

interface Props {
  resident: Resident;
  reading: LocalReading;
  onClose: () => void;
}

export function ReadingSheet({
  resident,
  reading,
  onClose,
}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <RecordSheet
      kind={VITALS}
      resident={resident}
      record={reading}
      describe={useDescribeReading()}
      title={useFormat().moment(reading.taken_at)}
      onClose={onClose}
      onAmend={() =>
        navigation.navigate('AmendVitals', {
          id: resident.id,
          recordId: reading.id,
        })
      }
    >
      <ReadingValues reading={reading} />
      {!reading.struck && <ScoreWorking reading={reading} />}
    </RecordSheet>
  );
}
