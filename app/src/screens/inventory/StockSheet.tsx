import {
  MOVEMENT_REASONS,
  stockEntrySchema,
  type MovementReason,
  type Product,
} from '@santun/domain/inventory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCountStockMutation,
  useMoveStockMutation,
} from '../../api/inventory.ts';
import {
  ChoiceField,
  FormSheet,
  optionsOf,
  TextField,
  toast,
  useForm,
} from '../../components/index.ts';
import { withUnit } from './ProductRow.tsx';

export function StockSheet({
  product,
  startAs = 'use',
  onRecorded,
  onClose,
}: {
  product: Product;
  startAs?: MovementReason;
  onRecorded?: (reason: MovementReason) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [move] = useMoveStockMutation();
  const [count] = useCountStockMutation();
  const form = useForm({
    schema: stockEntrySchema,
    draft: { reason: startAs, qty: '', note: '' },
    async onSubmit({ reason, qty, note }, id) {
      const entry = { id, note, productId: product.id };
      const saving =
        reason === 'adjust'
          ? count({ ...entry, qty })
          : move({ ...entry, reason, delta: reason === 'use' ? -qty : qty });
      const { qty_after } = await saving.unwrap();
      toast(t('inventory.recorded', { qty: withUnit(qty_after, product) }));
      onRecorded?.(reason);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={product.name}
      subtitle={t('inventory.inStock', { qty: withUnit(product.qty, product) })}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="reason"
        label={t('inventory.movement')}
        options={optionsOf(MOVEMENT_REASONS, reason =>
          t(`inventory.reasons.${reason}`),
        )}
      />
      <TextField
        form={form}
        name="qty"
        label={t(`inventory.amounts.${form.watch('reason')}`)}
        required
        inputMode="decimal"
        unit={product.unit}
        onSubmitEditing={form.submit}
      />
      <TextField
        form={form}
        name="note"
        label={t('inventory.note')}
        hint={t('inventory.noteHint')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
