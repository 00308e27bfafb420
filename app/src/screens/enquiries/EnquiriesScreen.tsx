import {
  ENQUIRY_SOURCES,
  type EnquirySource,
  type SourceFilter,
} from '@santun/domain/enquiries';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useEnquiriesInfiniteQuery,
  useEnquiryCountsQuery,
} from '../../api/enquiries.ts';
import { loadedItems } from '../../api/reading.ts';
import {
  Button,
  EmptyState,
  FilterPills,
  IconButton,
  optionsOf,
  Screen,
  SelectPill,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useIsWide } from '../../theme/index.ts';
import { PagedBoard, WideBoard } from './EnquiryBoard.tsx';
import { EnquiryList } from './EnquiryList.tsx';

function OverdueList({ source }: SourceFilter): ReactElement {
  const { t } = useTranslation();
  const reading = useEnquiriesInfiniteQuery({ overdue: true, source });
  return (
    <EnquiryList
      showsStage
      reading={reading}
      items={loadedItems(reading)}
      empty={
        <EmptyState
          glyph={CircleCheck}
          tone="success"
          title={t('enquiries.noneOverdue')}
          hint={t('enquiries.noneOverdueHint')}
        />
      }
    />
  );
}

export function EnquiriesScreen({
  route,
  navigation,
}: RouteProps<'Enquiries'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [source, setSource] = useState<EnquirySource>();
  const counts = useEnquiryCountsQuery({ source }).currentData;
  const onlyOverdue = route.params?.show === 'overdue';
  const Board = isWide ? WideBoard : PagedBoard;
  const addButton = (
    <Button
      compact={isWide}
      label={t('enquiries.add')}
      onPress={() => navigation.navigate('AddEnquiry')}
    />
  );
  return (
    <Screen
      fullWidth
      title={t('enquiries.title')}
      actions={
        <>
          <IconButton
            filled
            glyph={Search}
            label={t('enquiries.search')}
            onPress={() => navigation.navigate('EnquirySearch')}
          />
          {isWide && addButton}
        </>
      }
      toolbar={
        <FilterPills
          options={[
            { value: false, label: t('common.all') },
            {
              value: true,
              label: t('enquiries.overdueFilter', {
                total: counts?.overdue ?? '…',
              }),
            },
          ]}
          value={onlyOverdue}
          onChange={isOn =>
            navigation.setParams({ show: isOn ? 'overdue' : undefined })
          }
        >
          <SelectPill
            label={t('enquiries.source')}
            options={[
              { value: '', label: t('common.all') },
              ...optionsOf(ENQUIRY_SOURCES, name =>
                t(`enquiries.sources.${name}`),
              ),
            ]}
            value={source ?? ''}
            onChange={chosen =>
              setSource(ENQUIRY_SOURCES.find(name => name === chosen))
            }
          />
        </FilterPills>
      }
      footer={!isWide && addButton}
    >
      {onlyOverdue ? (
        <OverdueList source={source} />
      ) : (
        <Board source={source} counts={counts} />
      )}
    </Screen>
  );
}
