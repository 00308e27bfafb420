import { useIsFocused, useNavigation } from '@react-navigation/native';
import { loginSchema, type Login } from '@santun/domain/accounts';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerInfoQuery } from '../../api/installation.ts';
import {
  Button,
  Card,
  Column,
  EmailField,
  Notice,
  PasswordField,
  SubmitButton,
  useForm,
} from '../../components/index.ts';
import { fixedServerUrl } from '../../device/origin';
import {
  replaceTemporaryPassword,
  signIn,
  signOut,
} from '../../redux/account.ts';
import { useStoreValue } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';
import { UsePinButton } from '../ward-phone/UsePinButton.tsx';
import { InvitationButton } from './InvitationButton.tsx';
import { LanguageSwitch } from './Language.tsx';
import { NewPasswordCard } from './NewPassword.tsx';
import { WelcomeFrame } from './WelcomeFrame.tsx';

interface TemporarySignIn {
  userId: string;
  login: Login;
}

function SignInCard({
  onTemporary,
}: {
  onTemporary: (signIn: TemporarySignIn) => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    schema: loginSchema,
    draft: { email: '', password: '' },
    async onSubmit(login) {
      const { user_id, must_change_password } = await signIn(login);
      if (must_change_password) onTemporary({ userId: user_id, login });
    },
  });
  return (
    <Card>
      <EmailField
        form={form}
        name="email"
        label={t('accounts.email')}
        autoComplete="username"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        form={form}
        name="password"
        label={t('accounts.password')}
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} submitLabel={t('accounts.signIn')} />
      <Button
        compact
        variant="plain"
        label={t('accounts.reset.forgot')}
        onPress={() => navigation.navigate('ResetPassword')}
        style={styles.forgot}
      />
    </Card>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const serverUrl = useStoreValue(({ device }) => device.serverUrl);
  const { currentData: server } = useServerInfoQuery(undefined, {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: true,
  });
  const [temporary, setTemporary] = useState<TemporarySignIn>();

  if (temporary) {
    const { userId, login } = temporary;
    return (
      <WelcomeFrame
        title={t('accounts.chooseOwn')}
        hint={t('accounts.chooseOwnHint')}
        onBack={() => {
          setTemporary(undefined);
          void signOut(userId);
        }}
      >
        <NewPasswordCard
          submitLabel={t('accounts.saveAndSignIn')}
          onChosen={password =>
            replaceTemporaryPassword(userId, login, password)
          }
        />
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame title={t('accounts.welcome')} hint={t('accounts.signInHint')}>
      {server?.needs_setup && (
        <Notice
          title={t('accounts.setup.needed')}
          text={t('accounts.setup.neededHint')}
        />
      )}
      <SignInCard key={serverUrl} onTemporary={setTemporary} />
      <Column align="center" gap={space.xs}>
        <UsePinButton />
        <InvitationButton route="Invitation" />
        <LanguageSwitch />
        {fixedServerUrl === null && (
          <Button
            compact
            variant="plain"
            glyph={Server}
            label={t('accounts.server.change', {
              host: serverUrl?.replace('https://', ''),
            })}
            onPress={() => navigation.navigate('ChangeServer')}
          />
        )}
      </Column>
    </WelcomeFrame>
  );
}

const styles = StyleSheet.create({
  forgot: { marginVertical: -space.sm },
});
