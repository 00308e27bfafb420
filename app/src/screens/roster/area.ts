import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { RosterScreen } from './RosterScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    Roster: { tab?: 'mine' | 'team'; week?: string } | undefined;
  }
}

const open = (): void => rootNavigation.navigate('Roster');

export const roster: Area = {
  routes: {
    Roster: { component: RosterScreen, path: 'roster', access: 'roster.read' },
  },
  menu: [
    {
      group: 'work',
      label: 'roster.title',
      glyph: CalendarDays,
      permission: 'roster.read',
      open,
    },
  ],
  quickActions: [
    {
      label: 'roster.plan',
      glyph: CalendarDays,
      permission: 'roster.write',
      open,
    },
  ],
};
