import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import Tablets from 'lucide-react-native/icons/tablets';
import { HELD_POLLING } from '../../api/heldQuery.ts';
import {
  useHeldChartQuery,
  useLatestGlucoseQuery,
} from '../../api/medication.ts';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { AsNeededScreen } from './AsNeededScreen.tsx';
import { MarDayScreen } from './MarTab.tsx';
import { AddOrderScreen, EditOrderScreen } from './orders/OrderFormScreen.tsx';
import { ScheduleScreen } from './orders/ScheduleScreen.tsx';
import { LinkedRoundScreen } from './round/RoundScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    MedicationRound: { id: string };
    MarDay: { id: string; date?: string };
    MedicationSchedule: { id: string };
    AddOrder: { resident?: string } | undefined;
    EditOrder: { id: string; order: string };
    AsNeededDose: undefined;
  }
}

// A colleague's dose that a failed read leaves unseen can be given twice.
const RETRYING = { pollingInterval: 30_000 };

/** Holds what every round needs on the phone, whether or not its screen was ever opened. */
function KeepChart(): null {
  const { error } = useHeldChartQuery();
  useHeldChartQuery(undefined, error ? RETRYING : HELD_POLLING);
  useLatestGlucoseQuery(undefined, HELD_POLLING);
  return null;
}

export const medication: Area = {
  routes: {
    MedicationRound: {
      component: LinkedRoundScreen,
      path: 'rounds/:id',
      access: 'residents.read',
    },
    MarDay: {
      component: MarDayScreen,
      path: 'residents/:id/mar',
      access: 'residents.read',
    },
    MedicationSchedule: {
      component: ScheduleScreen,
      path: 'residents/:id/medications',
      access: 'residents.read',
    },
    AddOrder: {
      component: AddOrderScreen,
      path: 'medications/new',
      access: 'orders.write',
    },
    EditOrder: {
      component: EditOrderScreen,
      path: 'residents/:id/medications/:order',
      access: 'orders.write',
    },
    AsNeededDose: {
      component: AsNeededScreen,
      path: 'as-needed',
      access: 'care.record',
    },
  },
  quickActions: [
    {
      label: 'medication.asNeeded.give',
      glyph: Tablets,
      permission: 'care.record',
      open: () => rootNavigation.navigate('AsNeededDose'),
    },
    {
      label: 'medication.order.add',
      glyph: ClipboardPlus,
      permission: 'orders.write',
      open: () => rootNavigation.navigate('AddOrder'),
    },
  ],
  Background: KeepChart,
};
