import { validate } from '@santun/domain/core';
import { someQuantity, type Product } from '@santun/domain/inventory';
import { formSchemas } from '@santun/domain/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductsQuery } from '../../api/inventory.ts';
import {
  Card,
  EmptyState,
  FormScreen,
  Loaded,
  Screen,
  SelectField,
  TextField,
  useForm,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useToday } from '../../offline/useNow.ts';
import { KIND_GLYPHS } from './kinds.ts';
import { StockOutlook } from './StockOutlook.tsx';
import { useSendRequest } from './useSendRequest.ts';

function StockRequestForm({
  products,
  productId = '',
}: {
  products: Product[];
  productId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const send = useSendRequest();
  const form = useForm({
    schema: formSchemas(today).stock,
    draft: { payload: { product_id: productId, qty: '', note: '' } },
    onSubmit: ({ payload }, id) => send({ id, kind: 'stock', payload }),
  });
  const draft = form.watch('payload');
  const product = products.find(({ id }) => id === draft.product_id);
  const qty = validate(someQuantity, draft.qty);
  // What is left of a discontinued product can still be used up.
  const offered = products.filter(
    option => !option.discontinued || option.qty > 0 || option === product,
  );
  return (
    <FormScreen
      form={form}
      title={t('requests.own.stock.add')}
      submitLabel={t('requests.send')}
    >
      <Card>
        <SelectField
          required
          form={form}
          name="payload.product_id"
          label={t('requests.product')}
          options={offered.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <TextField
          required
          form={form}
          name="payload.qty"
          label={t('requests.quantity')}
          hint={product && t('requests.unit', { unit: product.unit })}
          inputMode="decimal"
        />
        <TextField
          form={form}
          name="payload.note"
          label={t('requests.neededFor')}
        />
      </Card>
      {product && (
        <StockOutlook product={product} qty={qty.ok ? qty.value : undefined} />
      )}
    </FormScreen>
  );
}

export function NewStockRequestScreen({
  route,
}: RouteProps<'NewStockRequest'>): ReactElement {
  const { t } = useTranslation();
  const title = t('requests.own.stock.add');
  const reading = useProductsQuery();
  return (
    <Loaded reading={reading} screenTitle={title}>
      {products =>
        products.length > 0 ? (
          <StockRequestForm
            products={products}
            productId={route.params?.productId}
          />
        ) : (
          <Screen title={title}>
            <EmptyState
              glyph={KIND_GLYPHS.stock}
              title={t('inventory.none')}
              hint={t('inventory.noneHint')}
            />
          </Screen>
        )
      }
    </Loaded>
  );
}
