export const attendance = {
  alreadyIn: 'You are already clocked in. Clock out first.',
  inElsewhere: 'You are clocked in at {{centre}}. Clock out there first.',
  notIn: 'You are not clocked in.',
  outBeforeIn: 'The clock-out cannot be before the clock-in.',
  tooLong: 'One record covers {{hours}} hours at most.',
  overlap:
    'This overlaps another attendance record, here or at another centre.',
  anotherOpen:
    'This person has another open record, here or at another centre.',
  columns: {
    staffNo: 'Staff no.',
    name: 'Name',
    rosteredShifts: 'Shifts rostered',
    rosteredHours: 'Hours rostered',
    workedDays: 'Days worked',
    workedHours: 'Hours worked',
    holidayHours: 'Of which on holidays',
    lateCount: 'Times late',
    lateMinutes: 'Minutes late',
    missedShifts: 'Shifts missed',
    toFix: 'Records to fix',
    leave: '{{type}} (days)',
    pendingLeave: 'Leave still pending (days)',
    claims: 'Approved claims (RM)',
  },
};
