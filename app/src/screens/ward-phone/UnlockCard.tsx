import type { Me } from '@santun/domain/accounts';
import {
  passwordOnlySchema,
  PIN_LENGTH,
  PIN_TRIES,
  pinSchema,
} from '@santun/domain/ward-phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/failure.ts';
import {
  Avatar,
  Button,
  Card,
  Column,
  Notice,
  PasswordField,
  SubmitButton,
  Typography,
  useForm,
} from '../../components/index.ts';
import { signIn, signOut } from '../../redux/account.ts';
import { unlock } from '../../redux/wardPhone.ts';
import { space } from '../../theme/index.ts';
import { CodeField } from '../accounts/CodeField.tsx';
import { useHolder } from './useHolders.ts';

function ByPassword({ person }: { person: Me }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: passwordOnlySchema,
    draft: { password: '' },
    async onSubmit({ password }) {
      const tokens = await signIn(
        { email: person.email, password },
        { keepsScreens: true },
      );
      // The sign-in screen is where a temporary password is replaced.
      if (tokens.must_change_password) await signOut(person.id);
    },
  });
  return (
    <>
      <PasswordField
        form={form}
        name="password"
        label={t('accounts.password')}
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} submitLabel={t('wardPhone.unlock')} />
    </>
  );
}

export function UnlockCard({ person }: { person: Me }): ReactElement {
  const { t } = useTranslation();
  const holder = useHolder(person.id);
  const triesLeft = holder ? PIN_TRIES - holder.wrongTries : 0;
  const [hasForgotten, setHasForgotten] = useState(false);
  const form = useForm({
    schema: pinSchema,
    draft: { pin: '' },
    async onSubmit({ pin }): Promise<void> {
      if (await unlock(person.id, pin)) return;
      form.reset();
      const message = t('wardPhone.wrongPin', { count: triesLeft - 1 });
      throw new ApiError({ status: 401, code: 'wrong_pin', message });
    },
  });
  // The last try is already counted while it is being judged.
  const canTry = triesLeft > 0 || form.isSaving;
  return (
    <Card>
      <Column align="center" gap={space.xs}>
        <Avatar name={person.full_name} size={64} />
        <Typography variant="title" role="heading" centred>
          {person.full_name}
        </Typography>
        <Typography ink="muted" centred>
          {t('wardPhone.isLocked')}
        </Typography>
      </Column>
      {!canTry && (
        <Notice
          tone="warning"
          text={t(holder ? 'wardPhone.noTries' : 'wardPhone.noPin')}
        />
      )}
      {canTry && !hasForgotten ? (
        <>
          <CodeField
            isSecret
            form={form}
            name="pin"
            label={t('wardPhone.yourPin')}
            length={PIN_LENGTH}
          />
          {form.problem ? <Notice tone="danger" text={form.problem} /> : null}
        </>
      ) : (
        <ByPassword person={person} />
      )}
      {canTry && (
        <Button
          compact
          variant="plain"
          label={t(hasForgotten ? 'wardPhone.usePin' : 'wardPhone.usePassword')}
          onPress={() => setHasForgotten(!hasForgotten)}
        />
      )}
    </Card>
  );
}
