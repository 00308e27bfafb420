import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../i18n/i18n.ts';
import { space } from '../theme/index.ts';
import { Button } from './Button.tsx';
import { Column } from './Layout.tsx';
import { Notice } from './Notice.tsx';
import { Sheet } from './Sheet.tsx';
import { Typography } from './Typography.tsx';
import { useAction } from './useAction.ts';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The sheet closes when this resolves, and shows why if it fails. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { run, isBusy, failure } = useAction(
    async () => {
      await onConfirm();
      onClose();
    },
    { showsOwnFailure: true },
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <Typography ink="muted">{text}</Typography>
      {failure && <Notice tone="danger" text={describeFailure(failure)} />}
      <Column gap={space.sm}>
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={isBusy}
          onPress={() => run()}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
        />
      </Column>
    </Sheet>
  );
}
