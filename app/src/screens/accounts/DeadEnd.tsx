import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/index.ts';
import { WelcomeFrame } from './WelcomeFrame.tsx';

/** Says why a signed-out flow cannot go on. */
export function DeadEnd(words: { title: string; hint: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <WelcomeFrame {...words}>
      <Button
        label={t('accounts.backToSignIn')}
        onPress={() => navigation.goBack()}
      />
    </WelcomeFrame>
  );
}
