import type { Area } from '../../navigation/routes.ts';
import { AlertListener } from './AlertListener.ts';
import { AlertsScreen } from './AlertsScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    Alerts: undefined;
  }
}

export const alerts: Area = {
  routes: {
    Alerts: { component: AlertsScreen, path: 'alerts', access: 'own.work' },
  },
  Background: AlertListener,
};
