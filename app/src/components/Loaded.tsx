import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { failureOf, isRefusal } from '../api/failure.ts';
import type { Reading } from '../api/reading.ts';
import { describeFailure } from '../i18n/i18n.ts';
import { useFormat } from '../i18n/useFormat.ts';
import { useIsOnline, useStoreValue } from '../redux/hooks.ts';
import { readKey } from '../redux/status.ts';
import { useInk } from '../theme/index.ts';
import { Button } from './Button.tsx';
import { EmptyState } from './EmptyState.tsx';
import { Screen } from './Screen.tsx';
import { Typography } from './Typography.tsx';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={useInk('primary')}
      style={styles.spinner}
    />
  );
}

/** Says how old a list is, whenever it may not be current. */
export function ReadingAge({
  reading,
}: {
  reading: Reading<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const fetchedAt = useStoreValue(
    ({ status }) => status.fetchedAt[readKey(reading)],
  );
  if (reading.currentData === undefined) return null;
  if (!fetchedAt || (isOnline && !reading.error)) return null;
  return (
    <Typography variant="small" ink="muted" centred>
      {t('common.lastUpdated', { when: format.moment(fetchedAt) })}
    </Typography>
  );
}

function NotLoaded({
  reading: { currentData, error, isFetching, refetch },
}: {
  reading: Reading<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  if (currentData === null || failureOf(error).status === 404)
    return (
      <EmptyState
        glyph={SearchX}
        title={t('common.missing')}
        hint={t('common.missingHint')}
      />
    );
  if (!error) return <Spinner />;
  return (
    <EmptyState
      glyph={CloudOff}
      title={t('common.loadFailed')}
      hint={describeFailure(failureOf(error))}
    >
      <Button
        compact
        variant="secondary"
        label={t('common.retry')}
        busy={isFetching}
        onPress={() => void refetch()}
      />
    </EmptyState>
  );
}

interface Props<Data> {
  /** Null data is a record that does not exist. */
  reading: Reading<Data>;
  /** Give this when the children are a whole screen, so that there is a header meanwhile. */
  screenTitle?: string;
  children: (data: NonNullable<Data>) => ReactNode;
}

/** The data if there is any, however old, and otherwise the loading or failed state. */
export function Loaded<Data>({
  reading,
  screenTitle,
  children,
}: Props<Data>): ReactNode {
  const { currentData, error } = reading;
  if (currentData != null && !(error && isRefusal(failureOf(error))))
    return children(currentData);
  const state = <NotLoaded reading={reading} />;
  return screenTitle ? <Screen title={screenTitle}>{state}</Screen> : state;
}

const styles = StyleSheet.create({
  spinner: { padding: 48 },
});
