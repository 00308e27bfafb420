import {
  concernsOf,
  describeFinding,
  figureOf,
  findingsOf,
  isSign,
  UNITS,
  type Finding,
} from '@santun/domain/vitals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row, Typography } from '../../components/index.ts';
import { say } from '../../i18n/i18n.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { space, useTheme } from '../../theme/index.ts';
import { RecordMarks, struckStyle } from '../amendments/RecordMarks.tsx';
import { AssessmentPills } from './AssessmentPills.tsx';
import type { LocalReading } from './useVitals.ts';

const VALUE_WIDTH = 92;

function Value({
  reading,
  finding,
}: {
  reading: LocalReading;
  finding: Finding;
}): ReactElement {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const ink = concernsOf(reading).includes(finding) ? 'danger' : 'ink';
  return (
    <Column
      gap={0}
      style={{
        width: '32%',
        minWidth: VALUE_WIDTH * textScale,
        paddingBottom: space.xs,
      }}
    >
      <Typography variant="small" ink="muted">
        {t(`vitals.findings.${finding}`)}
      </Typography>
      <Typography
        variant="label"
        ink={reading.struck ? 'muted' : ink}
        style={reading.struck && struckStyle}
      >
        {isSign(finding) ? (
          <>
            {figureOf(reading, finding)}
            <Typography
              variant="small"
              ink="muted"
            >{` ${UNITS[finding]}`}</Typography>
          </>
        ) : (
          say(describeFinding(reading, finding))
        )}
      </Typography>
    </Column>
  );
}

/** A reading's values, with the abnormal ones marked, over its flag and score. */
export function ReadingValues({
  reading,
}: {
  reading: LocalReading;
}): ReactElement {
  return (
    <Column gap={space.sm}>
      <Row wrap align="flex-start" gap={space.xs}>
        {findingsOf(reading).map(finding => (
          <Value key={finding} reading={reading} finding={finding} />
        ))}
      </Row>
      <Row wrap gap={6}>
        {!reading.struck && <AssessmentPills reading={reading} />}
        <RecordMarks record={reading} />
      </Row>
    </Column>
  );
}

export function ReadingCard({
  reading,
  onPress,
}: {
  reading: LocalReading;
  onPress: () => void;
}): ReactElement {
  const format = useFormat();
  return (
    <Card onPress={onPress}>
      <Row spread wrap gap={space.xs}>
        <Typography variant="strong">
          {format.moment(reading.taken_at)}
        </Typography>
        <Typography variant="caption" ink="muted">
          {reading.recorded_by_name}
        </Typography>
      </Row>
      <ReadingValues reading={reading} />
    </Card>
  );
}
