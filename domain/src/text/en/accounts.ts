export const accounts = {
  wrongCredentials: 'The e-mail or password is wrong.',
  wrongPassword: 'This is not your current password.',
  samePassword: 'Choose a password that differs from the current one.',
  setupLinkInvalid:
    'This set-up link has expired or been used. Restart the server for a new one.',
  passwordsDiffer: 'The two passwords differ.',
  obviousPin: 'This PIN is easy to guess. Avoid runs, repeats and patterns.',
  pinsDiffer: 'The two PINs differ.',
  notResetCode: 'Enter all six digits.',
  wrongResetCode:
    'This code is wrong or has expired. Check it, or ask for a new one.',
  resetExpired:
    'This reset has expired or been used. Go back and ask for a new code.',
  notServerAddress: 'Enter an address, such as santun.example.com.',
  clockFixed:
    'This centre has residents, and another clock would move their dose times.',
  resetMail: {
    subject: 'Your Santun reset code',
    text: 'Enter this code in Santun to choose a new password:\n\n{{code}}\n\nIt works once, for {{minutes}} minutes. Do not give it to anyone, not even your administrator.\n\nIf you did not ask for it, ignore this e-mail. Your password has not changed.',
  },
};
