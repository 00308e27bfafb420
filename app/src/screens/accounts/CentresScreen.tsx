import { can } from '@santun/domain/access';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconDisc,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useMember } from '../../redux/hooks.ts';

export function CentresScreen({
  navigation,
}: RouteProps<'Centres'>): ReactElement {
  const { t } = useTranslation();
  const managed = useMember().user.memberships.filter(({ role }) =>
    can(role, 'centres.manage'),
  );
  return (
    <Screen
      title={t('accounts.centres.title')}
      subtitle={t('accounts.centres.hint')}
      footer={
        <Button
          label={t('accounts.centres.add')}
          onPress={() => navigation.navigate('AddCentre')}
        />
      }
    >
      <ScrollBody>
        <RowGroup>
          {managed.map(({ centre_id: id, centre_name, state }) => (
            <ListRow
              key={id}
              leading={<IconDisc glyph={Building} />}
              title={centre_name}
              detail={t(`accounts.states.${state}`)}
              onPress={() => navigation.navigate('EditCentre', { id })}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
