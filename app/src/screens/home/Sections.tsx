import { useNavigation } from '@react-navigation/native';
import { sickestFirst, type Home } from '@santun/domain/home';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, RowGroup, Section } from '../../components/index.ts';
import { ProductRow } from '../inventory/ProductRow.tsx';
import { RoundRows } from '../medication/round/RoundRows.tsx';
import { usePressingRounds } from '../medication/useDoses.ts';
import { RequestCard } from '../requests/RequestCard.tsx';
import { AbnormalVitalsRow } from '../vitals/AbnormalVitalsRow.tsx';

interface Props {
  home: Home;
}

const FOLDED_ROWS = 4;

/** The first few of a list, with the way to the rest. */
export function Excerpt({
  title,
  total,
  onViewAll,
  children,
}: {
  title: string;
  total: number;
  onViewAll?: () => void;
  children: ReactNode;
}): ReactElement | null {
  const { t } = useTranslation();
  if (total === 0) return null;
  return (
    <Section
      title={`${title} (${total})`}
      action={
        onViewAll && (
          <Button
            compact
            variant="plain"
            label={t('common.viewAll')}
            aria-label={`${t('common.viewAll')}: ${title}`}
            onPress={onViewAll}
          />
        )
      }
    >
      {children}
    </Section>
  );
}

/** Rows that have no screen of their own, and so unfold in place. */
export function FoldedRows({
  title,
  rows,
}: {
  title: string;
  rows: ReactElement[];
}): ReactElement {
  const [most, setMost] = useState(FOLDED_ROWS);
  return (
    <Excerpt
      title={title}
      total={rows.length}
      onViewAll={rows.length > most ? () => setMost(Infinity) : undefined}
    >
      <RowGroup>{rows.slice(0, most)}</RowGroup>
    </Excerpt>
  );
}

/** The rounds that are due or overdue or, with none, the next. */
export function Rounds(): ReactElement | null {
  const { t } = useTranslation();
  const rounds = usePressingRounds() ?? [];
  if (rounds.length === 0) return null;
  const waiting = rounds.filter(({ state }) => state !== 'next');
  return (
    <Section title={t('home.rounds')}>
      <RoundRows rounds={waiting.length > 0 ? waiting : rounds} />
    </Section>
  );
}

export function AbnormalVitals({ home }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FoldedRows
      title={t('home.abnormalVitals')}
      rows={sickestFirst(home.abnormal_vitals).map(abnormal => (
        <AbnormalVitalsRow key={abnormal.resident.id} abnormal={abnormal} />
      ))}
    />
  );
}

export function Approvals({ home: { approvals } }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Excerpt
      title={t('home.toDecide')}
      total={approvals?.count ?? 0}
      onViewAll={() => navigation.navigate('Tabs', { screen: 'Approvals' })}
    >
      {approvals?.oldest.map(request => (
        <RequestCard key={request.id} request={request} />
      ))}
    </Excerpt>
  );
}

export function LowStock({ home: { low_stock } }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Excerpt
      title={t('inventory.low')}
      total={low_stock.count}
      onViewAll={() => navigation.navigate('Inventory', { show: 'low' })}
    >
      {low_stock.products.map(product => (
        <Card
          key={product.id}
          onPress={() => navigation.navigate('Product', { id: product.id })}
        >
          <ProductRow product={product} />
        </Card>
      ))}
    </Excerpt>
  );
}
