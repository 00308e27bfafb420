import { useIsFocused } from '@react-navigation/native';
import type { Channel } from '@santun/domain/messages';
import Pencil from 'lucide-react-native/icons/pencil';
import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { itemOf } from '../../api/itemOf.ts';
import {
  useChannelsQuery,
  useMarkChannelReadMutation,
} from '../../api/messages.ts';
import { IconButton, Loaded, Screen } from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import {
  useCan,
  useIsOnline,
  useMember,
  useStoreValue,
} from '../../redux/hooks.ts';
import { isLocked } from '../../redux/lock.ts';
import { channelName } from './ChannelCard.tsx';
import { ChannelSheet } from './ChannelSheet.tsx';
import { Composer } from './Composer.tsx';
import { MessageList } from './MessageList.tsx';
import { useChat } from './useChat.ts';

// A burst of messages is marked as read once.
const READ_DELAY_MS = 300;

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks messages as read, but not on a phone that is locked or in a pocket. */
function useReadMark({ id, read_seq }: Channel, seq: number): void {
  const [markRead] = useMarkChannelReadMutation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const appState = useSyncExternalStore(
    onAppState,
    () => AppState.currentState,
  );
  const isInView =
    !useStoreValue(isLocked) && isFocused && appState === 'active';
  const isDue = isInView && isOnline && seq > read_seq;
  useEffect(() => {
    if (!isDue) return undefined;
    const timer = setTimeout(() => void markRead({ id, seq }), READ_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDue, id, seq, markRead]);
}

export function Conversation({
  channel,
  isPane,
}: {
  channel: Channel;
  isPane?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const centre = useMember().centre.centre_name;
  const canRename = useCan('channels.manage') && !channel.is_general;
  const [isRenaming, setIsRenaming] = useState(false);
  const thread = useChat().threadOf(channel.id);
  const state = useSyncExternalStore(thread.changes.listen, () => thread.state);
  useReadMark(channel, state.messages?.at(-1)?.seq ?? 0);

  return (
    <Screen
      isPane={isPane}
      title={channelName(channel)}
      subtitle={t('messages.everyoneAt', { centre })}
      actions={
        canRename && (
          <IconButton
            glyph={Pencil}
            label={t('messages.renameChannel')}
            onPress={() => setIsRenaming(true)}
          />
        )
      }
      footer={<Composer channelId={channel.id} />}
    >
      <MessageList channel={channel} {...state} />
      {isRenaming && (
        <ChannelSheet channel={channel} onClose={() => setIsRenaming(false)} />
      )}
    </Screen>
  );
}

export function ChannelScreen({ route }: RouteProps<'Channel'>): ReactElement {
  const { t } = useTranslation();
  const reading = itemOf(useChannelsQuery(), route.params.id);
  return (
    <Loaded reading={reading} screenTitle={t('messages.title')}>
      {channel => <Conversation key={channel.id} channel={channel} />}
    </Loaded>
  );
}
