import {
  addDays,
  eachDay,
  mondayOf,
  monthStart,
  type Day,
} from '@santun/domain/time';
import { chunk } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useFormat } from '../../i18n/useFormat.ts';
import { radius, size, themedStyles } from '../../theme/index.ts';
import { Column, Row } from '../Layout.tsx';
import { Sheet } from '../Sheet.tsx';
import { Stepper } from '../Stepper.tsx';
import { Tappable } from '../Tappable.tsx';
import { TightText } from '../TextScale.tsx';
import { Typography } from '../Typography.tsx';

export interface DayPickerProps {
  title: string;
  initial: Day;
  onPick: (day: Day) => void;
  onClose: () => void;
}

/** A month to pick a day from, where the platform has no picker that suits the app. */
export function CalendarSheet({
  title,
  initial,
  onPick,
  onClose,
}: DayPickerProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const [month, setMonth] = useState(monthStart(initial));
  // Always six weeks, so that the arrows stay under the pointer from month to month.
  const weeks = chunk(
    eachDay(mondayOf(month), addDays(mondayOf(month), 41)),
    7,
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <Stepper
        label={format.day(month, 'monthYear')}
        onStep={step => setMonth(monthStart(month, step))}
      />
      <TightText>
        <Column gap={0}>
          <Row gap={0}>
            {weeks[0]?.map(day => (
              <Typography
                key={day}
                variant="small"
                ink="muted"
                centred
                style={styles.weekday}
              >
                {format.day(day, 'weekday')}
              </Typography>
            ))}
          </Row>
          {weeks.map(week => (
            <Row key={week[0]} gap={0}>
              {week.map(day => (
                <Tappable
                  key={day}
                  aria-label={format.day(day, 'longDate')}
                  onPress={() => onPick(day)}
                  style={[styles.day, day === initial && styles.chosen]}
                >
                  <Typography
                    variant={monthStart(day) === month ? 'strong' : 'body'}
                    ink={
                      day === initial
                        ? 'onPrimary'
                        : monthStart(day) === month
                          ? 'ink'
                          : 'muted'
                    }
                  >
                    {format.day(day, 'dayOfMonth')}
                  </Typography>
                </Tappable>
              ))}
            </Row>
          ))}
        </Column>
      </TightText>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  weekday: { flex: 1 },
  day: {
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  chosen: { backgroundColor: colours.primary },
}));
