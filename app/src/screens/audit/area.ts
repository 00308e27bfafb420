import ScrollText from 'lucide-react-native/icons/scroll-text';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { AuditScreen } from './AuditScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    Audit: undefined;
  }
}

export const audit: Area = {
  routes: {
    Audit: { component: AuditScreen, path: 'audit', access: 'audit.read' },
  },
  menu: [
    {
      group: 'centre',
      label: 'audit.title',
      glyph: ScrollText,
      permission: 'audit.read',
      open: () => rootNavigation.navigate('Audit'),
    },
  ],
};
