import type { attendance as english } from '../en/attendance.ts';

export const attendance: typeof english = {
  alreadyIn: '您已上班打卡，请先下班打卡。',
  inElsewhere: '您已在{{centre}}上班打卡，请先在那里下班打卡。',
  notIn: '您还没有上班打卡。',
  outBeforeIn: '下班时间不能早于上班时间。',
  tooLong: '一条记录最多 {{hours}} 小时。',
  overlap: '与此中心或其他中心的另一条考勤记录重叠。',
  anotherOpen: '该员工在此中心或其他中心还有一条未结束的记录。',
  columns: {
    staffNo: '员工编号',
    name: '姓名',
    rosteredShifts: '排班班次',
    rosteredHours: '排班工时',
    workedDays: '出勤天数',
    workedHours: '实际工时',
    holidayHours: '其中公共假期工时',
    lateCount: '迟到次数',
    lateMinutes: '迟到分钟',
    missedShifts: '缺勤班次',
    toFix: '待更正记录',
    leave: '{{type}}（天）',
    pendingLeave: '待审批的请假（天）',
    claims: '已批准报销（RM）',
  },
};
