import {
  awaitsWitness,
  isQueried,
  type DrugLine,
} from '@santun/domain/controlled-drugs';
import type { MarEntry } from '@santun/domain/medication';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenRegistersQuery } from '../../api/controlled-drugs.ts';
import { StatusPill } from '../../components/index.ts';
import { linesWhere, useWithQueued, type PlacedLine } from './useRegisters.ts';
import { WitnessCard } from './WitnessCard.tsx';

interface Props {
  entry: MarEntry;
}

function useLinesOf(entry: MarEntry): PlacedLine[] {
  const register = useWithQueued(
    useOpenRegistersQuery().currentData?.find(
      ({ id }) => id === entry.medication_id,
    ),
  );
  return linesWhere(
    register ? [register] : [],
    ({ dose_id }) => dose_id === entry.id,
  );
}

/** Says that a dose is a controlled one or, more pressingly, what its entry waits for. */
export function ControlledMark({ entry }: Props): ReactElement {
  const { t } = useTranslation();
  const placed = useLinesOf(entry);
  const any = (test: (line: DrugLine) => boolean): boolean =>
    placed.some(({ line }) => test(line));
  const pill: ComponentProps<typeof StatusPill> = any(awaitsWitness)
    ? { tone: 'warning', label: t('controlledDrugs.awaitingWitness') }
    : any(isQueried)
      ? { tone: 'danger', label: t('controlledDrugs.marks.discrepancy') }
      : { label: t('controlledDrugs.controlled') };
  return <StatusPill glyph={LockKeyhole} {...pill} />;
}

/** A dose's entries in the register, to witness from its own sheet. */
export function DoseLines({ entry }: Props): ReactElement[] {
  return useLinesOf(entry).map(({ register, line }) => (
    <WitnessCard key={line.id} register={register} line={line} />
  ));
}
