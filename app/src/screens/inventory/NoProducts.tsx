import Package from 'lucide-react-native/icons/package';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components/index.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { useCan } from '../../redux/hooks.ts';

export function AddProductButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('inventory.add')}
      onPress={() => rootNavigation.navigate('AddProduct')}
    />
  );
}

export function NoProducts({
  isFiltered,
}: {
  isFiltered: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const canAdd = useCan('stock.write');
  return isFiltered ? (
    <EmptyState
      glyph={SearchX}
      title={t('inventory.noMatch')}
      hint={t('inventory.noMatchHint')}
    />
  ) : (
    <EmptyState
      glyph={Package}
      title={t('inventory.none')}
      hint={t(canAdd ? 'inventory.noneHintAdd' : 'inventory.noneHint')}
    />
  );
}
