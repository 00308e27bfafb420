import type { alerts as english } from '../en/alerts.ts';

export const alerts: typeof english = {
  kinds: {
    vitals_flagged: '生命体征异常',
    dose_missed: '药物漏服',
    dose_conflict: '给药需要核对',
    allergy_conflict: '过敏警告',
    incident_reported: '事故通报',
    drug_discrepancy: '管制药物数量不符',
    medication_review: '用药待复核',
    write_held: '记录待复核',
    request_submitted: '申请待审批',
    request_decided: '申请已处理',
    low_stock: '库存不足',
    roster_published: '排班已更新',
    payslip_ready: '薪资单已发出',
  },
  pushBody: '{{centre}}。请打开 Santun 查看详情。',
  escalated_one: '紧急：{{count}} 条临床警报无人回应',
  escalated_other: '紧急：{{count}} 条临床警报无人回应',
  escalationMail:
    '{{centre}}在 {{minutes}} 分钟内没有人确认以下警报：{{kinds}}。\n\n请立即打开 Santun，或致电该中心。',
  cannotMute: '值班护士不能关闭临床警报。',
  notClinical: '只有临床警报需要确认。',
};
