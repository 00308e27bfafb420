import type { residents as english } from '../en/residents.ts';

export const residents: typeof english = {
  notIdentityNumber: '请输入由字母和数字组成的身份证或护照号码。',
  duplicateIc: '{{name}} 已用这个号码登记。',
  alreadyAdmitted: '{{name}} 已通过此咨询入住。',
  photoTooLarge: '照片不能超过 {{max}} KB。',
  alreadyAway: '{{name}} 已登记外出。',
  notAway: '{{name}} 没有登记外出。',
  isInactive: '{{name}} 已离院，请先办理重新入住。',
  beforeAdmission: '不能早于入住日期。',
  beforeLastReturn: '不能早于上次返回的时间。',
  beforeDeparture: '不能早于外出时间。',
  absencesOverlap: '这段时间与另一次外出重叠。',
  reviewAfter: {
    hospital: '{{name}} 已从医院回来。',
    home_leave: '{{name}} 已从家里回来。',
    readmission: '{{name}} 已重新入住。',
  },
};
