import Building from 'lucide-react-native/icons/building';
import Settings from 'lucide-react-native/icons/settings';
import { fixedServerUrl } from '../../device/origin';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { AddCentreScreen, EditCentreScreen } from './CentreFormScreen.tsx';
import {
  ChooseCentreScreen,
  SwitchCentreScreen,
} from './CentrePickerScreen.tsx';
import { CentresScreen } from './CentresScreen.tsx';
import { ChangePasswordScreen } from './ChangePasswordScreen.tsx';
import {
  InvitationScreen,
  type InvitationParams,
} from './InvitationScreen.tsx';
import { KeepLanguageSaved } from './Language.tsx';
import { ResetScreen } from './ResetScreen.tsx';
import { ServerScreen } from './ServerScreen.tsx';
import { SettingsScreen } from './SettingsScreen.tsx';
import { SetupScreen } from './SetupScreen.tsx';
import { SignInScreen } from './SignInScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    ChooseServer: undefined;
    SignIn: undefined;
    ChangeServer: undefined;
    Setup: { token?: string } | undefined;
    ResetPassword: undefined;
    ChooseCentre: undefined;
    SwitchCentre: { to?: string } | undefined;
    Invitation: InvitationParams;
    InvitationWithoutCentre: InvitationParams;
    InvitationInCentre: InvitationParams;
    Settings: undefined;
    ChangePassword: undefined;
    Centres: undefined;
    AddCentre: undefined;
    EditCentre: { id: string };
  }
}

// The link in the mail has to open whoever is signed in, so each stage has its route.
const invitation = { component: InvitationScreen, path: 'invitation' };

export const accounts: Area = {
  routes: {
    ChooseServer: {
      component: ServerScreen,
      path: 'server',
      access: 'noServer',
    },
    SignIn: { component: SignInScreen, path: 'sign-in', access: 'signedOut' },
    ...(fixedServerUrl === null && {
      ChangeServer: {
        component: ServerScreen,
        path: 'change-server',
        access: 'signedOut',
      },
    }),
    Setup: { component: SetupScreen, path: 'setup', access: 'signedOut' },
    ResetPassword: {
      component: ResetScreen,
      path: 'reset',
      access: 'signedOut',
    },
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
    Invitation: { ...invitation, access: 'signedOut' },
    InvitationWithoutCentre: { ...invitation, access: 'noCentre' },
    InvitationInCentre: { ...invitation, access: 'own.work' },
    Settings: {
      component: SettingsScreen,
      path: 'settings',
      access: 'own.work',
    },
    ChangePassword: {
      component: ChangePasswordScreen,
      path: 'settings/password',
      access: 'own.work',
    },
    Centres: {
      component: CentresScreen,
      path: 'centres',
      access: 'centres.manage',
    },
    AddCentre: {
      component: AddCentreScreen,
      path: 'centres/new',
      access: 'centres.manage',
    },
    EditCentre: {
      component: EditCentreScreen,
      path: 'centres/:id',
      access: 'centres.manage',
    },
  },
  menu: [
    {
      group: 'centre',
      label: 'accounts.centres.title',
      glyph: Building,
      permission: 'centres.manage',
      open: () => rootNavigation.navigate('Centres'),
    },
    {
      group: 'account',
      label: 'accounts.settings',
      glyph: Settings,
      permission: 'own.work',
      open: () => rootNavigation.navigate('Settings'),
    },
  ],
  Background: KeepLanguageSaved,
};
