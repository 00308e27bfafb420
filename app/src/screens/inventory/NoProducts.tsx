import CircleCheck from 'lucide-react-native/icons/circle-check';
import Package from 'lucide-react-native/icons/package';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Row } from '../../components/index.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { useCan } from '../../redux/hooks.ts';
import { ImportButton, SpreadsheetButton } from '../imports/ListActions.tsx';

export function AddProductButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Button
        grow
        label={t('inventory.add')}
        onPress={() => rootNavigation.navigate('AddProduct')}
      />
      <SpreadsheetButton list="products" />
    </Row>
  );
}

const GLYPHS = { none: Package, noMatch: SearchX, noneLow: CircleCheck };

export function NoProducts({
  why,
}: {
  why: keyof typeof GLYPHS;
}): ReactElement {
  const { t } = useTranslation();
  const canAdd = useCan('stock.write');
  return (
    <EmptyState
      glyph={GLYPHS[why]}
      title={t(`inventory.${why}`)}
      hint={t(
        why === 'none' && canAdd
          ? 'inventory.noneHintAdd'
          : `inventory.${why}Hint`,
      )}
    >
      {why === 'none' && canAdd && <ImportButton list="products" />}
    </EmptyState>
  );
}
