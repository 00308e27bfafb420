import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ink } from '../theme/index.ts';
import { Column } from './Layout.tsx';
import { Typography } from './Typography.tsx';

interface Props {
  label: string;
  /** A blank one reads "Not recorded". */
  value: string | null | undefined;
  ink?: Ink;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function Fact({ label, value, ink, grow }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap={2} grow={grow}>
      <Typography variant="small" ink="muted">
        {label}
      </Typography>
      <Typography
        variant={value ? 'strong' : 'body'}
        ink={value ? ink : 'muted'}
      >
        {value || t('common.notRecorded')}
      </Typography>
    </Column>
  );
}
