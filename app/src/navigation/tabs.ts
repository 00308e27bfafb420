import { can, type Permission, type Role } from '@santun/domain/access';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pill from 'lucide-react-native/icons/pill';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType } from 'react';
import type { Glyph } from '../components/index.ts';
import { HomeScreen } from '../screens/home/HomeScreen.tsx';
import { MoreScreen } from '../screens/home/MoreScreen.tsx';
import { RoundScreen } from '../screens/medication/round/RoundScreen.tsx';
import { ApprovalsScreen } from '../screens/requests/ApprovalsScreen.tsx';
import { ResidentsScreen } from '../screens/residents/ResidentsScreen.tsx';
import type { TabParams } from './routes.ts';

export interface Tab {
  name: keyof TabParams;
  path: string;
  glyph: Glyph;
  permission: Permission;
  component: ComponentType;
  /** Drawn in spare time after a start, so that its first opening is as quick as any. */
  isDrawnAhead?: true;
}

const TABS: Tab[] = [
  {
    name: 'Home',
    path: '',
    glyph: House,
    permission: 'own.work',
    component: HomeScreen,
  },
  {
    name: 'Residents',
    path: 'residents',
    glyph: Users,
    permission: 'residents.read',
    component: ResidentsScreen,
    isDrawnAhead: true,
  },
  {
    name: 'Round',
    path: 'round',
    glyph: Pill,
    permission: 'care.record',
    component: RoundScreen,
    isDrawnAhead: true,
  },
  {
    name: 'Approvals',
    path: 'approvals',
    glyph: ClipboardCheck,
    permission: 'requests.decide',
    component: ApprovalsScreen,
  },
  {
    name: 'More',
    path: 'more',
    glyph: LayoutGrid,
    permission: 'own.work',
    component: MoreScreen,
  },
];

export function tabsFor(role: Role): Tab[] {
  return TABS.filter(({ permission }) => can(role, permission));
}
