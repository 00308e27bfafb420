import { useNavigation } from '@react-navigation/native';
import {
  allergyStanding,
  currentVersion,
  duplicatesOf,
  isActive,
  orderDecisionSchema,
  orderInFull,
  scheduleOf,
  type Medication,
  type Order,
} from '@santun/domain/medication';
import type { Resident } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import { dayOf } from '@santun/domain/time';
import { sortBy } from 'es-toolkit';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDecideOrderMutation,
  useOrderVersionsQuery,
} from '../../../api/medication.ts';
import {
  Button,
  Fact,
  FormSheet,
  Row,
  Section,
  Sheet,
  TextField,
  toast,
  Typography,
  useEditForm,
} from '../../../components/index.ts';
import { list } from '../../../i18n/phrases.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { useToday } from '../../../offline/useNow.ts';
import { useCan, useTimezone } from '../../../redux/hooks.ts';
import {
  RecordHistory,
  type HistoryStep,
} from '../../amendments/RecordHistory.tsx';
import { AllergyResult, DuplicateNotice } from '../AllergyResult.tsx';
import { useActiveOrders } from '../useDoses.ts';
import { doseAndRoute } from '../wording.ts';

/** An order from the resident's full list also tells how it ended. */
export type ListedOrder = Order &
  Partial<Pick<Medication, 'active' | 'stop_reason' | 'stopped_by_name'>>;

type Decision = 'stop' | 'override';

interface Props {
  resident: Resident;
  order: ListedOrder;
  onClose: () => void;
}

function DecisionSheet({
  resident,
  order,
  decision,
  onClose,
}: Props & { decision: Decision }): ReactElement {
  const { t } = useTranslation();
  const [decide] = useDecideOrderMutation();
  const { version, drug } = currentVersion(order);
  const form = useEditForm({
    schema: orderDecisionSchema,
    record: { version },
    draftOf: record => ({ version: record?.version, reason: '' }),
    async onSubmit(fields) {
      await decide({ ...fields, id: order.id, decision }).unwrap();
      toast(t(`medication.order.${decision}.done`));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(`medication.order.${decision}.title`, { drug })}
      subtitle={resident.name}
      submitLabel={t(`medication.order.${decision}.action`)}
      submitVariant="danger"
      onClose={onClose}
    >
      {decision === 'override' && (
        <AllergyResult check={allergyStanding(order, resident.allergies)} />
      )}
      <Typography ink="muted">
        {t(`medication.order.${decision}.hint`)}
      </Typography>
      <TextField
        form={form}
        name="reason"
        wraps
        label={t('medication.reason')}
        required
      />
    </FormSheet>
  );
}

function OrderHistory({ order }: Pick<Props, 'order'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const versions =
    useOrderVersionsQuery(order.id).currentData ?? order.versions;
  const steps = sortBy(versions, ['version']).map(
    (version, index, all): HistoryStep => {
      const before = all[index - 1];
      return {
        id: String(version.version),
        acted_at: version.entered_at,
        title: t(
          version.version === 1
            ? 'medication.order.ordered'
            : 'medication.order.changed',
        ),
        by: version.entered_by_name,
        before:
          before && dotted(orderInFull(before, format), before.instructions),
      };
    },
  );
  if (order.stopped_at)
    steps.push({
      id: 'stop',
      acted_at: order.stopped_at,
      title: t('medication.order.stopped'),
      by: order.stopped_by_name ?? '',
      reason: order.stop_reason,
    });
  return (
    <Section title={t('medication.order.history')}>
      <RecordHistory steps={steps} />
    </Section>
  );
}

export function OrderSheet(props: Props): ReactElement {
  const { resident, order, onClose } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const timezone = useTimezone();
  const others = useActiveOrders(resident.id);
  const [decision, setDecision] = useState<Decision>();
  const isInForce = isActive(order, today);
  const mayChange = useCan('orders.write') && isInForce;
  if (decision) return <DecisionSheet {...props} decision={decision} />;

  const version = currentVersion(order);
  const check = allergyStanding(order, resident.allergies);
  const lastDay = order.stopped_at
    ? dayOf(order.stopped_at, timezone)
    : version.end;
  function edit(): void {
    onClose();
    navigation.navigate('EditOrder', { id: resident.id, order: order.id });
  }
  function openRegister(): void {
    onClose();
    navigation.navigate('DrugRegister', { id: order.id });
  }
  return (
    <Sheet
      title={version.drug}
      subtitle={doseAndRoute(version)}
      onClose={onClose}
    >
      {isInForce && <AllergyResult check={check} />}
      {isInForce && (
        <DuplicateNotice
          duplicates={duplicatesOf(version, order.id, others, today)}
        />
      )}
      <Fact
        label={t('medication.order.when')}
        value={scheduleOf(version, format)}
      />
      <Row align="flex-start">
        <Fact
          grow
          label={t('medication.order.start')}
          value={format.day(version.start)}
        />
        <Fact
          grow
          label={t('medication.order.end')}
          value={lastDay ? format.day(lastDay) : t('medication.order.noEnd')}
        />
      </Row>
      {version.instructions ? (
        <Fact
          label={t('medication.order.instructions')}
          value={version.instructions}
        />
      ) : null}
      {version.ingredients.length > 0 && (
        <Fact
          label={t('medication.order.ingredients')}
          value={list(version.ingredients)}
        />
      )}
      <Fact
        label={t('medication.order.giver')}
        value={t(`medication.order.givers.${version.administered_by}`)}
      />
      {mayChange && (
        <Row>
          <Button
            grow
            variant="danger"
            label={t('medication.order.stop.action')}
            onPress={() => setDecision('stop')}
          />
          <Button
            grow
            variant="secondary"
            label={t('common.edit')}
            onPress={edit}
          />
        </Row>
      )}
      {mayChange && check.needsOverride && (
        <Button
          variant="secondary"
          label={t('medication.order.override.action')}
          onPress={() => setDecision('override')}
        />
      )}
      {version.stock_unit && (
        <Button
          variant="secondary"
          glyph={LockKeyhole}
          label={t('controlledDrugs.openRegister')}
          onPress={openRegister}
        />
      )}
      <OrderHistory order={order} />
    </Sheet>
  );
}
