import type { AuditEntry, AuditSearch } from '@santun/domain/audit';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuditTrailInfiniteQuery } from '../../api/audit.ts';
import { failureOf } from '../../api/failure.ts';
import { loadedItems } from '../../api/reading.ts';
import {
  Button,
  CardList,
  EmptyState,
  Notice,
  Screen,
  SearchField,
  Spinner,
  Typography,
  useSettled,
} from '../../components/index.ts';
import { describeFailure } from '../../i18n/i18n.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { AuditFilters } from './AuditFilters.tsx';
import { EntryCard, EntrySheet } from './Entry.tsx';

const SCREENFUL = 10;

export function AuditScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [words, setWords] = useState('');
  const [search, setSearch] = useState<AuditSearch>({});
  const [opened, setOpened] = useState<AuditEntry>();
  const reading = useAuditTrailInfiniteQuery({
    ...search,
    words: useSettled(words),
  });
  const { error, isFetching, fetchNextPage } = reading;
  const entries = loadedItems(reading);
  const lastPage = reading.currentData?.pages.at(-1);

  // A stretch of the trail with little in it leaves nothing to scroll, so the search goes on by itself.
  const isSparse = lastPage?.items.length === 0 || entries.length < SCREENFUL;
  const searchedTo = isSparse ? lastPage?.searched_to : undefined;
  useEffect(() => {
    if (searchedTo && !isFetching && !error) void fetchNextPage();
  }, [searchedTo, lastPage, isFetching, error, fetchNextPage]);

  const header = (
    <>
      {searchedTo ? (
        <Typography variant="small" ink="muted" centred>
          {t('audit.searchedTo', { when: format.moment(searchedTo) })}
        </Typography>
      ) : null}
      {error && lastPage && (
        <Notice tone="danger" text={describeFailure(failureOf(error))}>
          <Button
            compact
            variant="secondary"
            label={t('common.retry')}
            busy={isFetching}
            onPress={() => void fetchNextPage()}
          />
        </Notice>
      )}
    </>
  );
  const nothingFound = (
    <EmptyState
      glyph={SearchX}
      title={t('audit.none')}
      hint={t('audit.noneHint')}
    >
      <Button
        compact
        variant="secondary"
        label={t('residents.clearFilters')}
        onPress={() => {
          setWords('');
          setSearch({});
        }}
      />
    </EmptyState>
  );

  return (
    <Screen
      title={t('audit.title')}
      toolbar={
        <>
          <SearchField
            label={t('audit.search')}
            value={words}
            onChange={setWords}
          />
          <AuditFilters search={search} onChange={setSearch} />
        </>
      }
    >
      <CardList
        reading={reading}
        items={entries}
        header={header}
        renderItem={entry => <EntryCard entry={entry} onOpen={setOpened} />}
        empty={searchedTo ? !error && <Spinner /> : nothingFound}
      />
      {opened && (
        <EntrySheet entry={opened} onClose={() => setOpened(undefined)} />
      )}
    </Screen>
  );
}
