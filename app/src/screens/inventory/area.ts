import Package from 'lucide-react-native/icons/package';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { InventoryScreen } from './InventoryScreen.tsx';
import { AddProductScreen, EditProductScreen } from './ProductFormScreen.tsx';
import { ProductScreen } from './ProductScreen.tsx';
import { RecordStockScreen } from './RecordStockScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    /** `id` is the product open beside the list, on a wide screen. */
    Inventory: { show?: 'low'; id?: string } | undefined;
    AddProduct: undefined;
    RecordStock: undefined;
    Product: { id: string };
    EditProduct: { id: string };
  }
}

export const inventory: Area = {
  routes: {
    Inventory: {
      component: InventoryScreen,
      path: 'inventory',
      access: 'stock.read',
    },
    AddProduct: {
      component: AddProductScreen,
      path: 'inventory/new',
      access: 'stock.write',
    },
    RecordStock: {
      component: RecordStockScreen,
      path: 'inventory/record',
      access: 'stock.write',
    },
    Product: {
      component: ProductScreen,
      path: 'inventory/:id',
      access: 'stock.read',
    },
    EditProduct: {
      component: EditProductScreen,
      path: 'inventory/:id/edit',
      access: 'stock.write',
    },
  },
  menu: [
    {
      group: 'centre',
      label: 'inventory.title',
      glyph: Package,
      permission: 'stock.read',
      open: () => rootNavigation.navigate('Inventory'),
    },
  ],
  quickActions: [
    {
      label: 'inventory.record',
      glyph: PackagePlus,
      permission: 'stock.write',
      open: () => rootNavigation.navigate('RecordStock'),
    },
  ],
};
