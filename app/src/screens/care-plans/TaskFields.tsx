import {
  MOST_TASKS,
  REPEAT_PATTERNS,
  type CareTask,
} from '@santun/domain/care-plans';
import { weekdayName } from '@santun/domain/medication';
import { range } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ChoiceField,
  DayField,
  IconButton,
  optionsOf,
  TextField,
  type Form,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';

interface TaskDraft {
  id: string;
  title: string;
  repeat: Record<'pattern' | 'start' | 'every_days', string> & {
    weekdays: number[];
  };
}

export interface GoalDraft {
  goal: string;
  review_date: string;
  tasks: TaskDraft[];
}

export function taskDraftOf({
  id = '',
  title = '',
  repeat,
}: Partial<CareTask>): TaskDraft {
  return {
    id,
    title,
    repeat: {
      pattern: repeat?.pattern ?? 'once',
      start: repeat?.pattern === 'interval' ? repeat.start : '',
      weekdays: repeat?.weekdays ?? [],
      every_days: String(repeat?.every_days ?? ''),
    },
  };
}

function RepeatFields({
  form,
  index,
}: {
  form: Form<GoalDraft>;
  index: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const path = `tasks.${index}.repeat` as const;
  const pattern = form.watch(`${path}.pattern`);
  return (
    <>
      <ChoiceField
        form={form}
        name={`${path}.pattern`}
        label={t('medication.order.pattern')}
        options={optionsOf(['once', ...REPEAT_PATTERNS] as const, name =>
          t(`medication.patterns.${name}`),
        )}
      />
      {pattern === 'weekdays' && (
        <ChoiceField
          form={form}
          name={`${path}.weekdays`}
          label={t('medication.order.weekdays')}
          options={optionsOf(range(1, 8), day => weekdayName(day, format))}
          required
        />
      )}
      {pattern === 'interval' && (
        <>
          <TextField
            form={form}
            name={`${path}.every_days`}
            label={t('medication.order.everyDays')}
            hint={t('medication.order.everyDaysHint')}
            inputMode="numeric"
            required
          />
          <DayField
            form={form}
            name={`${path}.start`}
            label={t('medication.order.start')}
            hint={t('carePlans.startHint')}
          />
        </>
      )}
    </>
  );
}

export function TaskFields({ form }: { form: Form<GoalDraft> }): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'tasks',
  });
  return (
    <>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <TextField
            form={form}
            name={`tasks.${index}.title`}
            wraps
            label={t('carePlans.task', { number: index + 1 })}
            accessory={
              <IconButton
                glyph={X}
                label={t('carePlans.removeTask', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            }
          />
          <RepeatFields form={form} index={index} />
        </Card>
      ))}
      {fields.length < MOST_TASKS && (
        <Button
          compact
          variant="secondary"
          glyph={Plus}
          label={t('carePlans.addTask')}
          onPress={() => append(taskDraftOf({}))}
        />
      )}
    </>
  );
}
