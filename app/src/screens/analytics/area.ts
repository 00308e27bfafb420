import ChartColumn from 'lucide-react-native/icons/chart-column';
import {
  rootNavigation,
  type Area,
  type Shortcut,
} from '../../navigation/routes.ts';
import { AnalyticsScreen } from './AnalyticsScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    Analytics: undefined;
  }
}

const shortcut: Shortcut = {
  label: 'analytics.title',
  glyph: ChartColumn,
  permission: 'analytics.read',
  open: () => rootNavigation.navigate('Analytics'),
};

export const analytics: Area = {
  routes: {
    Analytics: {
      component: AnalyticsScreen,
      path: 'analytics',
      access: 'analytics.read',
    },
  },
  menu: [{ ...shortcut, group: 'centre' }],
  quickActions: [shortcut],
};
