import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { AmendVitalsScreen } from './AmendVitalsScreen.tsx';
import { RecordVitalsScreen } from './RecordVitalsScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    RecordVitals: { resident?: string; fix?: string } | undefined;
    AmendVitals: { id: string; recordId: string; fix?: string };
  }
}

export const vitals: Area = {
  routes: {
    RecordVitals: {
      component: RecordVitalsScreen,
      path: 'vitals/new',
      access: 'care.record',
    },
    AmendVitals: {
      component: AmendVitalsScreen,
      path: 'residents/:id/vitals/:recordId/amend',
      access: 'care.record',
    },
  },
  quickActions: [
    {
      label: 'vitals.recordVitals',
      glyph: HeartPulse,
      permission: 'care.record',
      open: () => rootNavigation.navigate('RecordVitals'),
    },
  ],
};
