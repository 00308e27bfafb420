import { CARE_SHIFT_KINDS, coverOn, daysOfWeek } from '@santun/domain/roster';
import { dotted } from '@santun/domain/text';
import type { Day } from '@santun/domain/time';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Users from 'lucide-react-native/icons/users';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Column, Icon, Tappable, Typography } from '../../components/index.ts';
import { labelled, list } from '../../i18n/phrases.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useTimezone } from '../../redux/hooks.ts';
import {
  radius,
  size,
  space,
  themedStyles,
  useFill,
} from '../../theme/index.ts';
import { GridRow, type WeekProps } from './GridRow.tsx';

const LINE_GAP = 1;

/** How many work each of a day's care shifts, and how many of them are nurses. */
export function DayCover({
  week,
  staff,
  day,
  style,
}: WeekProps & { day: Day; style: StyleProp<ViewStyle> }): ReactElement[] {
  const { t } = useTranslation();
  const styles = useStyles();
  const covers = coverOn(day, week, staff, useTimezone());
  return covers.map(({ kind, people, nurses }) => {
    const isMarked = nurses === 0 && week.shifts.length > 0;
    const ofThem = isMarked
      ? t('roster.noNurse')
      : nurses > 0 && t('roster.nurses', { count: nurses });
    return (
      <View
        key={kind}
        aria-label={dotted(labelled(t(`roster.kinds.${kind}`), people), ofThem)}
        style={[style, isMarked && styles.marked]}
      >
        <Typography
          variant="label"
          ink={isMarked ? 'danger' : 'ink'}
          style={styles.count}
        >
          {people}
        </Typography>
        {ofThem ? (
          <Typography
            centred
            variant="small"
            ink={isMarked ? 'danger' : 'muted'}
          >
            {ofThem}
          </Typography>
        ) : null}
      </View>
    );
  });
}

/** For a window whose columns have room for words. */
export const CoverRow = memo(function CoverRow({
  onOpen,
  ...props
}: WeekProps & { onOpen: (opened: { day?: Day }) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = (
    <Tappable onPress={() => onOpen({})} style={styles.label}>
      <Typography variant="label" ink="muted">
        {t('roster.cover')}
      </Typography>
      <Column align="flex-end" gap={LINE_GAP}>
        {CARE_SHIFT_KINDS.map(kind => (
          <View key={kind} style={styles.line}>
            <Typography variant="small" ink="muted">
              {t(`roster.kinds.${kind}`)}
            </Typography>
          </View>
        ))}
      </Column>
    </Tappable>
  );
  return (
    <GridRow monday={props.week.monday} label={label}>
      {day => (
        <Tappable onPress={() => onOpen({ day })} style={styles.cell}>
          <DayCover {...props} day={day} style={styles.line} />
        </Tappable>
      )}
    </GridRow>
  );
});

/** For a narrower window: names the shifts that lack a nurse, and leads to the counts. */
export function CoverSummary({
  week,
  staff,
  onPress,
}: WeekProps & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const timezone = useTimezone();
  const gaps = useMemo(
    () =>
      daysOfWeek(week.monday).flatMap(day =>
        coverOn(day, week, staff, timezone)
          .filter(({ nurses }) => nurses === 0)
          .map(({ kind }) => ({ kind, day })),
      ),
    [week, staff, timezone],
  );
  const lines = CARE_SHIFT_KINDS.flatMap(kind => {
    const days = gaps
      .filter(gap => gap.kind === kind)
      .map(({ day }) => format.day(day, 'weekday'));
    const when = days.length === 7 ? t('roster.everyDay') : list(days);
    return when ? [labelled(t(`roster.kinds.${kind}`), when)] : [];
  });
  const isShort = gaps.length > 0;
  const title = isShort
    ? t('roster.lackNurse', { count: gaps.length })
    : t('roster.allHaveNurse');
  const tone = isShort ? 'danger' : 'neutral';
  return (
    <Tappable
      aria-label={dotted(t('roster.cover'), title, ...lines)}
      onPress={onPress}
      style={[styles.summary, useFill(tone)]}
    >
      <Icon glyph={isShort ? CircleAlert : Users} ink={tone} />
      <Column grow gap={0}>
        <Typography variant="strong" ink={tone}>
          {title}
        </Typography>
        {isShort && (
          <Typography variant="caption" ink={tone}>
            {lines.join('\n')}
          </Typography>
        )}
      </Column>
      <Icon glyph={ChevronRight} ink={tone} size={18} />
    </Tappable>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  cell: { gap: LINE_GAP },
  line: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: space.xs,
  },
  count: { flexShrink: 0 },
  marked: { backgroundColor: tones.danger.fill },
  summary: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
}));
