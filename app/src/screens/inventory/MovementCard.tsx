import type { StockMovement } from '@santun/domain/inventory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row, Typography } from '../../components/index.ts';
import { formatNumber } from '../../i18n/numbers.ts';
import { useFormat } from '../../i18n/useFormat.ts';

function signed(delta: number): string {
  if (delta === 0) return '0';
  return `${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`;
}

export function MovementCard({
  movement: { reason, delta, qty_after, note, by_name, at },
}: {
  movement: StockMovement;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Row align="flex-start">
        <Column grow gap={2}>
          <Typography variant="strong">
            {t(`inventory.reasons.${reason}`)}
          </Typography>
          {note ? <Typography>{note}</Typography> : null}
          <Typography variant="caption" ink="muted">
            {format.moment(at)} · {by_name}
          </Typography>
        </Column>
        <Column gap={2} align="flex-end">
          <Typography variant="heading" ink={delta > 0 ? 'success' : 'ink'}>
            {signed(delta)}
          </Typography>
          <Typography variant="small" ink="muted">
            {t('inventory.left', { qty: formatNumber(qty_after) })}
          </Typography>
        </Column>
      </Row>
    </Card>
  );
}
