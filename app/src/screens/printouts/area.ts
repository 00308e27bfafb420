import type { PrintoutKind } from '@santun/domain/printouts';
import Printer from 'lucide-react-native/icons/printer';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { PrintoutScreen } from './PrintoutScreen.tsx';
import { PrintoutsScreen } from './PrintoutsScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    Printouts: undefined;
    /** The fields of a `PrintoutRequest`. */
    Printout: {
      kind: PrintoutKind;
      resident_id?: string;
      incident_id?: string;
      ward?: string;
      date?: string;
      with_former?: string;
    };
  }
}

export const printouts: Area = {
  routes: {
    Printouts: {
      component: PrintoutsScreen,
      path: 'printouts',
      access: 'printouts.make',
    },
    Printout: {
      component: PrintoutScreen,
      path: 'printouts/:kind',
      access: 'printouts.make',
    },
  },
  menu: [
    {
      group: 'care',
      label: 'printouts.title',
      glyph: Printer,
      permission: 'printouts.make',
      open: () => rootNavigation.navigate('Printouts'),
    },
  ],
};
