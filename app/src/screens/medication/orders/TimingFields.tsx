import { MOST_TIMES, PATTERNS, weekdayName } from '@santun/domain/medication';
import { isEqual, range } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceField,
  Column,
  DayField,
  FieldFrame,
  IconButton,
  optionsOf,
  Pill,
  Row,
  TextField,
  TimeBox,
  useField,
} from '../../../components/index.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { space } from '../../../theme/index.ts';
import type { OrderFieldProps } from './DrugFields.tsx';
import type { OrderDraft } from './orderDraft.ts';

const USUAL_TIMES = [
  ['morning', ['08:00']],
  ['night', ['20:00']],
  ['twice', ['08:00', '20:00']],
  ['thrice', ['08:00', '14:00', '20:00']],
  ['fourTimes', ['08:00', '12:00', '16:00', '20:00']],
] as const;

function TimesField({
  form,
  isOnce,
}: OrderFieldProps & { isOnce: boolean }): ReactElement {
  const { t } = useTranslation();
  const {
    value: times,
    onChange,
    frame,
  } = useField<OrderDraft, string[]>({
    form,
    name: 'times',
    label: t('medication.order.times'),
    required: true,
  });
  const faults = times.map(
    (_, index) => form.formState.errors.times?.[index]?.message,
  );
  return (
    <FieldFrame {...frame} error={frame.error ?? faults.find(Boolean)}>
      {!isOnce && (
        <Row wrap gap={space.sm} style={{ rowGap: 0 }}>
          {USUAL_TIMES.map(([name, usual]) => (
            <Pill
              key={name}
              label={t(`medication.order.usualTimes.${name}`)}
              selected={isEqual(times, usual)}
              onPress={() => onChange([...usual])}
            />
          ))}
        </Row>
      )}
      {times.map((time, index) => (
        <Row key={index} gap={space.xs}>
          <Column grow>
            <TimeBox
              label={t('medication.order.time', { number: index + 1 })}
              isFaulty={Boolean(faults[index])}
              value={time}
              onChange={next =>
                onChange(
                  times.map((other, at) => (at === index ? next : other)),
                )
              }
            />
          </Column>
          {times.length > 1 && (
            <IconButton
              glyph={X}
              label={t('medication.order.removeTime', { number: index + 1 })}
              onPress={() => onChange(times.filter((_, at) => at !== index))}
            />
          )}
        </Row>
      ))}
      {!isOnce && times.length < MOST_TIMES && (
        <Button
          compact
          variant="plain"
          glyph={Plus}
          label={t('medication.order.addTime')}
          onPress={() => onChange([...times, ''])}
        />
      )}
    </FieldFrame>
  );
}

export function TimingFields({ form }: OrderFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pattern = form.watch('pattern');
  return (
    <>
      <ChoiceField
        form={form}
        name="pattern"
        label={t('medication.order.pattern')}
        options={optionsOf(PATTERNS, name => t(`medication.patterns.${name}`))}
      />
      {pattern === 'weekdays' && (
        <ChoiceField
          form={form}
          name="weekdays"
          label={t('medication.order.weekdays')}
          required
          options={optionsOf(range(1, 8), weekday =>
            weekdayName(weekday, format),
          )}
        />
      )}
      {pattern === 'interval' && (
        <TextField
          form={form}
          name="every_days"
          label={t('medication.order.everyDays')}
          hint={t('medication.order.everyDaysHint')}
          required
          inputMode="numeric"
        />
      )}
      {pattern === 'as_needed' ? (
        <>
          <TextField
            form={form}
            name="indication"
            wraps
            label={t('medication.order.indication')}
            required
          />
          <TextField
            form={form}
            name="min_gap_hours"
            label={t('medication.order.minGap')}
            required
            inputMode="decimal"
          />
          <TextField
            form={form}
            name="max_per_day"
            label={t('medication.order.maxPerDay')}
            required
            inputMode="numeric"
          />
        </>
      ) : (
        <TimesField form={form} isOnce={pattern === 'once'} />
      )}
      <DayField
        form={form}
        name="start"
        label={t(
          pattern === 'once'
            ? 'medication.order.day'
            : 'medication.order.start',
        )}
        required
      />
      {pattern !== 'once' && (
        <DayField
          form={form}
          name="end"
          label={t('medication.order.end')}
          hint={t('medication.order.endHint')}
        />
      )}
    </>
  );
}
