import type { RequestQuery } from '@santun/domain/requests';
import { useMemo, type ReactElement, type ReactNode } from 'react';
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
  const pages = reading.currentData?.pages;
  return (
    <CardList
      {...list}
      reading={reading}
      items={useMemo(() => pages?.flatMap(({ items }) => items) ?? [], [pages])}
      rowHeight={190}
      renderItem={request => (
        <RequestCard
          request={request}
          hidesPerson={query.requester !== undefined}
          selected={request.id === openId}
          onOpen={onOpen}
        />
      )}
    />
  );
}
