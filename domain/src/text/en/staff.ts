export const staff = {
  alreadyMember: '{{name}} already works here with this address.',
  formerMember:
    '{{name}} worked here with this address. Reactivate them from the list of former staff.',
  alreadyInvited:
    '{{name}} has already been invited at this address. Resend or withdraw that invitation.',
  numberTaken: '{{name}} already has this staff number.',
  full: 'A centre can list {{max}} people at most.',
  lastManager:
    'A centre always keeps one manager. Give someone else the management role first.',
  mailIsSet: 'This server sends e-mail, so people choose their own passwords.',
  noMail:
    'This server sends no e-mail. Withdraw the invitation and add the person again.',
  justSent:
    'This invitation has only just been sent. Give it a minute to arrive.',
  passwordNeeded: 'Give a temporary password.',
  addressRefused:
    'This address cannot be given a temporary password. Someone who works at another centre is added by a manager of both.',
  passwordIsOwn:
    'This person has chosen their own password, and nobody else can set it here.',
  passwordNotChosen:
    'Someone else knows this person’s temporary password. Wait until they have chosen their own, or first give them a new one yourself.',
  worksElsewhere: 'Only a manager of all this person’s centres can do this.',
  notCode: 'Enter the {{length}} letters and digits from the e-mail.',
  wrongCode:
    'This code is wrong, has expired or has been used. If you have already joined, sign in. Otherwise ask for a new invitation.',
  invitationMail: {
    subject: 'Join {{centre}} on Santun',
    withLink:
      '{{inviter}} has invited you to join the staff of {{centre}} on Santun.\n\nOpen this link to accept:\n{{address}}/app/invitation?code={{code}}\n\nOr, in the Santun phone app, connect to {{address}}, tap "I have an invitation" and enter this code:\n\n{{code}}\n\nIt works once, for {{days}} days. If you were not expecting it, ignore this e-mail.',
    codeOnly:
      '{{inviter}} has invited you to join the staff of {{centre}} on Santun.\n\nOpen Santun at the address that your centre gives you, tap "I have an invitation" and enter this code:\n\n{{code}}\n\nIt works once, for {{days}} days. If you were not expecting it, ignore this e-mail.',
  },
};
