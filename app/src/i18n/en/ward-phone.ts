export const wardPhone = {
  title: 'PIN and shared device',
  signedInAs: 'Signed in as {{name}}',
  lockAs: 'Signed in as {{name}}. Lock, or change user',
  lock: 'Lock',
  offer: 'Do colleagues use this device too?',
  offerHint:
    'With a PIN, Santun locks when it is left alone. Each of you then gets back in by tapping your name and typing your PIN, even offline. On a device of your own you can do without.',
  isOn: 'Your PIN is set on this device',
  isOnHint:
    'To hand it over, tap your name at the top of any screen. Signing out removes your PIN from this device.',
  noPinYet:
    'This device locks when it is left alone. Until you set a PIN, you will need your password and a connection to open it.',
  holders: 'Who has a PIN here',
  idle: 'Lock when unused for',
  idleHint:
    'It also locks after a minute in the background, and when Santun restarts.',
  setPin: 'Set a PIN',
  changePin: 'Change PIN',
  yourPin: 'Your PIN',
  newPin: 'New PIN',
  newPinHint: 'Six digits. Not your birthday or the start of your IC number.',
  repeatPin: 'New PIN again',
  passwordHint: 'The one that you sign in with, to show that it is you.',
  pinSaved: 'PIN saved',
  signOutRemovesPin:
    'Your PIN is removed too. To hand this device over, tap your name at the top instead.',
  isLocked: 'Santun is locked',
  unlock: 'Unlock',
  wrongPin_one: 'Wrong PIN. One try is left.',
  wrongPin_other: 'Wrong PIN. {{count}} tries are left.',
  noTries:
    'No PIN tries are left. Enter your password, which needs a connection.',
  noPin:
    'You have no PIN on this device. Enter your password, which needs a connection.',
  usePassword: 'Use my password',
  usePin: 'Use my PIN',
  tapName: 'Tap your name',
  notYou: 'Not you? Tap your name',
  someoneElse: 'Sign in as someone else',
  offline:
    'This device is offline. PINs work, but passwords need a connection.',
  unsavedForm:
    '{{name}} has a form open that is not saved. It is kept for them unless someone else takes over.',
  urgent_one: 'A clinical alert is waiting',
  urgent_other: '{{count}} clinical alerts are waiting',
  urgentHint: 'Unlock to read, or fetch a nurse.',
};
