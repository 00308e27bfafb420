import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components/index.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { useMember } from '../../redux/hooks.ts';
import { KIND_GLYPHS } from './kinds.ts';
import { RequestList } from './RequestList.tsx';

function OwnRequests({
  kind,
  onAdd,
}: {
  kind: 'claim' | 'stock';
  onAdd: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { user } = useMember();
  return (
    <Screen
      title={t(`requests.own.${kind}.title`)}
      footer={<Button label={t(`requests.own.${kind}.add`)} onPress={onAdd} />}
    >
      <RequestList
        query={{ kind, requester: user.id }}
        empty={
          <EmptyState
            glyph={KIND_GLYPHS[kind]}
            title={t(`requests.own.${kind}.none`)}
            hint={t(`requests.own.${kind}.noneHint`)}
          />
        }
      />
    </Screen>
  );
}

export function ClaimsScreen(): ReactElement {
  return (
    <OwnRequests
      kind="claim"
      onAdd={() => rootNavigation.navigate('NewClaim')}
    />
  );
}

export function StockRequestsScreen(): ReactElement {
  return (
    <OwnRequests
      kind="stock"
      onAdd={() => rootNavigation.navigate('NewStockRequest')}
    />
  );
}
