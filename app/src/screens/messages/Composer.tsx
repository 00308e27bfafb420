import { validate } from '@santun/domain/core';
import { newMessageSchema } from '@santun/domain/messages';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputKeyPressEvent } from 'react-native';
import {
  growsWithText,
  Icon,
  Notice,
  Row,
  Tappable,
  useAction,
} from '../../components/index.ts';
import { say } from '../../i18n/i18n.ts';
import { noteUse } from '../../redux/idleLock.ts';
import {
  radius,
  size,
  space,
  textStyles,
  themedStyles,
  useInk,
  useIsWide,
  useTextSize,
} from '../../theme/index.ts';
import { useChat } from './useChat.ts';

interface KeyPress {
  key: string;
  shiftKey?: boolean;
  /** True while Enter would choose a Chinese character. */
  isComposing?: boolean;
}

export function Composer({ channelId }: { channelId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { unsent, threadOf } = useChat();
  const thread = threadOf(channelId);
  const input = useRef<TextInput>(null);
  const [body, setBody] = useState(thread.draft);
  const textSize = useTextSize('input');
  const isAtDesk = useIsWide() && Platform.OS === 'web';
  const checked = validate(newMessageSchema, { channelId, body });
  const problem = !checked.ok && body.trim() !== '' && checked.problems.body;

  function type(text: string): void {
    noteUse();
    thread.draft = text;
    setBody(text);
  }

  const send = useAction(async () => {
    if (!checked.ok) return;
    input.current?.focus();
    await unsent.add(channelId, checked.value.body);
    // Whatever was typed while it was being stored stays.
    type(thread.draft.replace(body, ''));
  });

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing }: KeyPress = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send.run();
  }

  return (
    <>
      {problem && <Notice tone="danger" text={say(problem)} />}
      <Row align="flex-end" gap={space.sm}>
        <TextInput
          ref={input}
          multiline
          aria-label={t('messages.message')}
          placeholder={t('messages.write')}
          placeholderTextColor={useInk('muted')}
          value={body}
          onChangeText={type}
          onKeyPress={isAtDesk ? sendOnEnter : undefined}
          {...textSize}
          style={[styles.input, textSize.style]}
        />
        <Tappable
          aria-label={t('messages.send')}
          disabled={!checked.ok}
          onPress={() => send.run()}
          style={styles.send}
        >
          <Icon glyph={SendHorizontal} ink="onPrimary" />
        </Tappable>
      </Row>
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  input: {
    ...textStyles.input,
    ...growsWithText,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    maxHeight: 132,
    paddingHorizontal: space.card,
    paddingTop: 14,
    paddingBottom: 14,
    borderRadius: radius.sheet,
    color: colours.ink,
    backgroundColor: colours.fill,
  },
  send: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.primary,
  },
}));
