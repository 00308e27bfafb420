export const accounts = {
  wrongCredentials: 'The e-mail or password is wrong.',
  wrongPassword: 'This is not your current password.',
  samePassword: 'Choose a password that differs from the current one.',
  setupLinkInvalid:
    'This set-up link has expired or been used. Restart the server for a new one.',
};
