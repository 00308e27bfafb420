import type { Me } from '@santun/domain/accounts';
import Building from 'lucide-react-native/icons/building';
import Check from 'lucide-react-native/icons/check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  IconDisc,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScrollBody,
  StatusPill,
  useAction,
  Column,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { chooseCentre } from '../../redux/account.ts';
import { useIsOnline, useMember, useStoreValue } from '../../redux/hooks.ts';
import { useInk } from '../../theme/index.ts';
import { InvitationButton } from './InvitationButton.tsx';
import { SignOutButton } from './SignOutButton.tsx';
import { WelcomeFrame } from './WelcomeFrame.tsx';

interface ListProps {
  user: Me;
  currentId?: string;
  onTap?: (centreId: string) => void;
}

function CentreList({ user, currentId, onTap }: ListProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [tappedId, setTappedId] = useState<string>();
  const choose = useAction(async (centreId: string) => {
    setTappedId(centreId);
    onTap?.(centreId);
    if (centreId !== currentId) await chooseCentre(user.id, centreId);
  });
  const spinner = (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={useInk('primary')}
    />
  );
  return (
    <>
      {!isOnline && (
        <Notice
          tone="warning"
          glyph={WifiOff}
          text={t('accounts.picker.offline')}
        />
      )}
      <RowGroup>
        {user.memberships.map(({ centre_id, centre_name, state, role }) => (
          <ListRow
            key={centre_id}
            leading={<IconDisc glyph={Building} />}
            title={centre_name}
            detail={`${t(`common.roles.${role}`)} · ${t(`accounts.states.${state}`)}`}
            trailing={choose.isBusy && centre_id === tappedId && spinner}
            onPress={() => choose.run(centre_id)}
          >
            {centre_id === currentId && (
              <StatusPill
                tone="success"
                glyph={Check}
                label={t('accounts.picker.current')}
              />
            )}
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}

export function ChooseCentreScreen(): ReactElement | null {
  const { t } = useTranslation();
  const user = useStoreValue(({ session }) => session.me);
  if (!user) return null;
  const hasCentres = user.memberships.length > 0;
  return (
    <WelcomeFrame
      title={t(hasCentres ? 'accounts.picker.title' : 'accounts.picker.none')}
      hint={
        hasCentres
          ? t('accounts.picker.hint')
          : t('accounts.picker.noneHint', { email: user.email })
      }
    >
      {hasCentres && <CentreList user={user} />}
      <Column align="center" gap={0}>
        <InvitationButton route="InvitationWithoutCentre" />
        <SignOutButton compact variant="plain" userId={user.id} />
      </Column>
    </WelcomeFrame>
  );
}

export function SwitchCentreScreen({
  route,
  navigation,
}: RouteProps<'SwitchCentre'>): ReactElement {
  const { t } = useTranslation();
  const { user, centre } = useMember();
  // A browser reopens its address in the new centre, so the address records the choice.
  const hasArrived = route.params?.to === centre.centre_id;
  useEffect(() => {
    if (hasArrived) navigation.goBack();
  }, [hasArrived, navigation]);
  return (
    <Screen title={t('accounts.picker.title')}>
      <ScrollBody>
        <CentreList
          user={user}
          currentId={centre.centre_id}
          onTap={to => navigation.setParams({ to })}
        />
        <InvitationButton route="InvitationInCentre" />
      </ScrollBody>
    </Screen>
  );
}
