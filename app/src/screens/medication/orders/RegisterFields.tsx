import { controlledIngredients } from '@santun/domain/drugs';
import { STOCK_UNITS, type Prescription } from '@santun/domain/medication';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceField,
  Notice,
  optionsOf,
  SwitchField,
} from '../../../components/index.ts';
import { QuantityField } from '../../controlled-drugs/QuantityField.tsx';
import type { OrderFieldProps } from './DrugFields.tsx';

/** Puts an order on the controlled-drug register. */
export function RegisterFields({
  form,
  edited,
}: OrderFieldProps & { edited?: Prescription }): ReactElement {
  const { t } = useTranslation();
  const { drug, dose, ingredients, is_controlled, stock_unit } = form.watch();
  const [ingredient] = controlledIngredients(drug, ingredients);
  const isRestated =
    edited?.stock_unit && (edited.drug !== drug || edited.dose !== dose);
  return (
    <Card>
      {ingredient && !is_controlled && (
        <Notice
          tone="warning"
          glyph={LockKeyhole}
          text={t('controlledDrugs.order.suggestion', { ingredient })}
        />
      )}
      <SwitchField
        form={form}
        name="is_controlled"
        label={t('controlledDrugs.order.keep')}
        hint={t('controlledDrugs.order.keepHint')}
      />
      {is_controlled && (
        <ChoiceField
          form={form}
          name="stock_unit"
          label={t('controlledDrugs.order.unit')}
          required
          options={optionsOf(STOCK_UNITS, unit =>
            t(`controlledDrugs.units.${unit}`),
          )}
        />
      )}
      {is_controlled && stock_unit !== '' && (
        <>
          {isRestated && (
            <Notice tone="warning" text={t('controlledDrugs.order.recheck')} />
          )}
          <QuantityField
            form={form}
            name="dose_quantity"
            unit={stock_unit}
            label={t('controlledDrugs.order.doseQuantity')}
            hint={t('controlledDrugs.order.doseQuantityHint')}
            required
          />
          {!edited?.stock_unit && (
            <QuantityField
              form={form}
              name="opening_quantity"
              unit={stock_unit}
              label={t('controlledDrugs.order.opening')}
              hint={t('controlledDrugs.order.openingHint')}
              required
            />
          )}
        </>
      )}
    </Card>
  );
}
