import Smartphone from 'lucide-react-native/icons/smartphone';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { OfferPin } from './OfferPin.ts';
import { SetPinScreen } from './SetPinScreen.tsx';
import { WardPhoneScreen } from './WardPhoneScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    WardPhone: undefined;
    SetPin: undefined;
  }
}

export const wardPhone: Area = {
  routes: {
    WardPhone: {
      component: WardPhoneScreen,
      path: 'shared-device',
      access: 'own.work',
    },
    SetPin: {
      component: SetPinScreen,
      path: 'shared-device/pin',
      access: 'own.work',
    },
  },
  menu: [
    {
      group: 'account',
      label: 'wardPhone.title',
      glyph: Smartphone,
      permission: 'own.work',
      open: () => rootNavigation.navigate('WardPhone'),
    },
  ],
  Background: OfferPin,
};
