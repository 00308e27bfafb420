import type { medication as english } from '../en/medication.ts';

export const medication: typeof english = {
  repeatedTime: '每个时间只能列一次。',
  timeHasPassed: '这个时间已过。请输入现在或之后的时间。',
  allergyWarning:
    '{{drug}} 与已记录的过敏相符：{{allergens}}。如仍要用药，请注明原因。',
  confirmRhythm: '此药通常每周只服一次。请更改频率，或在表格末尾确认。',
  orderStopped: '这项医嘱已停止。',
  residentInactive: '请先让这位住户重新入住，再添加医嘱。',
  notAsNeeded: '这不是必要时给药的医嘱。',
  reasonNeeded: '请注明原因。',
  amendmentReasonNeeded: '请注明更改记录的原因。',
  lateReasonNeeded: '延迟超过 60 分钟，请注明原因。',
  earlyReasonNeeded: '提早超过 60 分钟，请注明原因。',
  warningReasonNeeded: '请注明有警告仍给药的原因。',
  givenBeforeOrder: '这个时间远早于开医嘱的时间。',
  nothingToStrike: '这次给药还没有任何记录。',
  onlyNurseAmends: '只有护士可以更改这条记录；记录人只能在 2 小时内更改。',
  alreadyRecorded: {
    given:
      '{{name}} 已在 {{time}} 把这次给药记为“已给药”。以对方的记录为准，您的记录会一并保留。',
    refused:
      '{{name}} 已在 {{time}} 把这次给药记为“拒服”。以对方的记录为准，您的记录会一并保留。',
    held: '{{name}} 已在 {{time}} 把这次给药记为“暂停”。以对方的记录为准，您的记录会一并保留。',
    missed:
      '{{name}} 已在 {{time}} 把这次给药记为“漏服”。以对方的记录为准，您的记录会一并保留。',
    entered_in_error:
      '{{name}} 已在 {{time}} 把这次给药标为“误录”。以此为准，您的记录会一并保留。',
  },
  concerns: {
    double_dose: '可能重复给药',
    disputed: '记录不一致',
    allergy: '与过敏史相符仍给药',
    order_stopped: '医嘱已停止',
    order_changed: '医嘱已更改',
    resident_absent: '住户登记为不在中心',
    too_close: '与另一次给药太接近',
    too_soon: '未满最短间隔',
    over_maximum: '超过 24 小时上限',
    late_amendment: '更改在 2 小时后才送达',
  },
  alerts: {
    record: '请核对 {{name}} 为 {{resident}} 记录的 {{drug}}。',
    allergy: '{{resident}} 正在使用的药物与其过敏史相符。',
    allergyMatch: '{{drug}}：{{allergens}}',
    missed_one: '{{ward}}：{{count}} 次给药没有记录（{{at}}）。',
    missed_other: '{{ward}}：{{count}} 次给药没有记录（{{at}}）。',
    homecare: '居家护理',
  },
};
