import {
  RESET_CODE_LENGTH,
  RESET_CODE_MINUTES,
  resetCodeSchema,
  type ResetGrant,
} from '@santun/domain/accounts';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVerifyResetCodeMutation } from '../../api/accounts.ts';
import {
  Button,
  Card,
  SubmitButton,
  Typography,
  useAction,
  useForm,
} from '../../components/index.ts';
import { CodeField } from './CodeField.tsx';

const RESEND_AFTER_SECONDS = 60;

/** Read from the clock, because timers stop while the person is away in their mail app. */
function useSecondsSince(startMs: number): number {
  const [nowMs, setNowMs] = useState(startMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.round((nowMs - startMs) / 1000);
}

const asCountdown = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

interface Props {
  email: string;
  sentAtMs: number;
  onResend: () => Promise<void>;
  onVerified: (grant: ResetGrant) => void;
}

export function ResetCodeCard({
  email,
  sentAtMs,
  onResend,
  onVerified,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [verify] = useVerifyResetCodeMutation();
  const resend = useAction(onResend);
  const form = useForm({
    schema: resetCodeSchema,
    draft: { email, code: '' },
    onSubmit: async answer => onVerified(await verify(answer).unwrap()),
  });
  const elapsed = useSecondsSince(sentAtMs);
  const untilExpiry = RESET_CODE_MINUTES * 60 - elapsed;
  const untilResend = RESEND_AFTER_SECONDS - elapsed;

  return (
    <Card>
      <CodeField
        form={form}
        name="code"
        label={t('accounts.reset.code')}
        length={RESET_CODE_LENGTH}
      />
      <Typography
        role="timer"
        ink={untilExpiry > 0 ? 'muted' : 'danger'}
        centred
      >
        {untilExpiry > 0
          ? t('accounts.reset.expiresIn', { time: asCountdown(untilExpiry) })
          : t('accounts.reset.expired')}
      </Typography>
      <SubmitButton form={form} submitLabel={t('accounts.continue')} />
      {untilResend > 0 ? (
        <Typography variant="caption" ink="muted" centred>
          {t('accounts.reset.resendIn', { time: asCountdown(untilResend) })}
        </Typography>
      ) : (
        <Button
          compact
          variant="secondary"
          label={t('accounts.reset.resend')}
          busy={resend.isBusy}
          onPress={() => resend.run()}
        />
      )}
    </Card>
  );
}
