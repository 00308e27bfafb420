import { validate } from '@santun/domain/core';
import {
  careEntrySchema,
  isDoubtfulWeight,
  weightsNear,
} from '@santun/domain/daily-care';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormSheet,
  Notice,
  TextField,
  useForm,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useRecordCare } from './useRecordCare.ts';
import {
  FullFormButton,
  UsualValues,
  type QuickEntryProps,
} from './UsualValues.tsx';
import { kg, kindName } from './wording.ts';

/** It opens empty, so that Save alone cannot record a weight that nobody measured. */
function TypedWeight(props: QuickEntryProps): ReactElement {
  const { care, kind, onSaved, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const record = useRecordCare(care.resident);
  const form = useForm({
    worksOffline: true,
    schema: careEntrySchema,
    draft: { kind, weight_kg: '' },
    onSubmit: async (fields, id) => {
      await record(id, fields);
      onSaved([id]);
      onClose();
    },
  });
  const last = care.weighings.at(-1);
  const draft = validate(careEntrySchema, form.watch());
  const entered = draft.ok ? draft.value.weight_kg : null;

  return (
    <FormSheet
      form={form}
      title={kindName(kind)}
      subtitle={care.resident.name}
      onClose={onClose}
    >
      {/* A sheet grows upwards, so from here this moves nothing under the thumb. */}
      {last && entered !== null && isDoubtfulWeight(entered, last) && (
        <Notice tone="warning" text={t('dailyCare.weight.doubtful')} />
      )}
      <TextField
        form={form}
        name="weight_kg"
        label={t('dailyCare.weight.onScale')}
        hint={
          last &&
          t('dailyCare.weight.last', {
            weight: kg(last.weight_kg),
            when: format.moment(last.occurred_at),
          })
        }
        unit="kg"
        inputMode="decimal"
        required
      />
      <FullFormButton {...props} />
    </FormSheet>
  );
}

/** The last weight is neither shown nor marked among the values, so that it is not copied. */
export function WeightSheet(props: QuickEntryProps): ReactElement {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  // Fixed when the sheet opens, so that a colleague's entry moves nothing under the thumb.
  const [last] = useState(props.care.weighings.at(-1));
  if (isTyping || !last) return <TypedWeight {...props} />;
  return (
    <UsualValues
      {...props}
      prompt={t('dailyCare.weight.tapReading')}
      values={weightsNear(last).map(weight_kg => ({
        label: weight_kg.toFixed(1),
        value: [{ kind: 'weight', weight_kg }],
      }))}
      other={
        <Button
          compact
          variant="plain"
          label={t('dailyCare.weight.other')}
          onPress={() => setIsTyping(true)}
        />
      }
    />
  );
}
