import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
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
import { space, useInk } from '../theme/index.ts';
import { Button } from './Button.tsx';
import { EmptyState } from './EmptyState.tsx';
import { IconDisc } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { Column, Row } from './Layout.tsx';
import { Screen } from './Screen.tsx';
import { Typography } from './Typography.tsx';

export function Spinner({ compact }: { compact?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size={compact ? 'small' : 'large'}
      color={useInk('primary')}
      style={compact ? styles.compact : styles.spinner}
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
  compact,
}: Pick<Props<unknown>, 'reading' | 'compact'>): ReactElement {
  const { t } = useTranslation();
  if (currentData === null || failureOf(error).status === 404)
    return (
      <EmptyState
        glyph={SearchX}
        title={t('common.missing')}
        hint={t('common.missingHint')}
      />
    );
  if (!error) return <Spinner compact={compact} />;
  const cause = describeFailure(failureOf(error));
  const retry = { label: t('common.retry'), onPress: () => void refetch() };
  return compact ? (
    <Row>
      <IconDisc glyph={CloudOff} />
      <Column grow gap={0}>
        <Typography variant="strong">{t('common.loadFailed')}</Typography>
        <Typography variant="caption" ink="muted">
          {cause}
        </Typography>
      </Column>
      {isFetching ? (
        <Spinner compact />
      ) : (
        <IconButton filled glyph={RotateCw} {...retry} />
      )}
    </Row>
  ) : (
    <EmptyState glyph={CloudOff} title={t('common.loadFailed')} hint={cause}>
      <Button compact variant="secondary" busy={isFetching} {...retry} />
    </EmptyState>
  );
}

interface Props<Data> {
  /** Null data is a record that does not exist. */
  reading: Reading<Data>;
  /** Give this when the children are a whole screen, so that there is a header meanwhile. */
  screenTitle?: string;
  /** For one part of a screen that shows other things meanwhile. */
  compact?: boolean;
  children: (data: NonNullable<Data>) => ReactNode;
}

/** The data if there is any, however old, and otherwise the loading or failed state. */
export function Loaded<Data>({
  reading,
  screenTitle,
  compact,
  children,
}: Props<Data>): ReactNode {
  const { currentData, error } = reading;
  if (currentData != null && !(error && isRefusal(failureOf(error))))
    return children(currentData);
  const state = <NotLoaded reading={reading} compact={compact} />;
  return screenTitle ? <Screen title={screenTitle}>{state}</Screen> : state;
}

const styles = StyleSheet.create({
  spinner: { padding: 48 },
  compact: { padding: space.gap },
});
