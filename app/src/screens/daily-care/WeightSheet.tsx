import { validate } from '@santun/domain/core';
import { careEntrySchema, isDoubtfulWeight } from '@santun/domain/daily-care';
import { round } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  FormSheet,
  Notice,
  Row,
  TextField,
  useForm,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useRecordCare } from './useRecordCare.ts';
import { FullFormButton, type QuickEntryProps } from './UsualValues.tsx';
import { kg, kindName, signed } from './wording.ts';

const STEPS_KG = [-1, -0.1, 0, 0.1, 1];

/** It opens empty, so that Save alone cannot record a weight that nobody measured. */
export function WeightSheet(props: QuickEntryProps): ReactElement {
  const { care, kind, onSaved, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const record = useRecordCare(care.resident);
  const form = useForm({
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

  function step(by: number, lastKg: number): void {
    const next = by === 0 ? lastKg : round((entered ?? lastKg) + by, 2);
    form.setValue('weight_kg', String(next), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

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
      {last && (
        <Row gap={6} align="stretch">
          {STEPS_KG.map(by => (
            <Button
              key={by}
              compact
              variant="secondary"
              label={by === 0 ? t('dailyCare.weight.same') : signed(by)}
              style={styles.step}
              onPress={() => step(by, last.weight_kg)}
            />
          ))}
        </Row>
      )}
      <FullFormButton {...props} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, paddingHorizontal: 0 },
});
