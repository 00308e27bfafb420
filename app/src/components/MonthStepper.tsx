import { monthStart, type Day } from '@santun/domain/time';
import type { ReactElement } from 'react';
import { useFormat } from '../i18n/useFormat.ts';
import { useToday } from '../offline/useNow.ts';
import { Stepper } from './Stepper.tsx';

interface Props {
  month: Day;
  onChange: (month: Day) => void;
}

/** Moves through the months up to this one. */
export function MonthStepper({ month, onChange }: Props): ReactElement {
  const format = useFormat();
  const today = useToday();
  return (
    <Stepper
      label={format.day(month, 'monthYear')}
      isLast={month >= monthStart(today)}
      onStep={direction => onChange(monthStart(month, direction))}
    />
  );
}
