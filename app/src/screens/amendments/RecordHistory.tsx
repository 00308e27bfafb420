import { timingNotes, type Timed } from '@santun/domain/amendments';
import { dotted } from '@santun/domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row, Typography } from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { radius, space, themedStyles } from '../../theme/index.ts';

export interface HistoryStep extends Timed {
  id: string;
  /** What was done, such as "Amended". */
  title: string;
  /** The name of whoever did it, unless the title has it. */
  by?: string;
  reason?: string | null;
  remark?: string | null;
  /** What the record said until then. */
  before?: string;
}

function Step({ step }: { step: HistoryStep }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { lateSync, wrongClock } = timingNotes(step, format);
  return (
    <Column grow gap={2}>
      <Typography variant="strong">{step.title}</Typography>
      <Typography variant="caption" ink="muted">
        {dotted(step.by, format.moment(step.acted_at))}
      </Typography>
      {lateSync && (
        <Typography variant="caption" ink="muted">
          {lateSync}
        </Typography>
      )}
      {wrongClock && (
        <Typography variant="caption" ink="warning">
          {wrongClock}
        </Typography>
      )}
      {step.reason ? (
        <Typography>
          {t('amendments.because', { reason: step.reason })}
        </Typography>
      ) : null}
      {step.remark ? <Typography>{step.remark}</Typography> : null}
      {step.before ? (
        <Column gap={2} style={styles.before}>
          <Typography variant="small" ink="muted">
            {t('amendments.before')}
          </Typography>
          <Typography>{step.before}</Typography>
        </Column>
      ) : null}
    </Column>
  );
}

/** Who recorded and changed a record, when and why, oldest first. */
export function RecordHistory({
  steps,
}: {
  steps: readonly HistoryStep[];
}): ReactElement {
  const styles = useStyles();
  return (
    <Column role="list">
      {steps.map((step, index) => (
        <Row key={step.id} role="listitem" align="stretch">
          <Column align="center" gap={space.xs}>
            <View style={styles.dot} />
            {index < steps.length - 1 && <View style={styles.thread} />}
          </Column>
          <Step step={step} />
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(({ colours, textScale }) => ({
  dot: {
    width: 10,
    height: 10,
    // Level with the middle of the title's first line.
    marginTop: 10 * textScale - 5,
    borderRadius: radius.round,
    backgroundColor: colours.primary,
  },
  thread: {
    flex: 1,
    width: 2,
    marginBottom: -space.gap,
    backgroundColor: colours.tint,
  },
  before: {
    marginTop: space.xs,
    padding: space.gap,
    borderRadius: radius.field,
    backgroundColor: colours.fill,
  },
}));
