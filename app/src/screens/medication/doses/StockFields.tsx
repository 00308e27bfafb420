import type { StockUnit } from '@santun/domain/medication';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchField, type Form } from '../../../components/index.ts';
import { QuantityField } from '../../controlled-drugs/QuantityField.tsx';
import type { DoseDraft } from './DoseForm.tsx';

/** What a controlled dose took from the cupboard. */
export function StockFields({
  form,
  unit,
  isGiving,
}: {
  form: Form<DoseDraft>;
  unit: StockUnit;
  isGiving: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {!isGiving && (
        <SwitchField
          form={form}
          name="was_drawn"
          label={t('controlledDrugs.dose.wasDrawn')}
          hint={t('controlledDrugs.dose.wasDrawnHint')}
        />
      )}
      {(isGiving || form.watch('was_drawn')) && (
        <QuantityField
          form={form}
          name="quantity"
          unit={unit}
          label={t('controlledDrugs.dose.taken')}
          required
        />
      )}
    </>
  );
}
