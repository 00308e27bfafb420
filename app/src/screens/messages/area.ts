import MessageCircle from 'lucide-react-native/icons/message-circle';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { ChannelScreen } from './ChannelScreen.tsx';
import { KeepMessages } from './KeepMessages.tsx';
import { MessagesScreen } from './MessagesScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    /** `id` is the channel open beside the list, on a wide screen. */
    Messages: { id?: string } | undefined;
    Channel: { id: string };
  }
}

export const messages: Area = {
  routes: {
    Messages: {
      component: MessagesScreen,
      path: 'messages',
      access: 'messages.use',
    },
    Channel: {
      component: ChannelScreen,
      path: 'messages/:id',
      access: 'messages.use',
    },
  },
  menu: [
    {
      label: 'messages.title',
      glyph: MessageCircle,
      permission: 'messages.use',
      group: 'centre',
      open: () => rootNavigation.navigate('Messages'),
    },
  ],
  Background: KeepMessages,
};
