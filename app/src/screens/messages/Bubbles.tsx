import type { ChatMessage } from '@santun/domain/messages';
import { timeOf } from '@santun/domain/time';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  ConfirmSheet,
  Row,
  StatusPill,
  toast,
  Typography,
} from '../../components/index.ts';
import { useMember } from '../../redux/hooks.ts';
import { radius, space, themedStyles } from '../../theme/index.ts';
import type { UnsentMessage } from './UnsentMessages.ts';
import { useChat } from './useChat.ts';

const AVATAR_SIZE = 32;

interface BubbleProps {
  body: string;
  /** The time, or that it is on its way. */
  note?: string;
  isOwn: boolean;
  author?: string;
}

function Bubble({ body, note, isOwn, author }: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.theirs]}>
      {author ? (
        <Typography variant="label" ink="primary">
          {author}
        </Typography>
      ) : null}
      <View style={styles.words}>
        <Typography
          selectable
          ink={isOwn ? 'onPrimary' : 'ink'}
          style={styles.body}
        >
          {body}
        </Typography>
        {note ? (
          <Typography
            variant="small"
            ink={isOwn ? 'tint' : 'muted'}
            style={styles.note}
          >
            {note}
          </Typography>
        ) : null}
      </View>
    </View>
  );
}

export const SentBubble = memo(function SentBubble({
  message: { sender, sender_name, body, sent_at },
  startsTurn,
}: {
  message: ChatMessage;
  startsTurn: boolean;
}): ReactElement {
  const styles = useStyles();
  const { user, centre } = useMember();
  const isOwn = sender === user.id;
  const author = startsTurn && !isOwn ? sender_name : undefined;
  return (
    <View style={[styles.line, startsTurn && styles.turn]}>
      <View style={styles.avatar}>
        {author ? <Avatar name={author} size={AVATAR_SIZE} /> : null}
      </View>
      <Bubble
        body={body}
        note={timeOf(sent_at, centre.timezone)}
        isOwn={isOwn}
        author={author}
      />
    </View>
  );
});

export function UnsentBubble({
  message,
}: {
  message: UnsentMessage;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { unsent } = useChat();
  const [isDiscarding, setIsDiscarding] = useState(false);

  function retry(): void {
    if (!unsent.retry(message)) toast(t('messages.willSend'), 'info');
  }

  return (
    <View>
      <View style={[styles.line, styles.turn]}>
        <Bubble
          isOwn
          body={message.body}
          note={message.isSending ? t('messages.sending') : undefined}
        />
      </View>
      {!message.isSending && (
        <Row wrap style={styles.actions}>
          <StatusPill
            tone="danger"
            glyph={CircleAlert}
            label={t('messages.unsent')}
          />
          <Button
            compact
            variant="plain"
            label={t('common.discard')}
            onPress={() => setIsDiscarding(true)}
          />
          <Button
            compact
            variant="plain"
            label={t('messages.retry')}
            onPress={retry}
          />
        </Row>
      )}
      {isDiscarding && (
        <ConfirmSheet
          destructive
          title={t('messages.discardTitle')}
          text={t('messages.discardHint')}
          confirmLabel={t('common.discard')}
          onConfirm={() => unsent.remove([message])}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  line: { flexDirection: 'row', gap: space.sm, paddingTop: 3 },
  turn: { paddingTop: space.gap },
  avatar: { width: AVATAR_SIZE },
  bubble: {
    maxWidth: '80%',
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  own: {
    marginLeft: 'auto',
    borderTopRightRadius: space.xs,
    backgroundColor: colours.primary,
  },
  theirs: {
    borderTopLeftRadius: space.xs,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.surface,
  },
  // The time sits beside a short message, and under a long one.
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.sm,
  },
  // Lets a long link break.
  body: { minWidth: 0 },
  note: { marginLeft: 'auto' },
  actions: { justifyContent: 'flex-end', rowGap: 0 },
}));
