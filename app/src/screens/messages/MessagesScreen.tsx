import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChannelsQuery } from '../../api/messages.ts';
import {
  Button,
  Column,
  Loaded,
  Panes,
  ReadingAge,
  Screen,
  ScrollBody,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useCan } from '../../redux/hooks.ts';
import { useIsWide } from '../../theme/index.ts';
import { ChannelCard } from './ChannelCard.tsx';
import { Conversation } from './ChannelScreen.tsx';
import { ChannelSheet } from './ChannelSheet.tsx';

function ChannelList({
  openId,
  onOpen,
}: {
  openId?: string;
  onOpen: (id: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const reading = useChannelsQuery();
  const canAdd = useCan('channels.manage');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      title={t('messages.title')}
      footer={
        canAdd && (
          <Button
            label={t('messages.addChannel')}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <ScrollBody>
        <Column>
          <ReadingAge reading={reading} />
          <Loaded reading={reading}>
            {channels =>
              channels.map(channel => (
                <ChannelCard
                  key={channel.id}
                  channel={channel}
                  selected={channel.id === openId}
                  onPress={() => onOpen(channel.id)}
                />
              ))
            }
          </Loaded>
        </Column>
      </ScrollBody>
      {isAdding && <ChannelSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

export function MessagesScreen({
  route,
  navigation,
}: RouteProps<'Messages'>): ReactElement {
  const channels = useChannelsQuery().currentData ?? [];
  const open =
    channels.find(({ id }) => id === route.params?.id) ?? channels[0];
  if (!useIsWide())
    return (
      <ChannelList onOpen={id => navigation.navigate('Channel', { id })} />
    );
  return (
    <Panes
      list={
        <ChannelList
          openId={open?.id}
          onOpen={id => navigation.setParams({ id })}
        />
      }
    >
      {open && <Conversation isPane key={open.id} channel={open} />}
    </Panes>
  );
}
