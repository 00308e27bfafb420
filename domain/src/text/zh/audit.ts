import type { audit as english } from '../en/audit.ts';

export const audit: typeof english = {
  actions: {
    resident: {
      create: '{{who}} 登记了住户 {{resident}}',
      edit: '{{who}} 修改了 {{resident}} 的资料',
      away: '{{who}} 把 {{resident}} 标为外出',
      return: '{{who}} 把 {{resident}} 标为已返回',
      correct_absence: '{{who}} 更正了 {{resident}} 的外出或离院记录',
      review: '{{who}} 确认了 {{resident}} 的用药复核',
    },
    medication: {
      create: '{{who}} 为 {{resident}} 添加了 {{item}} 的医嘱',
      edit: '{{who}} 修改了 {{resident}} 的 {{item}} 医嘱',
      stop: '{{who}} 停用了 {{resident}} 的 {{item}}',
      override: '{{who}} 在过敏警告下确认了 {{resident}} 继续使用 {{item}}',
    },
    dose: {
      record: '{{who}} 记录了 {{resident}} 的一次 {{item}} 给药',
      followUp: '{{who}} 记录了 {{resident}} 使用 {{item}} 的效果',
    },
    drugEntry: {
      create: '{{who}} 在 {{resident}} 的 {{item}} 登记簿作了记录',
      witness: '{{who}} 见证了 {{resident}} 的 {{item}} 登记簿的一条记录',
      dispute: '{{who}} 对 {{resident}} 的 {{item}} 登记簿的一条记录提出异议',
      strike: '{{who}} 划掉了 {{resident}} 的 {{item}} 登记簿的一条记录',
      explain: '{{who}} 说明了 {{resident}} 的 {{item}} 登记簿的差异',
    },
    vitals: {
      record: '{{who}} 记录了 {{resident}} 的生命体征',
      amend: '{{who}} 更正了 {{resident}} 的生命体征',
      strike: '{{who}} 划掉了 {{resident}} 的生命体征记录',
    },
    notes: {
      record: '{{who}} 为 {{resident}} 写了一条记录',
      amend: '{{who}} 更正了 {{resident}} 的一条记录',
      strike: '{{who}} 划掉了 {{resident}} 的一条记录',
    },
    dailyCare: {
      record: '{{who}} 记录了 {{resident}} 的日常护理',
      amend: '{{who}} 更正了 {{resident}} 的日常护理记录',
      strike: '{{who}} 划掉了 {{resident}} 的日常护理记录',
    },
    careTargets: {
      edit: '{{who}} 修改了 {{resident}} 的翻身与饮水目标',
    },
    carePlan: {
      create: '{{who}} 为 {{resident}} 添加了目标“{{item}}”',
      edit: '{{who}} 修改了 {{resident}} 的目标“{{item}}”',
    },
    careTask: {
      tick: '{{who}} 更新了 {{resident}} 的任务“{{item}}”',
    },
    handover: {
      give: '{{who}} 完成了 {{item}} 的交班',
      acknowledge: '{{who}} 确认了 {{item}} 的交班',
    },
    heldWrite: {
      decide: '{{who}} 审核了 {{person}} 留下的记录：{{item}}',
    },
    incidents: {
      record: '{{who}} 报告了涉及 {{resident}} 的事故',
      amend: '{{who}} 更正了涉及 {{resident}} 的事故',
      strike: '{{who}} 划掉了涉及 {{resident}} 的事故',
      followUp: '{{who}} 跟进了涉及 {{resident}} 的事故',
      signOff: '{{who}} 签结了涉及 {{resident}} 的事故',
      addPhoto: '{{who}} 为涉及 {{resident}} 的事故添加了照片',
    },
    alert: {
      acknowledge: '{{who}} 确认了关于 {{item}} 的警报',
    },
    printout: {
      transfer_sheet: '{{who}} 打印了 {{resident}} 的送院资料单',
      mar_chart: '{{who}} 打印了 {{item}} 的每月给药记录',
      rounds: '{{who}} 打印了 {{item}} 的派药单',
      register: '{{who}} 打印了住户名册',
      whole_record: '{{who}} 打印了 {{resident}} 的完整档案',
      incident: '{{who}} 打印了涉及 {{resident}} 的事故报告',
    },
    residents: {
      import: '{{who}} 导入了住户名单',
      export: '{{who}} 导出了住户名单',
    },
    products: {
      import: '{{who}} 导入了物品清单',
      export: '{{who}} 导出了物品清单',
    },
    timesheet: {
      export: '{{who}} 导出了工时表',
    },
    staff: {
      add: '{{who}} 添加了员工 {{person}}',
      edit: '{{who}} 修改了员工 {{person}} 的资料',
      temporary_password: '{{who}} 给了 {{person}} 一个临时密码',
    },
    invitation: {
      send: '{{who}} 向 {{item}} 发出了邀请',
      resend: '{{who}} 向 {{item}} 重发了邀请',
      withdraw: '{{who}} 撤回了给 {{item}} 的邀请',
      accept: '{{who}} 接受邀请并加入了中心',
    },
    payslip: {
      upload: '{{who}} 上传了一份薪资单',
      assign: '{{who}} 指定了一份薪资单的所属员工',
      publish: '{{who}} 发布了薪资单',
      withdraw: '{{who}} 撤回了一份薪资单',
    },
    attendance: {
      clock_in: '{{who}} 打卡上班',
      clock_out: '{{who}} 打卡下班',
      add: '{{who}} 为 {{person}} 添加了考勤记录',
      correct: '{{who}} 更正了 {{person}} 的考勤记录',
    },
    shift: {
      place: '{{who}} 为 {{person}} 安排了班次',
      edit: '{{who}} 修改了 {{person}} 的班次',
      remove: '{{who}} 移除了 {{person}} 的班次',
    },
    roster: {
      copy: '{{who}} 复制了上一周的排班',
      publish: '{{who}} 发布了排班',
      discard: '{{who}} 放弃了排班草稿',
    },
    presets: {
      edit: '{{who}} 修改了班次时间',
    },
    request: {
      submit: '{{who}} 提交了一项申请',
      decide: '{{who}} 审批了 {{person}} 的申请',
      cancel: '{{who}} 取消了一项申请',
      withdraw: '{{who}} 撤销了 {{person}} 的申请',
    },
    absence: {
      record: '{{who}} 记录了 {{person}} 的缺勤',
    },
    leaveBalance: {
      adjust: '{{who}} 调整了 {{person}} 的假期天数',
    },
    leavePolicy: {
      edit: '{{who}} 修改了请假规定',
    },
    holidays: {
      edit: '{{who}} 修改了公共假期',
    },
    product: {
      create: '{{who}} 添加了物品 {{item}}',
      edit: '{{who}} 修改了物品 {{item}}',
    },
    stock: {
      move: '{{who}} 登记了 {{item}} 的库存出入',
      count: '{{who}} 盘点了 {{item}}',
    },
    enquiry: {
      create: '{{who}} 登记了 {{item}} 的咨询',
      edit: '{{who}} 更新了 {{item}} 的咨询',
    },
    channel: {
      create: '{{who}} 建立了频道 {{item}}',
      rename: '{{who}} 重命名了一个频道',
    },
    centre: {
      create: '{{who}} 设立了 {{item}}',
      edit: '{{who}} 修改了 {{item}} 的资料',
    },
  },
};
