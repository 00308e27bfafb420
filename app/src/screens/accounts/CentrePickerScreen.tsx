import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconDisc,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  useAction,
} from '../../components/index.ts';
import { chooseCentre } from '../../redux/account.ts';
import { useStoreValue } from '../../redux/hooks.ts';
import { WelcomeFrame } from './WelcomeFrame.tsx';

function CentreList(): ReactElement {
  const { t } = useTranslation();
  const me = useStoreValue(({ session }) => session.me);
  const choose = useAction(chooseCentre);
  return (
    <RowGroup>
      {me?.memberships.map(({ centre_id, centre_name, role }) => (
        <ListRow
          key={centre_id}
          leading={<IconDisc glyph={Building} />}
          title={centre_name}
          detail={t(`common.roles.${role}`)}
          onPress={() => choose.run(me.id, centre_id)}
        />
      ))}
    </RowGroup>
  );
}

export function ChooseCentreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WelcomeFrame
      title={t('accounts.chooseCentre')}
      hint={t('accounts.chooseCentreHint')}
    >
      <CentreList />
    </WelcomeFrame>
  );
}

export function SwitchCentreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('accounts.chooseCentre')}>
      <ScrollBody>
        <CentreList />
      </ScrollBody>
    </Screen>
  );
}
