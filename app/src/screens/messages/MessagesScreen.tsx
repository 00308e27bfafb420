import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChannelsQuery } from '../../api/messages.ts';
import {
  Button,
  Column,
  Loaded,
  ReadingAge,
  Screen,
  ScrollBody,
  StatusStripContext,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useCan } from '../../redux/hooks.ts';
import { themedStyles, useIsWide } from '../../theme/index.ts';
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
  const styles = useStyles();
  const channels = useChannelsQuery().currentData ?? [];
  const open =
    channels.find(({ id }) => id === route.params?.id) ?? channels[0];
  if (!useIsWide())
    return (
      <ChannelList onOpen={id => navigation.navigate('Channel', { id })} />
    );
  return (
    <View style={styles.panes}>
      <View style={styles.list}>
        <ChannelList
          openId={open?.id}
          onOpen={id => navigation.setParams({ id })}
        />
      </View>
      <StatusStripContext value={null}>
        {open && <Conversation isPane key={open.id} channel={open} />}
      </StatusStripContext>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: 400, borderRightWidth: 1, borderColor: colours.hairline },
}));
