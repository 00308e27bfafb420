import { sumBy } from 'es-toolkit';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChannelsQuery } from '../../api/messages.ts';
import { IconButton } from '../../components/index.ts';
import { rootNavigation } from '../../navigation/routes.ts';

export function MessagesButton(): ReactElement {
  const { t } = useTranslation();
  const channels = useChannelsQuery().currentData ?? [];
  return (
    <IconButton
      filled
      glyph={MessageCircle}
      label={t('messages.title')}
      count={sumBy(channels, ({ unread }) => unread)}
      onPress={() => rootNavigation.navigate('Messages')}
    />
  );
}
