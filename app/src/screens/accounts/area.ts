import type { Area } from '../../navigation/routes.ts';
import {
  ChooseCentreScreen,
  SwitchCentreScreen,
} from './CentrePickerScreen.tsx';
import { SignInScreen } from './SignInScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    SignIn: undefined;
    ChooseCentre: undefined;
    SwitchCentre: undefined;
  }
}

export const accounts: Area = {
  routes: {
    SignIn: { component: SignInScreen, path: 'sign-in', access: 'signedOut' },
    ChooseCentre: {
      component: ChooseCentreScreen,
      path: 'choose-centre',
      access: 'noCentre',
    },
    SwitchCentre: {
      component: SwitchCentreScreen,
      path: 'switch-centre',
      access: 'own.work',
    },
  },
};
