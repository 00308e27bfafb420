import FileUp from 'lucide-react-native/icons/file-up';
import Wallet from 'lucide-react-native/icons/wallet';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { PayslipScreen } from './PayslipScreen.tsx';
import { PayslipsScreen } from './PayslipsScreen.tsx';
import { StaffPayslipsScreen } from './StaffPayslipsScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    Payslips: undefined;
    Payslip: { id: string };
    StaffPayslips: { month?: string } | undefined;
  }
}

export const payslips: Area = {
  routes: {
    Payslips: {
      component: PayslipsScreen,
      path: 'payslips',
      access: 'own.work',
    },
    Payslip: {
      component: PayslipScreen,
      path: 'payslips/:id',
      access: 'own.work',
    },
    StaffPayslips: {
      component: StaffPayslipsScreen,
      path: 'staff-payslips',
      access: 'payslips.manage',
    },
  },
  menu: [
    {
      group: 'work',
      label: 'payslips.title',
      glyph: Wallet,
      permission: 'own.work',
      open: () => rootNavigation.navigate('Payslips'),
    },
    {
      group: 'centre',
      label: 'payslips.staffTitle',
      glyph: FileUp,
      permission: 'payslips.manage',
      open: () => rootNavigation.navigate('StaffPayslips'),
    },
  ],
};
