import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton.tsx';
import { Row } from './Layout.tsx';
import { Typography } from './Typography.tsx';

interface Props {
  label: string;
  onStep: (direction: -1 | 1) => void;
  isLast?: boolean;
}

/** Moves through days, weeks or months. */
export function Stepper({ label, onStep, isLast }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row spread wrap={false}>
      <IconButton
        filled
        glyph={ChevronLeft}
        label={t('common.previous')}
        onPress={() => onStep(-1)}
      />
      <Typography variant="heading" centred aria-live="polite">
        {label}
      </Typography>
      <IconButton
        filled
        glyph={ChevronRight}
        label={t('common.next')}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
