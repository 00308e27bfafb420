import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import {
  ImportProductsScreen,
  ImportResidentsScreen,
} from './ImportScreen.tsx';
import { SpreadsheetsScreen } from './SpreadsheetsScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    Spreadsheets: undefined;
    ImportResidents: undefined;
    ImportProducts: undefined;
  }
}

export const imports: Area = {
  routes: {
    Spreadsheets: {
      component: SpreadsheetsScreen,
      path: 'import',
      access: 'residents.write',
    },
    ImportResidents: {
      component: ImportResidentsScreen,
      path: 'import/residents',
      access: 'residents.write',
    },
    ImportProducts: {
      component: ImportProductsScreen,
      path: 'import/products',
      access: 'stock.write',
    },
  },
  menu: [
    {
      group: 'centre',
      label: 'imports.title',
      glyph: ArrowDownUp,
      permission: 'residents.write',
      open: () => rootNavigation.navigate('Spreadsheets'),
    },
  ],
};
