import type { CareKind } from '@santun/domain/daily-care';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Utensils from 'lucide-react-native/icons/utensils';
import { useHeldCareQuery } from '../../api/daily-care.ts';
import { HELD_POLLING } from '../../api/heldQuery.ts';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { useCan } from '../../redux/hooks.ts';
import { AmendCareScreen, RecordCareScreen } from './EntryFormScreens.tsx';
import { WardCareScreen, type WardTab } from './ward/WardCareScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    WardCare: { tab?: WardTab; ward?: string } | undefined;
    RecordCare: { id: string; kind?: CareKind; fix?: string };
    /** `day` is that of the list which holds the entry. */
    AmendCare: { id: string; recordId: string; day?: string; fix?: string };
  }
}

/** Holds every resident's daily care on a carer's phone, whether or not its screen was ever opened. */
function KeepDailyCare(): null {
  useHeldCareQuery(undefined, {
    ...HELD_POLLING,
    skip: !useCan('care.record'),
  });
  return null;
}

export const dailyCare: Area = {
  routes: {
    WardCare: {
      component: WardCareScreen,
      path: 'daily-care',
      access: 'residents.read',
    },
    RecordCare: {
      component: RecordCareScreen,
      path: 'residents/:id/daily-care/new',
      access: 'care.record',
    },
    AmendCare: {
      component: AmendCareScreen,
      path: 'residents/:id/daily-care/:recordId/amend',
      access: 'care.record',
    },
  },
  quickActions: [
    {
      label: 'dailyCare.ward.recordMeals',
      glyph: Utensils,
      permission: 'care.record',
      open: () => rootNavigation.navigate('WardCare'),
    },
  ],
  menu: [
    {
      group: 'care',
      label: 'dailyCare.title',
      glyph: HandHeart,
      permission: 'residents.read',
      open: () => rootNavigation.navigate('WardCare'),
    },
  ],
  Background: KeepDailyCare,
};
