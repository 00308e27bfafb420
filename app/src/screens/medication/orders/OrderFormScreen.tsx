import { useNavigation } from '@react-navigation/native';
import { checkAllergies } from '@santun/domain/drugs';
import {
  confirmedOrderSchema,
  currentVersion,
  duplicatesOf,
  GIVERS,
  ROUTES,
  weeklyDrugInDoubt,
  type OrderVersion,
} from '@santun/domain/medication';
import type { Resident } from '@santun/domain/residents';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAddOrderMutation,
  useChangeOrderMutation,
  useHeldChartQuery,
} from '../../../api/medication.ts';
import {
  Card,
  ChoiceField,
  FormScreen,
  Loaded,
  Notice,
  optionsOf,
  Section,
  SelectField,
  SwitchField,
  TextField,
  toast,
  useEditForm,
} from '../../../components/index.ts';
import type { RouteProps } from '../../../navigation/routes.ts';
import { useToday } from '../../../offline/useNow.ts';
import { ForResident } from '../../residents/ForResident.tsx';
import {
  AllergyNotice,
  ResidentIdentity,
} from '../../residents/ResidentIdentity.tsx';
import { AllergyResult, DuplicateNotice } from '../AllergyResult.tsx';
import { useActiveOrders, useResidentOrders } from '../useDoses.ts';
import { routeName } from '../wording.ts';
import { DrugField, IngredientsField } from './DrugFields.tsx';
import { NextDoses } from './NextDoses.tsx';
import { draftOf } from './orderDraft.ts';
import { RegisterFields } from './RegisterFields.tsx';
import { TimingFields } from './TimingFields.tsx';

function OrderForm({
  resident,
  order,
}: {
  resident: Resident;
  order?: OrderVersion & { id: string };
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const orders = useResidentOrders(resident.id);
  const [add] = useAddOrderMutation();
  const [change] = useChangeOrderMutation();
  const form = useEditForm({
    schema: confirmedOrderSchema,
    record: order,
    draftOf: record => draftOf(record, today),
    async onSubmit(fields, id, base) {
      await (
        base
          ? change({ ...fields, id: base.id, version: base.version })
          : add({ ...fields, id, residentId: resident.id })
      ).unwrap();
      toast(t('common.saved'));
      navigation.goBack();
    },
  });

  const draft = form.watch();
  const hasDrug = draft.drug.trim() !== '';
  const check = checkAllergies({ ...draft, allergies: resident.allergies });
  const weeklyDrug = weeklyDrugInDoubt({
    ...draft,
    every_days: Number(draft.every_days) || null,
  });
  return (
    <FormScreen
      form={form}
      title={t(order ? 'medication.order.edit' : 'medication.order.add')}
    >
      <Card>
        <ResidentIdentity resident={resident} />
        <AllergyNotice resident={resident} />
      </Card>
      {order && <Notice text={t('medication.order.editHint')} />}
      <Section title={t('medication.order.medicine')}>
        <Card>
          <DrugField form={form}>
            {hasDrug && <AllergyResult check={check} />}
            {(check.outcome === 'warning' ||
              form.failure?.code === 'allergy_warning') && (
              <TextField
                form={form}
                name="override_reason"
                wraps
                label={t('medication.allergy.overrideReason')}
                required
              />
            )}
            {((hasDrug && check.drugRecognition !== 'known') ||
              draft.ingredients.length > 0) && <IngredientsField form={form} />}
            <DuplicateNotice
              duplicates={duplicatesOf(draft, order?.id, orders, today)}
            />
          </DrugField>
          <TextField
            form={form}
            name="dose"
            label={t('medication.order.dose')}
            hint={t('medication.order.doseHint')}
            required
            autoCapitalize="none"
            autoCorrect={false}
          />
          <SelectField
            form={form}
            name="route"
            label={t('medication.order.route')}
            required
            options={optionsOf(uniq([...ROUTES, draft.route]), routeName)}
          />
          <TextField
            form={form}
            name="instructions"
            wraps
            label={t('medication.order.instructions')}
          />
          <ChoiceField
            form={form}
            name="administered_by"
            label={t('medication.order.giver')}
            options={optionsOf(GIVERS, giver =>
              t(`medication.order.givers.${giver}`),
            )}
          />
        </Card>
      </Section>
      <RegisterFields form={form} edited={order} />
      <Section title={t('medication.order.when')}>
        <Card>
          <TimingFields form={form} />
          <NextDoses
            draft={draft}
            orders={orders}
            edited={orders.find(({ id }) => id === order?.id)}
          />
        </Card>
      </Section>
      {weeklyDrug && (
        <Card>
          <Notice
            tone="danger"
            title={t(`medication.order.weekly.${weeklyDrug}`)}
            text={t('medication.order.weekly.hint')}
          />
          <SwitchField
            form={form}
            name="is_rhythm_confirmed"
            label={t('medication.order.weekly.confirm')}
          />
        </Card>
      )}
    </FormScreen>
  );
}

export function AddOrderScreen({
  route,
}: RouteProps<'AddOrder'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ForResident
      title={t('medication.order.add')}
      residentId={route.params?.resident}
    >
      {resident => <OrderForm resident={resident} />}
    </ForResident>
  );
}

export function EditOrderScreen({
  route: { params },
}: RouteProps<'EditOrder'>): ReactElement {
  const title = useTranslation().t('medication.order.edit');
  const chart = useHeldChartQuery();
  const order = useActiveOrders(params.id).find(
    ({ id }) => id === params.order,
  );
  const currentData = order
    ? { ...currentVersion(order), id: order.id }
    : chart.currentData && null;
  return (
    <ForResident title={title} residentId={params.id}>
      {resident => (
        <Loaded reading={{ ...chart, currentData }} screenTitle={title}>
          {found => <OrderForm resident={resident} order={found} />}
        </Loaded>
      )}
    </ForResident>
  );
}
