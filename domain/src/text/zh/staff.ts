import type { staff as english } from '../en/staff.ts';

export const staff: typeof english = {
  alreadyMember: '{{name}} 已用这个电邮在此任职。',
  formerMember: '{{name}} 曾用这个电邮在此任职。请在离职员工列表中重新启用。',
  alreadyInvited: '已用这个电邮邀请过 {{name}}。请重新发送或撤回那份邀请。',
  numberTaken: '{{name}} 已使用这个员工编号。',
  full: '每间中心最多 {{max}} 人。',
  lastManager: '每间中心须保留一位管理层。请先任命另一个人为管理层。',
  mailIsSet: '此服务器会发送电邮，所以密码由员工自己设置。',
  noMail: '此服务器不发送电邮。请撤回邀请，再重新添加该员工。',
  justSent: '邀请刚刚发出，请稍等一分钟。',
  passwordNeeded: '请提供临时密码。',
  addressRefused:
    '不能为这个电邮设置临时密码。在其他中心任职的员工，须由同时管理两间中心的人添加。',
  passwordIsOwn: '该员工已设置自己的密码，别人不能在这里更改。',
  passwordNotChosen:
    '该员工的临时密码还有别人知道。请等对方设置自己的密码，或先由您给对方新的临时密码。',
  worksElsewhere: '只有管理该员工所有中心的人才能这样做。',
  notCode: '请输入电邮里的 {{length}} 个字母和数字。',
  wrongCode:
    '邀请码不正确、已过期或已使用。如果您已加入，请直接登录；否则请索取新的邀请。',
  invitationMail: {
    subject: '邀请您在 Santun 加入{{centre}}',
    withLink:
      '{{inviter}} 邀请您在 Santun 加入{{centre}}的团队。\n\n打开以下链接即可接受邀请：\n{{address}}/app/invitation?code={{code}}\n\n您也可以在 Santun 手机应用里连接 {{address}} ，点击“我有邀请码”，然后输入：\n\n{{code}}\n\n邀请码只能使用一次，{{days}} 天内有效。如果您不知道这份邀请，请忽略此电邮。',
    codeOnly:
      '{{inviter}} 邀请您在 Santun 加入{{centre}}的团队。\n\n请用中心提供的地址打开 Santun，点击“我有邀请码”，然后输入：\n\n{{code}}\n\n邀请码只能使用一次，{{days}} 天内有效。如果您不知道这份邀请，请忽略此电邮。',
  },
};
