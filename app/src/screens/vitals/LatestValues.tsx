import {
  figureOf,
  hasSign,
  SIGNS,
  UNITS,
  type Sign,
} from '@santun/domain/vitals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  Row,
  SyncMark,
  Tappable,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { radius, space, themedStyles, useTheme } from '../../theme/index.ts';
import { ConcernPill } from './AssessmentPills.tsx';
import { isUnsent, type LocalReading } from './useVitals.ts';

/** Three fit across a small phone, and fewer once its text is enlarged. */
const TILE_WIDTH = 96;

interface Props {
  /** Newest first. */
  readings: LocalReading[];
  chosen: Sign;
  onChoose: (sign: Sign) => void;
}

function Tile({
  readings,
  sign,
  chosen,
  onChoose,
}: Props & { sign: Sign }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { textScale } = useTheme();
  const reading = readings.find(candidate => hasSign(candidate, sign));
  return (
    <Tappable
      role="radio"
      aria-checked={sign === chosen}
      onPress={() => onChoose(sign)}
      style={[
        styles.tile,
        { minWidth: TILE_WIDTH * textScale },
        sign === chosen && styles.chosen,
      ]}
    >
      <Typography variant="small" ink="muted">
        {t(`vitals.findings.${sign}`)}
      </Typography>
      <Typography variant="title" ink={reading ? 'ink' : 'muted'}>
        {reading ? figureOf(reading, sign) : '—'}
      </Typography>
      <Typography variant="small" ink="muted">
        {UNITS[sign]}
      </Typography>
      {reading && reading.taken_at !== readings[0]?.taken_at && (
        <Typography variant="small">
          {format.timeOrDay(reading.taken_at)}
        </Typography>
      )}
      {reading && <ConcernPill reading={reading} sign={sign} />}
    </Tappable>
  );
}

/** The last value of each sign, dated where it is older than the rest. Choosing one charts it. */
export function LatestValues(props: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [newest] = props.readings;
  if (!newest) return null;
  return (
    <Column gap={space.sm}>
      <Row wrap spread gap={space.xs}>
        <Typography variant="strong">
          {t('vitals.latest', { when: format.moment(newest.taken_at) })}
        </Typography>
        <SyncMark write={props.readings.find(isUnsent)?.write} />
      </Row>
      <Row
        wrap
        align="stretch"
        gap={space.sm}
        role="radiogroup"
        aria-label={t('vitals.chartOf')}
      >
        {SIGNS.map(sign => (
          <Tile key={sign} sign={sign} {...props} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colours, shadows }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.surface,
    boxShadow: shadows.card,
  },
  chosen: {
    borderColor: colours.primary,
    boxShadow: `0 0 0 1px ${colours.primary}`,
  },
}));
