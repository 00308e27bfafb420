import { CARE_SHIFT_KINDS, coverOn, daysOfWeek } from '@santun/domain/roster';
import { dotted } from '@santun/domain/text';
import type { Day } from '@santun/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  Column,
  Icon,
  Notice,
  Row,
  Tappable,
  Typography,
} from '../../components/index.ts';
import { labelled, list } from '../../i18n/phrases.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useTimezone } from '../../redux/hooks.ts';
import { space, themedStyles } from '../../theme/index.ts';
import type { WeekProps } from './GridRow.tsx';
import { SHIFT_GLYPHS } from './shiftWords.ts';

// Below this window width a day's column is too narrow for words.
const WORDS_FROM_WIDTH = 1200;
const LINE_GAP = 1;

const useHasRoomForWords = (): boolean =>
  useWindowDimensions().width >= WORDS_FROM_WIDTH;

/** Names the cover cells and, where there is room, each of their lines. */
export function CoverLabel(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row spread>
      <Typography variant="label" ink="muted">
        {t('roster.cover')}
      </Typography>
      {useHasRoomForWords() && (
        <Column align="flex-end" gap={LINE_GAP}>
          {CARE_SHIFT_KINDS.map(kind => (
            <Row key={kind} style={styles.line}>
              <Typography variant="small" ink="muted">
                {t(`roster.kinds.${kind}`)}
              </Typography>
            </Row>
          ))}
        </Column>
      )}
    </Row>
  );
}

/** How many work each of a day's care shifts. One with no nurse is marked. */
export function CoverCell({
  week,
  staff,
  day,
  onPress,
}: WeekProps & { day: Day; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasWords = useHasRoomForWords();
  const covers = coverOn(day, week, staff, useTimezone());
  return (
    <Tappable onPress={onPress} style={styles.cell}>
      {covers.map(({ kind, people, nurses }) => {
        const isMarked = nurses === 0 && week.shifts.length > 0;
        const ink = isMarked ? 'danger' : 'muted';
        return (
          <Row
            key={kind}
            aria-label={dotted(
              `${t(`roster.kinds.${kind}`)}: ${people}`,
              nurses === 0 && t('roster.noNurse'),
            )}
            gap={space.xs}
            style={[styles.line, isMarked && styles.marked]}
          >
            {!hasWords && (
              <Icon glyph={SHIFT_GLYPHS[kind]} ink={ink} size={13} />
            )}
            <Typography
              variant="label"
              ink={isMarked ? 'danger' : 'ink'}
              style={styles.count}
            >
              {people}
              {isMarked && !hasWords && '!'}
            </Typography>
            {hasWords && (isMarked || nurses > 0) && (
              <Typography variant="small" ink={ink} numberOfLines={1}>
                {isMarked
                  ? t('roster.noNurse')
                  : t('roster.nurses', { count: nurses })}
              </Typography>
            )}
          </Row>
        );
      })}
    </Tappable>
  );
}

/** Says in words what narrow cover cells have no room to. */
export function NoNurseNotice({ week, staff }: WeekProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const timezone = useTimezone();
  const hasWords = useHasRoomForWords();
  if (hasWords || week.shifts.length === 0) return null;
  const gaps = daysOfWeek(week.monday).flatMap(day =>
    coverOn(day, week, staff, timezone)
      .filter(({ nurses }) => nurses === 0)
      .map(({ kind }) => ({ kind, day })),
  );
  if (gaps.length === 0) return null;
  const lines = CARE_SHIFT_KINDS.flatMap(kind => {
    const days = gaps
      .filter(gap => gap.kind === kind)
      .map(({ day }) => format.day(day, 'weekday'));
    const when = days.length === 7 ? t('roster.everyDay') : list(days);
    return when ? [labelled(t(`roster.kinds.${kind}`), when)] : [];
  });
  return (
    <Notice tone="danger" title={t('roster.noNurse')} text={lines.join('\n')} />
  );
}

const useStyles = themedStyles(({ tones }) => ({
  cell: { gap: LINE_GAP },
  line: { minHeight: 20, justifyContent: 'center', borderRadius: space.xs },
  count: { flexShrink: 0 },
  marked: { backgroundColor: tones.danger.fill },
}));
