import type { enquiries as english } from '../en/enquiries.ts';

export const enquiries: typeof english = {
  notPhone: '请输入电话号码，例如 012-345 6789。',
  hasResident: '此咨询已建立住户档案，所以须保持“已入住”。',
};
