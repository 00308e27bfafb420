import { concernsOf, describeFinding, findingsOf } from '@santun/domain/vitals';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Typography } from '../../components/index.ts';
import { say } from '../../i18n/i18n.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { space } from '../../theme/index.ts';
import { RecordMarks, struckStyle } from '../amendments/RecordMarks.tsx';
import { AssessmentPills } from './AssessmentPills.tsx';
import type { LocalReading } from './useVitals.ts';

/** A reading's values, with the abnormal ones marked, over its flag and score. */
export function ReadingValues({
  reading,
}: {
  reading: LocalReading;
}): ReactElement {
  const { struck } = reading;
  const concerns = struck ? [] : concernsOf(reading);
  const plainInk = struck ? 'muted' : 'ink';
  return (
    <Column>
      <Row wrap align="flex-start" style={styles.values}>
        {findingsOf(reading).map(finding => (
          <Typography
            key={finding}
            variant={concerns.includes(finding) ? 'label' : 'caption'}
            ink={concerns.includes(finding) ? 'danger' : plainInk}
            style={[styles.value, struck && struckStyle]}
          >
            {say(describeFinding(reading, finding))}
          </Typography>
        ))}
      </Row>
      <Row wrap gap={6}>
        {!struck && <AssessmentPills reading={reading} />}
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
      <Row spread wrap style={styles.heading}>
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

const styles = StyleSheet.create({
  heading: { rowGap: 0 },
  values: { rowGap: space.xs, columnGap: space.xs },
  value: { width: 140 },
});
