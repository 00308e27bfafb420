import type { Channel } from '@santun/domain/messages';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  Button,
  columnStyle,
  EmptyState,
  IconButton,
  Loaded,
  Row,
  Typography,
  useAction,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useIsOnline, useTimezone } from '../../redux/hooks.ts';
import { radius, space, themedStyles, useInk } from '../../theme/index.ts';
import { SentBubble, UnsentBubble } from './Bubbles.tsx';
import { linesOf, type Line } from './lines.ts';
import type { ThreadState } from './Thread.ts';
import { useChat, useUnsent } from './useChat.ts';

// Within this distance of the latest message, the list follows new ones.
const NEAR_LATEST = 120;

function Break({
  label,
  isNew,
}: {
  label: string;
  isNew?: boolean;
}): ReactElement {
  const styles = useStyles();
  const backgroundColor = useInk(isNew ? 'info' : 'outline');
  const rule = <View style={[styles.rule, { backgroundColor }]} />;
  return (
    <Row style={styles.break}>
      {rule}
      <Typography variant="small" ink={isNew ? 'info' : 'muted'}>
        {label}
      </Typography>
      {rule}
    </Row>
  );
}

export function MessageList({
  channel,
  messages,
  error,
}: ThreadState & { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const timezone = useTimezone();
  const isOnline = useIsOnline();
  const thread = useChat().threadOf(channel.id);
  const unsent = useUnsent(channel.id);
  const older = useAction(() => thread.fetchOlder());
  const hasOlder = (messages?.[0]?.seq ?? 1) > 1;
  const [firstNewSeq] = useState(
    channel.unread > 0 ? channel.read_seq + 1 : undefined,
  );
  const lines = useMemo(
    () => linesOf(messages ?? [], unsent, { timezone, firstNewSeq }),
    [messages, unsent, timezone, firstNewSeq],
  );

  const list = useRef<FlatList<Line>>(null);
  const [isReadingBack, setIsReadingBack] = useState(false);
  const showLatest = (): void => list.current?.scrollToOffset({ offset: 0 });
  const justWritten = unsent.at(-1)?.id;
  useEffect(() => {
    if (justWritten) showLatest();
  }, [justWritten]);

  function renderLine({ item: line }: { item: Line }): ReactElement {
    switch (line.kind) {
      case 'day':
        return <Break label={format.nearDay(line.day)} />;
      case 'new':
        return <Break isNew label={t('messages.newMessages')} />;
      case 'sent':
        return (
          <SentBubble message={line.message} startsTurn={line.startsTurn} />
        );
      case 'unsent':
        return <UnsentBubble message={line.message} />;
    }
  }

  if (lines.length === 0)
    return (
      <Loaded
        reading={{
          currentData: messages,
          error,
          isFetching: false,
          refetch: thread.catchUp,
        }}
      >
        {() => (
          <EmptyState
            glyph={MessageCircle}
            title={t('messages.none')}
            hint={t('messages.noneHint')}
          />
        )}
      </Loaded>
    );

  return (
    <>
      <FlatList
        ref={list}
        inverted
        role="log"
        tabIndex={0}
        data={lines}
        renderItem={renderLine}
        initialNumToRender={20}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: NEAR_LATEST,
        }}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setIsReadingBack(contentOffset.y > NEAR_LATEST)
        }
        onEndReached={() => hasOlder && isOnline && older.run()}
        ListFooterComponent={
          hasOlder ? (
            <Button
              compact
              variant="plain"
              label={t('messages.loadOlder')}
              busy={older.isBusy}
              onPress={() => older.run()}
            />
          ) : null
        }
      />
      {isReadingBack && (
        <View style={styles.toLatest}>
          <IconButton
            glyph={ArrowDown}
            label={t('messages.toLatest')}
            onPress={showLatest}
          />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colours, shadows }) => ({
  content: { ...columnStyle, paddingVertical: space.gap },
  break: { paddingTop: space.card },
  rule: { flex: 1, height: 1, opacity: 0.5 },
  toLatest: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.gap,
    borderRadius: radius.round,
    backgroundColor: colours.surface,
    boxShadow: shadows.raised,
  },
}));
