import {
  dayOf,
  instantAt,
  isDay,
  isTimeOfDay,
  punctuateDay,
  punctuateTime,
  readDay,
  readTime,
  timeOf,
  typedDay,
} from '@santun/domain/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { DayPicker } from '../../device/DayPicker';
import { useToday } from '../../offline/useNow.ts';
import { useTimezone } from '../../redux/hooks.ts';
import { space, themedStyles } from '../../theme/index.ts';
import { IconButton } from '../IconButton.tsx';
import { Row, shareOfRow } from '../Layout.tsx';
import { FieldFrame, useField, type FieldProps } from './Field.tsx';
import { TextBox, type TextBoxProps } from './TextBox.tsx';

// The draft holds a day or a time once the text reads as one, and until then the
// text itself, which the schema refuses in words.

interface BoxProps extends Pick<TextBoxProps, 'ref' | 'isFaulty'> {
  label: string;
  value: string;
  onChange: (value: string) => void;
  enterKey?: TextInputProps;
}

/** Leaves what is being typed alone, and shows a value that was set from elsewhere. */
function useTyping(
  { value, onChange, enterKey, isFaulty, ref }: BoxProps,
  punctuate: (text: string) => string,
  read: (text: string) => string,
  shown: string,
): TextBoxProps {
  const [typed, setTyped] = useState(shown);
  return {
    ...enterKey,
    ref,
    isFaulty,
    inputMode: 'numeric',
    value: read(typed) === value ? typed : shown,
    onBlur: () => setTyped(shown),
    onChangeText: text => {
      setTyped(punctuate(text));
      onChange(read(punctuate(text)));
    },
  };
}

function DayBox(props: BoxProps): ReactElement {
  const { label, value, onChange } = props;
  const { t } = useTranslation();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <TextBox
        {...useTyping(props, punctuateDay, readDay, typedDay(value))}
        aria-label={label}
        placeholder={t('common.dayPattern')}
        accessory={
          <IconButton
            glyph={CalendarDays}
            label={t('common.openCalendar')}
            onPress={() => setIsPicking(true)}
          />
        }
      />
      {isPicking && (
        <DayPicker
          title={label}
          initial={isDay(value) ? value : today}
          onClose={() => setIsPicking(false)}
          onPick={day => {
            setIsPicking(false);
            onChange(day);
          }}
        />
      )}
    </>
  );
}

export function TimeBox(props: BoxProps): ReactElement {
  const { t } = useTranslation();
  const typing = useTyping(props, punctuateTime, readTime, props.value);
  return (
    <TextBox
      {...typing}
      aria-label={props.label}
      placeholder={t('common.timePattern')}
    />
  );
}

function fieldOf(Box: (props: BoxProps) => ReactElement) {
  return function BoxField<Draft extends FieldValues>(
    props: FieldProps<Draft>,
  ): ReactElement {
    const { value, onChange, focusRef, enterKey, frame } = useField(props);
    return (
      <FieldFrame {...frame}>
        <Box
          ref={focusRef}
          enterKey={enterKey}
          label={frame.label}
          isFaulty={Boolean(frame.error)}
          value={value}
          onChange={onChange}
        />
      </FieldFrame>
    );
  };
}

const UNFINISHED = '\t';

function InstantBox({
  label,
  value,
  onChange,
  ref,
  ...box
}: BoxProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const timezone = useTimezone();
  const [day = '', time = ''] =
    value && !value.includes(UNFINISHED)
      ? [dayOf(value, timezone), timeOf(value, timezone)]
      : value.split(UNFINISHED);
  function change(nextDay: string, nextTime: string): void {
    if (isDay(nextDay) && isTimeOfDay(nextTime))
      onChange(instantAt(nextDay, nextTime, timezone));
    else onChange(nextDay || nextTime ? nextDay + UNFINISHED + nextTime : '');
  }
  return (
    <Row gap={space.sm}>
      <View style={styles.day}>
        <DayBox
          label={t('common.dateOf', { label })}
          {...box}
          value={day}
          onChange={next => change(next, time)}
        />
      </View>
      <View style={styles.time}>
        <TimeBox
          ref={ref}
          label={t('common.timeOf', { label })}
          {...box}
          value={time}
          onChange={next => change(day, next)}
        />
      </View>
    </Row>
  );
}

export const DayField = fieldOf(DayBox);
export const TimeField = fieldOf(TimeBox);
/** A date and a time on the centre's clock, held as an instant. */
export const InstantField = fieldOf(InstantBox);

const useStyles = themedStyles(({ hasLargeText }) => ({
  day: { ...shareOfRow(hasLargeText), flex: 2 },
  time: shareOfRow(hasLargeText),
}));
