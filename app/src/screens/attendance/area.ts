import Clock from 'lucide-react-native/icons/clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useClockStatusQuery } from '../../api/attendance.ts';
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

/** Lets the Attendance screen clock in offline, even if it was never opened. */
function KeepClockStatus(): null {
  useClockStatusQuery();
  return null;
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
  Background: KeepClockStatus,
};
