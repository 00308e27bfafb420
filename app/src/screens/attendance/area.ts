import Clock from 'lucide-react-native/icons/clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { TimesheetScreen } from '../timesheets/TimesheetScreen.tsx';
import { AttendanceScreen } from './AttendanceScreen.tsx';
import { StaffAttendanceScreen } from './StaffAttendanceScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    Attendance: { tab?: 'mine' | 'team' } | undefined;
    StaffAttendance: { userId: string; month?: string };
    Timesheet: undefined;
  }
}

export const attendance: Area = {
  routes: {
    Attendance: {
      component: AttendanceScreen,
      path: 'attendance',
      access: 'own.work',
    },
    StaffAttendance: {
      component: StaffAttendanceScreen,
      path: 'attendance/:userId',
      access: 'attendance.manage',
    },
    Timesheet: {
      component: TimesheetScreen,
      path: 'timesheet',
      access: 'attendance.manage',
    },
  },
  menu: [
    {
      group: 'work',
      label: 'attendance.title',
      glyph: Clock,
      permission: 'own.work',
      open: () => rootNavigation.navigate('Attendance'),
    },
    {
      group: 'centre',
      label: 'attendance.timesheet.title',
      glyph: FileSpreadsheet,
      permission: 'attendance.manage',
      open: () => rootNavigation.navigate('Timesheet'),
    },
  ],
};
