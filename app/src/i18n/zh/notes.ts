import type { notes as english } from '../en/notes.ts';

export const notes: typeof english = {
  add: '添加记录',
  amend: '更正记录',
  saved: '记录已保存',
  forHandover: '列入交班',
  forHandoverHint: '下一班会看到这则记录。',
  type: '类别',
  body: '内容',
  types: { clinical: '临床', doctor: '医生', discharge: '出院' },
  prompts: {
    clinical: '看到什么、做了什么、通知了谁',
    doctor: '医生姓名、检查结果和医嘱',
    discharge: '从哪里来或去哪里、身体状况、药物和复诊安排',
  },
  none: {
    all: '还没有记录',
    clinical: '没有临床记录',
    doctor: '没有医生记录',
    discharge: '没有出院记录',
  },
  noneHint: {
    clinical: '护理员和护士在这里记下观察和处理的情况。',
    doctor: '医生到诊或来电后，由护士添加。',
    discharge: '住户离开或从医院回来时，由护士添加。',
  },
  writes: {
    record: '{{name}} 的记录',
    amend: '更正 {{name}} 的记录',
    strike: '划掉 {{name}} 的记录',
  },
};
