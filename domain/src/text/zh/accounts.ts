import type { accounts as english } from '../en/accounts.ts';

export const accounts: typeof english = {
  wrongCredentials: '电邮或密码不正确。',
  wrongPassword: '这不是您当前的密码。',
  samePassword: '新密码不能与当前密码相同。',
  setupLinkInvalid: '此设置链接已过期或已使用。请重新启动服务器以获取新链接。',
  passwordsDiffer: '两次输入的密码不一致。',
  obviousPin: '这个 PIN 码太容易猜。请避免连续、重复或有规律的数字。',
  pinsDiffer: '两次输入的 PIN 码不一致。',
  notResetCode: '请输入完整的六位数字。',
  wrongResetCode: '验证码不正确或已失效。请检查，或重新获取。',
  resetExpired: '这次重设已过期或已使用。请返回并重新获取验证码。',
  notServerAddress: '请输入地址，例如 santun.example.com。',
  clockFixed: '此中心已有住户，更改时区会改变他们的给药时间。',
  resetMail: {
    subject: '您的 Santun 重设密码验证码',
    text: '请在 Santun 输入以下验证码来设置新密码：\n\n{{code}}\n\n验证码只能使用一次，{{minutes}} 分钟内有效。请勿告诉任何人，包括行政人员。\n\n如果不是您本人申请的，请忽略此电邮。您的密码没有更改。',
  },
};
