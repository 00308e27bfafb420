import { useNavigation } from '@react-navigation/native';
import { serverAddressSchema } from '@santun/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/failure.ts';
import { runsSantun } from '../../api/installation.ts';
import {
  Card,
  Column,
  Notice,
  SubmitButton,
  TextField,
  useForm,
} from '../../components/index.ts';
import { changeServer } from '../../redux/account.ts';
import { useStoreValue } from '../../redux/hooks.ts';
import { LanguageSwitch } from './Language.tsx';
import { useUnsentCount } from './useUnsentCount.ts';
import { WelcomeFrame } from './WelcomeFrame.tsx';

export function ServerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const current = useStoreValue(({ device }) => device.serverUrl);
  const count = useUnsentCount();
  const leave = current ? () => navigation.goBack() : undefined;
  const form = useForm({
    // The server that cannot be reached may be the one that is being left.
    worksOffline: true,
    schema: serverAddressSchema({ allowsHttp: __DEV__ }),
    draft: { address: current ?? '' },
    async onSubmit({ address }) {
      if (!(await runsSantun(address)))
        throw new ApiError({
          status: 404,
          code: 'not_santun',
          message: t('accounts.server.notSantun'),
        });
      if (address !== current) await changeServer(address);
      leave?.();
    },
  });
  return (
    <WelcomeFrame
      title={t('accounts.server.title')}
      hint={t('accounts.server.hint')}
      onBack={leave}
    >
      {count > 0 && (
        <Notice
          tone="warning"
          title={t('accounts.unsent', { count })}
          text={t('accounts.server.unsentHint')}
        />
      )}
      <Card>
        <TextField
          form={form}
          name="address"
          label={t('accounts.server.address')}
          placeholder="santun.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} submitLabel={t('accounts.server.connect')} />
      </Card>
      <Column align="center">
        <LanguageSwitch />
      </Column>
    </WelcomeFrame>
  );
}
