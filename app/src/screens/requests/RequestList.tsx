import type { RequestQuery, StaffRequest } from '@santun/domain/requests';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { loadedItems } from '../../api/reading.ts';
import { useRequestsInfiniteQuery } from '../../api/requests.ts';
import { CardList } from '../../components/index.ts';
import { RequestCard } from './RequestCard.tsx';

interface Props {
  query: RequestQuery;
  header?: ReactNode;
  empty: ReactNode;
  openId?: string;
  onOpen?: (id: string) => void;
}

export function RequestList({
  query,
  openId,
  onOpen,
  ...list
}: Props): ReactElement {
  const reading = useRequestsInfiniteQuery(query);
  const { currentData } = reading;
  const hidesPerson = query.requester !== undefined;
  const renderItem = useCallback(
    (request: StaffRequest) => (
      <RequestCard
        request={request}
        hidesPerson={hidesPerson}
        selected={request.id === openId}
        onOpen={onOpen}
      />
    ),
    [hidesPerson, openId, onOpen],
  );
  return (
    <CardList
      {...list}
      reading={reading}
      items={useMemo(() => loadedItems({ currentData }), [currentData])}
      rowHeight={190}
      renderItem={renderItem}
    />
  );
}
