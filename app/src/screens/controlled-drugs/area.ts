import ListChecks from 'lucide-react-native/icons/list-checks';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useOpenRegistersQuery } from '../../api/controlled-drugs.ts';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { CountScreen } from './CountScreen.tsx';
import { CupboardScreen } from './CupboardScreen.tsx';
import { RegisterScreen } from './RegisterScreen.tsx';
import { WitnessScreen } from './WitnessScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    ControlledDrugs: { open?: string } | undefined;
    DrugRegister: { id: string };
    DrugCount: undefined;
    DrugWitness: undefined;
  }
}

/** Holds the open registers on the phone, so that counting and witnessing work offline. */
function KeepRegisters(): null {
  useOpenRegistersQuery();
  return null;
}

export const controlledDrugs: Area = {
  routes: {
    ControlledDrugs: {
      component: CupboardScreen,
      path: 'controlled-drugs',
      access: 'residents.read',
    },
    DrugCount: {
      component: CountScreen,
      path: 'controlled-drugs/count',
      access: 'care.record',
    },
    DrugWitness: {
      component: WitnessScreen,
      path: 'controlled-drugs/witness',
      access: 'drugs.witness',
    },
    DrugRegister: {
      component: RegisterScreen,
      path: 'controlled-drugs/:id',
      access: 'residents.read',
    },
  },
  menu: [
    {
      group: 'care',
      label: 'controlledDrugs.title',
      glyph: LockKeyhole,
      permission: 'residents.read',
      open: () => rootNavigation.navigate('ControlledDrugs'),
    },
  ],
  quickActions: [
    {
      label: 'controlledDrugs.count.title',
      glyph: ListChecks,
      permission: 'care.record',
      open: () => rootNavigation.navigate('DrugCount'),
    },
  ],
  Background: KeepRegisters,
};
