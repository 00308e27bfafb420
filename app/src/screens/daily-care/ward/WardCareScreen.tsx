import { isInHouse } from '@santun/domain/daily-care';
import { inWalkingOrder, placesOf } from '@santun/domain/residents';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResidentsQuery } from '../../../api/residents.ts';
import {
  optionsOf,
  Screen,
  SelectPill,
  TabStrip,
} from '../../../components/index.ts';
import type { RouteProps } from '../../../navigation/routes.ts';
import { wardOptions } from '../../residents/wardOptions.ts';
import { useDailyCare } from '../useDailyCare.ts';
import { MealList } from './MealList.tsx';
import { TurnList } from './TurnList.tsx';
import type { WardListProps } from './wardList.ts';
import { WatchList } from './WatchList.tsx';

const TAB_NAMES = ['meals', 'turns', 'watch'] as const;
export type WardTab = (typeof TAB_NAMES)[number];

const LISTS: Record<WardTab, ComponentType<WardListProps>> = {
  meals: MealList,
  turns: TurnList,
  watch: WatchList,
};

export function WardCareScreen({
  route: { params },
  navigation,
}: RouteProps<'WardCare'>): ReactElement {
  const { t } = useTranslation();
  const people = useResidentsQuery();
  const { reading, careOf } = useDailyCare();
  const present = useMemo(
    () => inWalkingOrder(people.currentData?.filter(isInHouse) ?? []),
    [people.currentData],
  );
  const wards = placesOf(present, 'ward');
  const ward = wards.find(name => name === params?.ward) ?? '';
  const tab = TAB_NAMES.find(name => name === params?.tab) ?? 'meals';
  const List = LISTS[tab];
  return (
    <Screen
      title={t('dailyCare.title')}
      actions={
        wards.length > 1 && (
          <SelectPill
            label={t('residents.ward')}
            options={wardOptions(wards)}
            value={ward}
            onChange={name => navigation.setParams({ ward: name })}
          />
        )
      }
      toolbar={
        <TabStrip
          options={optionsOf(TAB_NAMES, name => t(`dailyCare.ward.${name}`))}
          value={tab}
          onChange={name => navigation.setParams({ tab: name })}
        />
      }
    >
      <List
        reading={people.currentData ? reading : people}
        cared={
          reading.currentData
            ? present.filter(one => !ward || one.ward === ward).map(careOf)
            : []
        }
      />
    </Screen>
  );
}
