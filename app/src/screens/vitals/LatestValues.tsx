import {
  figureOf,
  hasSign,
  SIGNS,
  UNITS,
  type Sign,
} from '@santun/domain/vitals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, SyncMark, Tappable, Typography } from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { radius, space, themedStyles } from '../../theme/index.ts';
import { ConcernPill } from './AssessmentPills.tsx';
import { isUnsent, type LocalReading } from './useVitals.ts';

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
  const reading = readings.find(candidate => hasSign(candidate, sign));
  return (
    <Tappable
      role="radio"
      aria-checked={sign === chosen}
      onPress={() => onChoose(sign)}
      style={[styles.tile, sign === chosen && styles.chosen]}
    >
      <Typography variant="small" ink="muted">
        {t(`vitals.findings.${sign}`)}
      </Typography>
      <Typography variant="title" ink={reading ? 'ink' : 'muted'}>
        {reading ? figureOf(reading, sign) : '–'}
        {reading && (
          <Typography variant="small" ink="muted">
            {` ${UNITS[sign]}`}
          </Typography>
        )}
      </Typography>
      {reading && (
        <>
          <Typography variant="small" ink="muted">
            {format.moment(reading.taken_at)}
          </Typography>
          <ConcernPill reading={reading} sign={sign} />
          {isUnsent(reading) && (
            <Row>
              <SyncMark write={reading.write} />
            </Row>
          )}
        </>
      )}
    </Tappable>
  );
}

/** The last value of each sign. Choosing one charts it. */
export function LatestValues(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      wrap
      align="stretch"
      gap={space.sm}
      role="radiogroup"
      aria-label={t('vitals.latest')}
    >
      {SIGNS.map(sign => (
        <Tile key={sign} sign={sign} {...props} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colours, shadows }) => ({
  // Two to a row on a phone, and three where there is room.
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: 136,
    gap: 2,
    paddingHorizontal: space.gap,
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
