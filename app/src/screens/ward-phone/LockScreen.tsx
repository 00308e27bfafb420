import { compact, sortBy, uniqBy } from 'es-toolkit';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasUnsavedTyping } from '../../components/form/unsavedTyping.ts';
import {
  Button,
  Notice,
  RowGroup,
  Section,
  useAction,
} from '../../components/index.ts';
import { InSheetContext } from '../../components/Sheet.tsx';
import { useIsOnline, useStoreValue } from '../../redux/hooks.ts';
import { makeWayForNewcomer } from '../../redux/wardPhone.ts';
import { space, themedStyles, useIsWide } from '../../theme/index.ts';
import { HolderRow } from './HolderRow.tsx';
import { UnlockCard } from './UnlockCard.tsx';
import { UrgentNotice } from './UrgentNotice.tsx';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const last = useStoreValue(({ session }) => session.me);
  const holders = useStoreValue(({ lock }) => lock.holders);
  const [chosenId, setChosenId] = useState(last?.id);
  const newcomer = useAction(makeWayForNewcomer);
  const people = sortBy(
    uniqBy(compact([last, ...holders.map(({ me }) => me)]), ({ id }) => id),
    ['full_name'],
  );
  const chosen = people.find(({ id }) => id === chosenId);
  const others = people.filter(person => person !== chosen);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.cover, { paddingTop: top }]}
    >
      {/* The key brings each person's empty PIN field into view. */}
      <ScrollView
        key={chosen?.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isWide && styles.centred,
          { paddingBottom: bottom + space.gutter },
        ]}
      >
        <UrgentNotice />
        {chosen && (
          <InSheetContext value={false}>
            <UnlockCard person={chosen} />
          </InSheetContext>
        )}
        {last && hasUnsavedTyping() && (
          <Notice
            tone="warning"
            text={t('wardPhone.unsavedForm', { name: last.full_name })}
          />
        )}
        {others.length > 0 && (
          <Section title={t(chosen ? 'wardPhone.notYou' : 'wardPhone.tapName')}>
            <RowGroup>
              {others.map(person => (
                <HolderRow
                  key={person.id}
                  person={person}
                  onPress={() => setChosenId(person.id)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        <Button
          variant="plain"
          glyph={UserRoundPlus}
          label={t('wardPhone.someoneElse')}
          // It would close the last person's screens for a sign-in that cannot succeed.
          disabled={!isOnline && last !== null}
          busy={newcomer.isBusy}
          onPress={() => newcomer.run()}
        />
        {!isOnline && <Notice tone="neutral" text={t('wardPhone.offline')} />}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  cover: { flex: 1, backgroundColor: colours.canvas },
  centred: { flexGrow: 1, justifyContent: 'center' },
  content: {
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    gap: space.card,
    padding: space.gutter,
  },
}));
