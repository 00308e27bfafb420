import type { RosterWeek } from '@santun/domain/roster';
import { dotted } from '@santun/domain/text';
import type { Day } from '@santun/domain/time';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { Icon, Row, Tappable, Typography } from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useToday } from '../../offline/useNow.ts';
import { size, themedStyles } from '../../theme/index.ts';
import { CELL_RADIUS } from './GridRow.tsx';
import { holidaysOn } from './shiftWords.ts';

interface Props {
  week: RosterWeek;
  day: Day;
  onPress: () => void;
}

export function DayHeading({ week, day, onPress }: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const isToday = day === useToday();
  const holiday = holidaysOn(week, day);
  return (
    <Tappable
      aria-label={dotted(format.day(day, 'weekdayDate'), holiday)}
      onPress={onPress}
      style={[styles.heading, isToday && styles.today]}
    >
      <Typography variant="small" ink={isToday ? 'primary' : 'muted'}>
        {format.day(day, 'weekday')}
      </Typography>
      <Row gap={2}>
        <Typography variant="heading">
          {format.day(day, 'dayOfMonth')}
        </Typography>
        {holiday ? <Icon glyph={Flag} size={12} /> : null}
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  heading: {
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CELL_RADIUS,
  },
  today: { backgroundColor: colours.tint },
}));
