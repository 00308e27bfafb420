import type { Instant } from '@santun/domain/time';
import type { ReactElement, ReactNode } from 'react';
import { Card, ListRow, Notice, Typography } from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';

interface Props {
  title: string;
  detail: string;
  author: string;
  actedAt: Instant;
  mark?: ReactNode;
  /** Why the server would not take it. */
  refusal?: string;
  children?: ReactNode;
}

/** A record that is not on the chart: what, by whom and when, then what can be done about it. */
export function WriteCard({
  title,
  detail,
  author,
  actedAt,
  mark,
  refusal,
  children,
}: Props): ReactElement {
  const format = useFormat();
  return (
    <Card>
      <ListRow title={title} detail={`${author} · ${format.moment(actedAt)}`}>
        {mark}
      </ListRow>
      {detail ? <Typography selectable>{detail}</Typography> : null}
      {refusal ? <Notice tone="danger" text={refusal} /> : null}
      {children}
    </Card>
  );
}
