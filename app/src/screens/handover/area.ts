import type { HandoverKey } from '@santun/domain/handover';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import {
  rootNavigation,
  type Area,
  type Shortcut,
} from '../../navigation/routes.ts';
import { HandoverScreen } from './HandoverScreen.tsx';
import { KeepHandovers } from './useHandovers.ts';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    Handover: Partial<HandoverKey> | undefined;
  }
}

const shortcut: Omit<Shortcut, 'permission'> = {
  label: 'handover.title',
  glyph: ArrowRightLeft,
  open: () => rootNavigation.navigate('Handover'),
};

export const handover: Area = {
  routes: {
    Handover: {
      component: HandoverScreen,
      path: 'handover',
      access: 'residents.read',
    },
  },
  menu: [{ ...shortcut, group: 'care', permission: 'residents.read' }],
  quickActions: [{ ...shortcut, permission: 'handover.give' }],
  Background: KeepHandovers,
};
