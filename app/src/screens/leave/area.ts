import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { KIND_GLYPHS } from '../requests/kinds.ts';
import {
  ApplyForLeaveScreen,
  RecordAbsenceScreen,
} from './LeaveFormScreens.tsx';
import { LeaveRulesScreen } from './LeaveRulesScreen.tsx';
import { LeaveScreen } from './LeaveScreen.tsx';
import { PolicyFormScreen } from './PolicyFormScreen.tsx';
import { StaffLeaveScreen } from './StaffLeaveScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    Leave: undefined;
    ApplyForLeave: undefined;
    LeaveRules: undefined;
    EditLeaveRules: undefined;
    StaffLeave: undefined;
    PersonLeave: { userId: string };
    RecordAbsence: { userId?: string } | undefined;
  }
}

export const leave: Area = {
  routes: {
    Leave: { component: LeaveScreen, path: 'leave', access: 'own.work' },
    ApplyForLeave: {
      component: ApplyForLeaveScreen,
      path: 'leave/new',
      access: 'own.work',
    },
    LeaveRules: {
      component: LeaveRulesScreen,
      path: 'leave/rules',
      access: 'own.work',
    },
    EditLeaveRules: {
      component: PolicyFormScreen,
      path: 'leave/rules/edit',
      access: 'leave.manage',
    },
    StaffLeave: {
      component: StaffLeaveScreen,
      path: 'leave/staff',
      access: 'leave.manage',
    },
    PersonLeave: {
      component: LeaveScreen,
      path: 'leave/staff/:userId',
      access: 'leave.manage',
    },
    RecordAbsence: {
      component: RecordAbsenceScreen,
      path: 'leave/absence',
      access: 'leave.manage',
    },
  },
  menu: [
    {
      group: 'work',
      label: 'leave.title',
      glyph: KIND_GLYPHS.leave,
      permission: 'own.work',
      open: () => rootNavigation.navigate('Leave'),
    },
    {
      group: 'centre',
      label: 'leave.staffLeave',
      glyph: CalendarCheck,
      permission: 'leave.manage',
      open: () => rootNavigation.navigate('StaffLeave'),
    },
    {
      group: 'centre',
      label: 'leave.rules',
      glyph: CalendarCog,
      permission: 'leave.manage',
      open: () => rootNavigation.navigate('LeaveRules'),
    },
  ],
  quickActions: [
    {
      label: 'leave.apply',
      glyph: KIND_GLYPHS.leave,
      permission: 'own.work',
      open: () => rootNavigation.navigate('ApplyForLeave'),
    },
  ],
};
