import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAcknowledgeAlertMutation } from '../../api/alerts.ts';
import { Button, useAction, type ButtonProps } from '../../components/index.ts';

export function AcknowledgeButton({
  alertId,
  variant,
}: Pick<ButtonProps, 'variant'> & { alertId: string }): ReactElement {
  const { t } = useTranslation();
  const [acknowledge] = useAcknowledgeAlertMutation();
  const { run, isBusy } = useAction(() => acknowledge(alertId).unwrap());
  return (
    <Button
      compact
      variant={variant}
      label={t('alerts.acknowledge')}
      busy={isBusy}
      onPress={() => run()}
    />
  );
}
