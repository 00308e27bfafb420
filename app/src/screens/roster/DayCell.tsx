import {
  leaveOn,
  shiftsOn,
  timesOf,
  type RosterWeek,
  type Shift,
  type ShiftKind,
} from '@santun/domain/roster';
import type { StaffMember } from '@santun/domain/staff';
import { dotted } from '@santun/domain/text';
import type { Day } from '@santun/domain/time';
import { isEqual } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Icon,
  Tappable,
  Typography,
  type TappableProps,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useTimezone } from '../../redux/hooks.ts';
import {
  size,
  themedStyles,
  useInk,
  useIsWide,
  type Ink,
} from '../../theme/index.ts';
import { CELL_RADIUS } from './GridRow.tsx';
import { hoursOf, useShiftWords } from './shiftWords.ts';

const INKS: Record<ShiftKind | 'leave', Ink> = {
  morning: 'info',
  afternoon: 'success',
  night: 'primary',
  office: 'neutral',
  leave: 'warning',
};

// Seven columns cannot grow with the text. The sheet that a cell opens does.
const LINE = { centred: true, numberOfLines: 1, maxFontSizeMultiplier: 1 };

interface ChipProps extends TappableProps {
  look: keyof typeof INKS;
  /** Drawn as an outline: a draft shift, or leave that is not yet approved. */
  isTentative: boolean;
  title: string;
  detail?: string;
}

function Chip({
  look,
  isTentative,
  title,
  detail,
  ...press
}: ChipProps): ReactElement {
  const styles = useStyles();
  const borderColor = useInk(INKS[look]);
  const ink = look === 'night' && !isTentative ? 'onPrimary' : INKS[look];
  return (
    <Tappable
      {...press}
      // Voice control finds it by the words that it shows.
      aria-label={dotted(press['aria-label'], title, detail)}
      style={[
        styles.chip,
        isTentative ? [styles.tentative, { borderColor }] : styles[look],
      ]}
    >
      <Typography {...LINE} variant="label" ink={ink}>
        {title}
      </Typography>
      {detail ? (
        <Typography {...LINE} variant="small" ink={ink}>
          {detail}
        </Typography>
      ) : null}
    </Tappable>
  );
}

interface Props {
  week: RosterWeek;
  person: StaffMember;
  day: Day;
  /** Offers a free day to be filled. */
  isPlanning?: boolean;
  onPress: (shift?: Shift) => void;
}

function Slot({
  week,
  person,
  day,
  shift,
  isPlanning,
  onPress,
}: Props & { shift?: Shift }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const words = useShiftWords();
  const timezone = useTimezone();
  const isWide = useIsWide();
  const leave = leaveOn(week.leave, { user_id: person.user_id, day });
  const name =
    shift && t(`roster.${isWide ? 'kinds' : 'shortKinds'}.${shift.kind}`);
  const press = {
    'aria-label': dotted(
      person.full_name,
      format.day(day, 'longWeekdayDate'),
      t(shift ? `roster.kinds.${shift.kind}` : 'roster.noShift'),
      shift && words.hoursAndWard(shift),
      shift?.published === false && t('roster.draft'),
      leave && words.leave(leave),
    ),
    onPress: () => onPress(shift),
  };

  if (leave?.status === 'approved')
    return (
      <Chip
        {...press}
        look="leave"
        isTentative={false}
        title={t('roster.leave')}
        detail={isPlanning ? name : undefined}
      />
    );
  if (shift && name) {
    const times = timesOf(shift, timezone);
    const isUsual = isEqual(times, week.presets[shift.kind]);
    const detail = isWide
      ? (isUsual && shift.ward) || hoursOf(times)
      : times.start_time;
    return (
      <Chip
        {...press}
        look={shift.kind}
        isTentative={!shift.published}
        title={name}
        detail={leave ? t('roster.maybeLeave') : detail}
      />
    );
  }
  if (leave)
    return (
      <Chip
        {...press}
        look="leave"
        isTentative
        title={t('roster.maybeLeave')}
      />
    );
  return (
    <Tappable {...press} style={[styles.chip, styles.free]}>
      {isPlanning ? (
        <Icon glyph={Plus} ink="muted" size={16} />
      ) : (
        <Typography ink="muted">–</Typography>
      )}
    </Tappable>
  );
}

/** One person's day: their shifts, their leave, or nothing. */
export function DayCell(props: Props): ReactElement | ReactElement[] {
  const shifts = shiftsOn(props.week.shifts, {
    user_id: props.person.user_id,
    day: props.day,
  });
  if (shifts.length === 0) return <Slot {...props} />;
  return shifts.map(shift => <Slot {...props} key={shift.id} shift={shift} />);
}

const useStyles = themedStyles(({ colours, tones }) => ({
  chip: {
    flexGrow: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    borderRadius: CELL_RADIUS,
  },
  tentative: { borderWidth: 1, borderStyle: 'dashed' },
  free: { alignItems: 'center', backgroundColor: colours.canvas },
  morning: { backgroundColor: tones.info.fill },
  afternoon: { backgroundColor: tones.success.fill },
  night: { backgroundColor: colours.primary },
  office: { backgroundColor: tones.neutral.fill },
  leave: { backgroundColor: tones.warning.fill },
}));
