import { strikeOf } from '@santun/domain/controlled-drugs';
import { dotted } from '@santun/domain/text';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Notice, Typography } from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { struckStyle } from '../amendments/RecordMarks.tsx';
import { LineMarks } from './LineRow.tsx';
import type { PlacedLine } from './useRegisters.ts';
import { WitnessButtons } from './WitnessButtons.tsx';
import { entryTitle } from './wording.ts';

/** What a colleague says happened, with no balance for the witness to go by. */
export function WitnessCard({
  register,
  line,
  heading,
}: PlacedLine & { heading?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const strike = strikeOf(line);
  return (
    <Card>
      {heading}
      <Column gap={2}>
        <Typography variant="button" style={strike && struckStyle}>
          {entryTitle(register, line)}
        </Typography>
        <Typography variant="caption" ink="muted">
          {dotted(format.moment(line.at), line.by_name)}
        </Typography>
        {line.note ? <Typography>{line.note}</Typography> : null}
      </Column>
      {strike && (
        <Notice
          tone="neutral"
          title={t('controlledDrugs.strike.by', { name: strike.by_name })}
          text={strike.note}
        />
      )}
      <LineMarks line={line} />
      <WitnessButtons register={register} line={line} />
    </Card>
  );
}
