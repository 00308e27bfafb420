import { skipToken } from '@reduxjs/toolkit/query';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnquirySearchQuery } from '../../api/enquiries.ts';
import {
  EmptyState,
  Screen,
  SearchField,
  useSettled,
} from '../../components/index.ts';
import { EnquiryList } from './EnquiryList.tsx';

export function EnquirySearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const sought = useSettled(typed.trim());
  const reading = useEnquirySearchQuery(sought || skipToken);
  return (
    <Screen
      title={t('enquiries.search')}
      toolbar={
        <SearchField
          label={t('enquiries.searchLabel')}
          value={typed}
          onChange={setTyped}
        />
      }
    >
      {sought ? (
        <EnquiryList
          showsStage
          reading={reading}
          items={reading.currentData?.items ?? []}
          empty={
            <EmptyState
              glyph={SearchX}
              title={t('enquiries.noMatch')}
              hint={t('enquiries.searchHint')}
            />
          }
        />
      ) : (
        <EmptyState
          glyph={Search}
          title={t('enquiries.searchTitle')}
          hint={t('enquiries.searchHint')}
        />
      )}
    </Screen>
  );
}
