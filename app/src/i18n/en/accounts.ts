export const accounts = {
  welcome: 'Welcome to Santun',
  signInHint: 'Sign in with your staff account',
  email: 'E-mail',
  password: 'Password',
  signIn: 'Sign in',
  chooseCentre: 'Choose a centre',
  chooseCentreHint: 'You can switch later from the header.',
};
