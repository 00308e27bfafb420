import type { Channel } from '@santun/domain/messages';
import Hash from 'lucide-react-native/icons/hash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Column,
  IconDisc,
  Row,
  StatusPill,
  Typography,
} from '../../components/index.ts';
import { i18n } from '../../i18n/i18n.ts';
import { labelled } from '../../i18n/phrases.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useMember } from '../../redux/hooks.ts';
import { radius, space, themedStyles } from '../../theme/index.ts';
import { useUnsent } from './useChat.ts';

export function channelName({ name, is_general }: Channel): string {
  return is_general ? i18n.t('messages.general') : name;
}

interface Props {
  channel: Channel;
  selected: boolean;
  onPress: () => void;
}

export function ChannelCard({ channel, ...card }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { user } = useMember();
  const hasUnsent = useUnsent(channel.id).some(({ isSending }) => !isSending);
  const { last_message: last, unread } = channel;
  const author =
    last?.sender === user.id ? t('messages.you') : last?.sender_name;

  return (
    <Card {...card}>
      <Row>
        <IconDisc glyph={channel.is_general ? Users : Hash} size={48} />
        <Column grow gap={2}>
          <Row spread align="baseline" gap={space.sm}>
            <Typography variant="heading">{channelName(channel)}</Typography>
            {last && (
              <Typography variant="small" ink="muted" style={styles.time}>
                {format.timeOrDay(last.sent_at)}
              </Typography>
            )}
          </Row>
          <Row spread gap={space.sm}>
            <Typography
              variant="caption"
              ink={unread > 0 ? 'ink' : 'muted'}
              numberOfLines={2}
            >
              {last ? labelled(author ?? '', last.body) : t('messages.none')}
            </Typography>
            {unread > 0 && (
              <View
                aria-label={t('messages.unreadCount', { count: unread })}
                style={styles.count}
              >
                <Typography variant="small" ink="onPrimary">
                  {unread > 99 ? '99+' : unread}
                </Typography>
              </View>
            )}
          </Row>
          {hasUnsent && (
            <Row>
              <StatusPill tone="danger" label={t('messages.unsent')} />
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colours, textScale }) => ({
  time: { flexShrink: 0 },
  count: {
    minWidth: 22 * textScale,
    alignItems: 'center',
    paddingVertical: 3,
    paddingHorizontal: 6,
    borderRadius: radius.round,
    backgroundColor: colours.primary,
  },
}));
