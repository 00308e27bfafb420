import { awaitsWitness, mayWitness } from '@santun/domain/controlled-drugs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import {
  Button,
  Row,
  Typography,
  useAction,
  type Action,
} from '../../components/index.ts';
import { useActor, useCan } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';
import { useDrugWriter } from './drugWrites.ts';
import { DisputeForm } from './RemarkForms.tsx';
import type { PlacedLine } from './useRegisters.ts';

export function useWitnessing(): Action<[PlacedLine[]]> & {
  isMineToWitness: (placed: PlacedLine) => boolean;
} {
  const actor = useActor();
  const { remark } = useDrugWriter();
  const action = useAction(async (placed: PlacedLine[]) => {
    for (const { register, line } of placed)
      await remark(newId(), register, line, { verb: 'witness', note: '' });
  });
  return {
    ...action,
    isMineToWitness: ({ line }) =>
      awaitsWitness(line) && mayWitness(line, actor),
  };
}

/** Lets a second person confirm or dispute a line that awaits one. */
export function WitnessButtons(placed: PlacedLine): ReactElement {
  const { t } = useTranslation();
  const { run, isBusy, isMineToWitness } = useWitnessing();
  const [isDisputing, setIsDisputing] = useState(false);
  const isAsked = useCan('drugs.witness') && awaitsWitness(placed.line);
  return (
    <>
      {isMineToWitness(placed) ? (
        <Row gap={space.sm} align="stretch">
          <Button
            grow
            compact
            variant="danger"
            label={t('controlledDrugs.dispute.action')}
            onPress={() => setIsDisputing(true)}
          />
          <Button
            grow
            compact
            label={t('controlledDrugs.witness.confirm')}
            busy={isBusy}
            onPress={() => run([placed])}
          />
        </Row>
      ) : (
        isAsked && (
          <Typography variant="caption" ink="muted">
            {t('controlledDrugs.ownEntry')}
          </Typography>
        )
      )}
      {isDisputing && (
        <DisputeForm {...placed} onClose={() => setIsDisputing(false)} />
      )}
    </>
  );
}
