import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import {
  byRound,
  inMarOrder,
  periodOfDay,
  type MarEntry,
} from '@santun/domain/medication';
import type { Resident } from '@santun/domain/residents';
import { addDays, isDay, type Day } from '@santun/domain/time';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pill from 'lucide-react-native/icons/pill';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayChartQuery, useHeldChartQuery } from '../../api/medication.ts';
import {
  Button,
  EmptyState,
  Footer,
  Loaded,
  ReadingAge,
  Screen,
  ScrollBody,
  Section,
  Stepper,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useToday } from '../../offline/useNow.ts';
import { useCan, useIsOnline, useTimezone } from '../../redux/hooks.ts';
import { ForResident } from '../residents/ForResident.tsx';
import { PresenceNotice } from '../residents/PresenceNotice.tsx';
import { AllergyNotice } from '../residents/ResidentIdentity.tsx';
import { AllergyClashes } from './AllergyClashes.tsx';
import { AsNeededOrders, useAsNeeded } from './doses/AsNeededOrders.tsx';
import { DoseRows } from './doses/DoseRows.tsx';
import { DoseSheet } from './doses/DoseSheet.tsx';
import { useDoses } from './useDoses.ts';
import { roundName } from './wording.ts';

export function MarTab({
  resident,
  firstDay,
}: {
  resident: Resident;
  firstDay?: Day;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const timezone = useTimezone();
  const isOnline = useIsOnline();
  const [otherDay, setOtherDay] = useState(firstDay);
  const [tapped, setTapped] = useState<MarEntry>();
  const day = otherDay ?? today;

  // The held chart gives any coming day's doses, but has their records only up to tomorrow.
  const isHeld =
    day >= today &&
    (day <= addDays(today, 1) || !isOnline) &&
    resident.status !== 'inactive';
  const held = useHeldChartQuery();
  const fetched = useDayChartQuery(
    isHeld ? skipToken : { residentId: resident.id, date: day },
  );
  const reading = isHeld ? held : fetched;
  const period = useMemo(() => periodOfDay(day, timezone), [day, timezone]);
  const orders = useDoses(reading.currentData, period, resident.id);
  const available = useAsNeeded(orders);
  const mayGive = useCan('care.record') && isHeld && day === today;

  const entries = inMarOrder(orders.flatMap(order => order.entries));
  const groups = [
    ...byRound(
      entries.filter(({ as_needed }) => !as_needed),
      timezone,
    ).map(group => ({ ...group, title: roundName(group.round) })),
    {
      title: t('medication.asNeeded.given'),
      entries: entries.filter(({ as_needed }) => as_needed),
    },
  ].filter(group => group.entries.length > 0);

  function step(direction: number): void {
    const next = addDays(day, direction);
    setOtherDay(next === today ? undefined : next);
  }

  return (
    <>
      <ScrollBody>
        <PresenceNotice resident={resident} />
        <AllergyNotice resident={resident} />
        <AllergyClashes resident={resident} />
        <Stepper label={format.nearDay(day)} onStep={step} />
        <ReadingAge reading={reading} />
        <Loaded reading={reading}>
          {() =>
            groups.length === 0 ? (
              <EmptyState
                glyph={Pill}
                title={t('medication.noDoses')}
                hint={t('medication.noDosesHint')}
              />
            ) : (
              groups.map(group => (
                <Section key={group.title} title={group.title}>
                  <DoseRows
                    resident={resident}
                    entries={group.entries}
                    sources={orders}
                    onTap={setTapped}
                  />
                </Section>
              ))
            )
          }
        </Loaded>
        {mayGive && available.length > 0 && (
          <Section title={t('medication.asNeeded.available')}>
            <AsNeededOrders
              resident={resident}
              sources={available}
              onTap={setTapped}
            />
          </Section>
        )}
      </ScrollBody>
      <Footer>
        <Button
          variant="secondary"
          glyph={ClipboardList}
          label={t('medication.schedule')}
          onPress={() =>
            navigation.navigate('MedicationSchedule', { id: resident.id })
          }
        />
      </Footer>
      {tapped && (
        <DoseSheet
          tapped={tapped}
          resident={resident}
          sources={orders}
          onClose={() => setTapped(undefined)}
        />
      )}
    </>
  );
}

/** One day of a MAR, which is where an alert about a dose leads. */
export function MarDayScreen({ route }: RouteProps<'MarDay'>): ReactElement {
  const { t } = useTranslation();
  const { id, date = '' } = route.params;
  return (
    <ForResident title={t('medication.mar')} residentId={id}>
      {resident => (
        <Screen title={t('medication.mar')} subtitle={resident.name}>
          <MarTab
            key={date}
            resident={resident}
            firstDay={isDay(date) ? date : undefined}
          />
        </Screen>
      )}
    </ForResident>
  );
}
