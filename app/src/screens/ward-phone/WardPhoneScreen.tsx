import { IDLE_MINUTES } from '@santun/domain/ward-phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Notice,
  Pill,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  Typography,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { deviceChanged } from '../../redux/device.ts';
import { useMember, useStoreValue } from '../../redux/hooks.ts';
import { store } from '../../redux/store.ts';
import { space } from '../../theme/index.ts';
import { SignOutButton } from '../accounts/SignOutButton.tsx';
import { HolderRow } from './HolderRow.tsx';
import { useHolder } from './useHolders.ts';

function IdleChoice(): ReactElement {
  const { t } = useTranslation();
  const chosen = useStoreValue(({ device }) => device.idleMinutes);
  return (
    <Section title={t('wardPhone.idle')}>
      <Card>
        <Row
          wrap
          role="radiogroup"
          aria-label={t('wardPhone.idle')}
          gap={space.sm}
        >
          {IDLE_MINUTES.map(idleMinutes => (
            <Pill
              key={idleMinutes}
              label={t('common.minutes', { minutes: idleMinutes })}
              selected={idleMinutes === chosen}
              onPress={() => store.dispatch(deviceChanged({ idleMinutes }))}
            />
          ))}
        </Row>
        <Typography variant="caption" ink="muted">
          {t('wardPhone.idleHint')}
        </Typography>
      </Card>
    </Section>
  );
}

export function WardPhoneScreen({
  navigation,
}: RouteProps<'WardPhone'>): ReactElement {
  const { t } = useTranslation();
  const { user } = useMember();
  const holders = useStoreValue(({ lock }) => lock.holders);
  const hasPin = useHolder(user.id) !== undefined;
  return (
    <Screen
      title={t('wardPhone.title')}
      footer={
        <Button
          variant={hasPin ? 'secondary' : 'primary'}
          label={t(hasPin ? 'wardPhone.changePin' : 'wardPhone.setPin')}
          onPress={() => navigation.navigate('SetPin')}
        />
      }
    >
      <ScrollBody>
        {holders.length > 0 && !hasPin && (
          <Notice tone="warning" text={t('wardPhone.noPinYet')} />
        )}
        <Card>
          <Typography variant="heading">
            {t(hasPin ? 'wardPhone.isOn' : 'wardPhone.offer')}
          </Typography>
          <Typography ink="muted">
            {t(hasPin ? 'wardPhone.isOnHint' : 'wardPhone.offerHint')}
          </Typography>
        </Card>
        {holders.length > 0 && (
          <>
            <IdleChoice />
            <Section title={t('wardPhone.holders')}>
              <RowGroup>
                {holders.map(({ me }) => (
                  <HolderRow key={me.id} person={me} />
                ))}
              </RowGroup>
            </Section>
          </>
        )}
        <SignOutButton compact variant="plain" userId={user.id} />
      </ScrollBody>
    </Screen>
  );
}
