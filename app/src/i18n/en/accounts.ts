import { STATE_NAMES, TIMEZONE_NAMES } from '@santun/domain/centres';

export const accounts = {
  welcome: 'Welcome to Santun',
  signInHint: 'Sign in with your staff account',
  email: 'E-mail',
  password: 'Password',
  signIn: 'Sign in',
  backToSignIn: 'Back to sign-in',
  continue: 'Continue',
  chooseOwn: 'Choose your own password',
  chooseOwnHint:
    'The one that you were given is temporary. Only you should know the new one.',
  currentPassword: 'Current password',
  newPassword: 'New password',
  newPasswordHint: 'At least {{min}} characters. A few words make a good one.',
  repeatPassword: 'New password again',
  saveAndSignIn: 'Save and sign in',
  changePassword: 'Change password',
  passwordChanged: 'Password changed',
  endsOtherSignIns:
    'Your other devices will be signed out. Records waiting on one are sent when you sign in there again.',
  settings: 'Settings',
  language: 'Language',
  languageHint: 'Your e-mail and notifications use it too.',
  accessEnded: 'Your access to {{centre}} has ended.',
  unsent_one: '{{count}} record has not been sent yet',
  unsent_other: '{{count}} records have not been sent yet',
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    hint: 'The lists saved on this device will be cleared.',
    unsentHint:
      'Unsent records are kept, and still delivered in your name once Santun is open and connected. After three days offline, you must sign in here to send them.',
    offline:
      'You are offline. Nobody can sign in on this device until it has a connection.',
    stay: 'Stay signed in',
  },
  server: {
    title: 'Connect to your centre',
    hint: 'Enter the address from your invitation or your administrator.',
    address: 'Server address',
    connect: 'Connect',
    change: 'Change server ({{host}})',
    notSantun:
      'Something answers at this address, but it is not Santun. Check the spelling.',
    unsentHint:
      'Unsent records never go to another server. If you change the address, they wait here until their authors sign in again.',
  },
  setup: {
    title: 'Set up Santun',
    hint: 'Create your first centre and the account that manages it.',
    centre: 'Your centre',
    manager: 'Your account',
    submit: 'Create centre',
    done: 'Your centre is ready. Sign in to begin.',
    needed: 'This server is not set up yet',
    neededHint:
      'Open the set-up link that the server printed when it started. Restarting it prints a new one.',
    already: 'Santun is already set up',
  },
  reset: {
    forgot: 'Forgot password?',
    title: 'Reset your password',
    hint: 'We will e-mail you a six-digit code.',
    noMail:
      'This server sends no e-mail. Tell your administrator, and the operator of the server will set a new password. If you have never signed in, your administrator can give you a new temporary one.',
    send: 'Send code',
    check: 'Check your e-mail',
    checkHint:
      'If {{email}} has an account, a code is on its way. Look in the spam folder too.',
    code: 'Six-digit code',
    expiresIn: 'The code expires in {{time}}',
    expired: 'The code has expired.',
    resend: 'Send a new code',
    resendIn: 'Nothing yet? You can ask again in {{time}}',
    choose: 'Choose a new password',
  },
  invitation: {
    have: 'I have an invitation',
    title: 'Join a centre',
    hint: 'Enter the code from your invitation e-mail.',
    code: 'Invitation code',
    join: 'Join {{centre}}',
    newHint: 'Choose a password for your account.',
    knownHint:
      'You already have a Santun account. Enter its password to add this centre.',
    forgotHint:
      'Forgotten it? Reset it from the sign-in screen, then open this invitation again.',
    accept: 'Accept invitation',
    joined: 'You have joined {{centre}}.',
  },
  picker: {
    title: 'Choose a centre',
    hint: 'You can switch later from the header.',
    current: 'Current centre',
    offline: 'Opening another centre needs a connection.',
    none: 'You are not at any centre',
    noneHint:
      'Ask your administrator to add or reactivate {{email}}. The centre will then appear here.',
  },
  states: STATE_NAMES,
  timezones: TIMEZONE_NAMES,
  centres: {
    title: 'Centres',
    hint: 'The ones that you manage',
    add: 'Add centre',
    edit: 'Edit centre',
    added: 'Centre added. Switch to it from the header.',
    name: 'Centre name',
    state: 'State',
    stateHint: 'Decides the usual weekend and public holidays.',
    timezone: 'Time zone',
    timezoneHint: 'Doses, shifts and records all follow this clock.',
  },
};
