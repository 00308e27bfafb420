import { addDays, isDay } from '@santun/domain/time';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Column,
  DayField,
  Pill,
  Row,
  useField,
  type FieldProps,
} from '../../components/index.ts';
import { useToday } from '../../offline/useNow.ts';
import { space } from '../../theme/index.ts';

const DAYS_AHEAD = [1, 3, 7];

/** A date, with the usual choices one tap away. */
export function FollowUpField<Draft extends FieldValues>(
  props: FieldProps<Draft>,
): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { value, onChange } = useField(props);
  const hasPassed = isDay(value) && value < today;
  return (
    <Column gap={space.xs}>
      <DayField
        {...props}
        hint={hasPassed ? t('enquiries.datePassed') : undefined}
      />
      <Row wrap gap={space.sm}>
        {DAYS_AHEAD.map(days => (
          <Pill
            key={days}
            label={
              days === 1
                ? t('common.tomorrow')
                : t('enquiries.inDays', { days })
            }
            selected={value === addDays(today, days)}
            onPress={() => onChange(addDays(today, days))}
          />
        ))}
      </Row>
    </Column>
  );
}
