import { useNavigation } from '@react-navigation/native';
import {
  allergyStanding,
  currentVersion,
  duplicatesOf,
  scheduleOf,
  type Medication,
  type Order,
} from '@santun/domain/medication';
import type { Resident } from '@santun/domain/residents';
import { skipToken } from '@reduxjs/toolkit/query';
import { sortBy } from 'es-toolkit';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useHeldChartQuery,
  useMedicationsQuery,
} from '../../../api/medication.ts';
import {
  Button,
  Card,
  CardList,
  EmptyState,
  FilterPills,
  ListRow,
  optionsOf,
  Screen,
  StatusPill,
} from '../../../components/index.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import type { RouteProps } from '../../../navigation/routes.ts';
import { useToday } from '../../../offline/useNow.ts';
import { useCan } from '../../../redux/hooks.ts';
import { ForResident } from '../../residents/ForResident.tsx';
import { PresenceNotice } from '../../residents/PresenceNotice.tsx';
import { AllergyNotice } from '../../residents/ResidentIdentity.tsx';
import { useActiveOrders } from '../useDoses.ts';
import { doseAndRoute } from '../wording.ts';
import { OrderSheet, type ListedOrder } from './OrderSheet.tsx';

const LISTS = ['active', 'past'] as const;

const asOrder = (medication: Medication): ListedOrder => ({
  ...medication,
  versions: [medication],
});

function ActivePills({
  resident,
  order,
  others,
}: {
  resident: Resident;
  order: Order;
  others: Order[];
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const version = currentVersion(order);
  const { start, end, administered_by: giver, pattern } = version;
  const { outcome, override } = allergyStanding(order, resident.allergies);
  return (
    <>
      {start > today ? (
        <StatusPill
          tone="info"
          label={t('medication.order.starts', { day: format.nearDay(start) })}
        />
      ) : (
        <StatusPill tone="success" label={t('medication.order.lists.active')} />
      )}
      {end && pattern !== 'once' ? (
        <StatusPill
          label={t('medication.order.until', { day: format.nearDay(end) })}
        />
      ) : null}
      {giver !== 'staff' && (
        <StatusPill label={t(`medication.givenBy.${giver}`)} />
      )}
      {version.stock_unit && (
        <StatusPill
          glyph={LockKeyhole}
          label={t('controlledDrugs.controlled')}
        />
      )}
      {outcome === 'warning' && (
        <StatusPill
          tone={override ? 'warning' : 'danger'}
          glyph={TriangleAlert}
          label={t(
            override
              ? 'medication.allergy.overriddenPill'
              : 'medication.allergy.warning',
          )}
        />
      )}
      {duplicatesOf(version, order.id, others, today).length > 0 && (
        <StatusPill tone="warning" label={t('medication.duplicate')} />
      )}
    </>
  );
}

function Schedule({ resident }: { resident: Resident }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [list, setList] = useState<(typeof LISTS)[number]>('active');
  const [openId, setOpenId] = useState<string>();
  const held = useHeldChartQuery();
  const active = sortBy(useActiveOrders(resident.id), [
    order => currentVersion(order).drug,
  ]);
  const all = useMedicationsQuery(list === 'past' ? resident.id : skipToken);
  const hasLeft = resident.status === 'inactive';
  const past = (all.currentData ?? [])
    .filter(order => hasLeft || !order.active)
    .map(asOrder);
  const orders: ListedOrder[] = list === 'active' ? active : past;
  const open = orders.find(({ id }) => id === openId);
  const mayOrder = useCan('orders.write') && !hasLeft;
  return (
    <Screen
      title={t('medication.schedule')}
      subtitle={resident.name}
      toolbar={
        <FilterPills
          options={optionsOf(LISTS, name =>
            t(`medication.order.lists.${name}`),
          )}
          value={list}
          onChange={setList}
        />
      }
      footer={
        mayOrder && (
          <Button
            glyph={Plus}
            label={t('medication.order.add')}
            onPress={() =>
              navigation.navigate('AddOrder', { resident: resident.id })
            }
          />
        )
      }
    >
      <CardList
        reading={list === 'active' ? held : all}
        items={orders}
        header={
          <>
            <PresenceNotice resident={resident} />
            <AllergyNotice resident={resident} />
          </>
        }
        renderItem={order => {
          const version = currentVersion(order);
          return (
            <Card onPress={() => setOpenId(order.id)}>
              <ListRow
                title={version.drug}
                detail={`${doseAndRoute(version)}\n${scheduleOf(version, format)}`}
              >
                {list === 'active' ? (
                  <ActivePills
                    resident={resident}
                    order={order}
                    others={active}
                  />
                ) : (
                  <StatusPill
                    label={t(
                      order.stopped_at
                        ? 'medication.order.stopped'
                        : order.active
                          ? 'medication.order.suspended'
                          : 'medication.order.finished',
                    )}
                  />
                )}
              </ListRow>
            </Card>
          );
        }}
        empty={
          <EmptyState
            glyph={Pill}
            title={t(`medication.order.none.${list}`)}
            hint={t(`medication.order.noneHint.${list}`)}
          />
        }
      />
      {open && (
        <OrderSheet
          resident={resident}
          order={open}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Screen>
  );
}

export function ScheduleScreen({
  route,
}: RouteProps<'MedicationSchedule'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ForResident title={t('medication.schedule')} residentId={route.params.id}>
      {resident => <Schedule resident={resident} />}
    </ForResident>
  );
}
