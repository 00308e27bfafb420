import { useNavigation } from '@react-navigation/native';
import { validate } from '@santun/domain/core';
import {
  marginOf,
  newProductSchema,
  PRODUCT_CATEGORIES,
  type CostedProduct,
  type NewProduct,
  type Product,
} from '@santun/domain/inventory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAddProductMutation,
  useEditProductMutation,
  useProduct,
} from '../../api/inventory.ts';
import {
  Card,
  Fact,
  FormScreen,
  Loaded,
  optionsOf,
  Section,
  SelectField,
  SwitchField,
  TextField,
  toast,
  useEditForm,
} from '../../components/index.ts';
import { formatPercent } from '../../i18n/numbers.ts';
import type { RouteProps } from '../../navigation/routes.ts';

type Draft = Record<keyof Omit<NewProduct, 'id' | 'discontinued'>, string> & {
  discontinued: boolean;
};

function draftOf(product: Partial<CostedProduct> = {}): Draft {
  return {
    name: product.name ?? '',
    sku: product.sku ?? '',
    category: product.category ?? '',
    unit: product.unit ?? '',
    qty: product.qty?.toString() ?? '',
    reorder_level: product.reorder_level?.toString() ?? '',
    unit_cost: product.unit_cost?.toFixed(2) ?? '',
    unit_price: product.unit_price?.toFixed(2) ?? '',
    discontinued: product.discontinued ?? false,
  };
}

const pricesSchema = newProductSchema.pick(['unit_cost', 'unit_price']);

function ProductForm({ product }: { product?: Product }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [add] = useAddProductMutation();
  const [edit] = useEditProductMutation();
  const form = useEditForm({
    schema: newProductSchema,
    record: product,
    draftOf: record => draftOf(record),
    async onSubmit({ qty, ...fields }, id, base) {
      const saving = base
        ? edit({ ...fields, id: base.id, version: base.version })
        : add({ ...fields, id, qty });
      await saving.unwrap();
      toast(t('common.saved'));
      navigation.goBack();
    },
  });
  const prices = validate(pricesSchema, form.watch());
  const figure = { form, required: true, inputMode: 'decimal' } as const;

  return (
    <FormScreen
      form={form}
      title={t(product ? 'inventory.edit' : 'inventory.add')}
    >
      <Section title={t('inventory.product')}>
        <Card>
          <TextField
            form={form}
            name="name"
            label={t('inventory.name')}
            required
          />
          <TextField
            form={form}
            name="sku"
            label={t('inventory.sku')}
            required
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <SelectField
            form={form}
            name="category"
            label={t('inventory.category')}
            required
            options={optionsOf(PRODUCT_CATEGORIES, name =>
              t(`inventory.categories.${name}`),
            )}
          />
        </Card>
      </Section>
      <Section title={t('inventory.stock')}>
        <Card>
          <TextField
            form={form}
            name="unit"
            label={t('inventory.unit')}
            hint={t('inventory.unitHint')}
            required
            autoCapitalize="none"
          />
          {!product && (
            <TextField
              {...figure}
              name="qty"
              label={t('inventory.quantity')}
              hint={t('inventory.quantityHint')}
            />
          )}
          <TextField
            {...figure}
            name="reorder_level"
            label={t('inventory.reorderLevel')}
            hint={t('inventory.reorderLevelHint')}
          />
          {product && (
            <SwitchField
              form={form}
              name="discontinued"
              label={t('inventory.discontinued')}
              hint={t('inventory.discontinuedHint')}
            />
          )}
        </Card>
      </Section>
      <Section title={t('inventory.perUnit')}>
        <Card>
          <TextField
            {...figure}
            name="unit_cost"
            label={t('inventory.costField')}
          />
          <TextField
            {...figure}
            name="unit_price"
            label={t('inventory.priceField')}
            hint={t('inventory.priceHint')}
          />
          <Fact
            label={t('inventory.margin')}
            value={formatPercent(prices.ok ? marginOf(prices.value) : null)}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}

export function AddProductScreen(): ReactElement {
  return <ProductForm />;
}

export function EditProductScreen({
  route,
}: RouteProps<'EditProduct'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Loaded
      reading={useProduct(route.params.id)}
      screenTitle={t('inventory.edit')}
    >
      {product => <ProductForm product={product} />}
    </Loaded>
  );
}
