import { yearOf } from '@santun/domain/leave';
import { useState, type ReactElement } from 'react';
import { Stepper } from '../../components/index.ts';
import { useToday } from '../../offline/useNow.ts';

/** A year, at first the centre's present one, and the control that changes it. */
export function useYearStepper(): [year: number, stepper: ReactElement] {
  const [offset, setOffset] = useState(0);
  const year = yearOf(useToday()) + offset;
  return [
    year,
    <Stepper label={String(year)} onStep={step => setOffset(offset + step)} />,
  ];
}
