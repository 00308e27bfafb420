import { useNavigation } from '@react-navigation/native';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerInfoQuery } from '../../api/installation.ts';
import { Button } from '../../components/index.ts';

export function InvitationButton({
  route,
}: {
  route: 'Invitation' | 'InvitationWithoutCentre' | 'InvitationInCentre';
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useServerInfoQuery().currentData?.sends_mail) return null;
  return (
    <Button
      compact
      variant="plain"
      glyph={MailOpen}
      label={t('accounts.invitation.have')}
      onPress={() => navigation.navigate(route)}
    />
  );
}
