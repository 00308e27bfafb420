import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  IconDisc,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  Typography,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useMember } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';
import { NotificationSettings } from '../alerts/NotificationSettings.tsx';
import { LanguageSwitch } from './Language.tsx';
import { SignOutButton } from './SignOutButton.tsx';

export function SettingsScreen({
  navigation,
}: RouteProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { user } = useMember();
  return (
    <Screen
      title={t('accounts.settings')}
      footer={<SignOutButton variant="danger" userId={user.id} />}
    >
      <ScrollBody>
        <Section title={t('accounts.language')}>
          <Column gap={space.xs}>
            <LanguageSwitch />
            <Typography variant="caption" ink="muted">
              {t('accounts.languageHint')}
            </Typography>
          </Column>
        </Section>
        <Section title={t('common.menu.account')}>
          <RowGroup>
            <ListRow
              leading={<IconDisc glyph={KeyRound} />}
              title={t('accounts.changePassword')}
              detail={user.email}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          </RowGroup>
        </Section>
        <NotificationSettings />
      </ScrollBody>
    </Screen>
  );
}
