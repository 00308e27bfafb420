import { inMarOrder, type MarEntry } from '@santun/domain/medication';
import { useMemo, type ReactElement } from 'react';
import { ResidentIdentity } from '../residents/ResidentIdentity.tsx';
import { DoseRows } from './doses/DoseRows.tsx';
import type { Stop } from './useRound.ts';

interface Props {
  stop: Stop;
  onTap: (entry: MarEntry) => void;
}

/** One resident's card on a round. */
export function RoundStop({
  stop: { resident, sources, entries },
  onTap,
}: Props): ReactElement {
  const heading = useMemo(
    () => <ResidentIdentity resident={resident} />,
    [resident],
  );
  return (
    <DoseRows
      heading={heading}
      resident={resident}
      sources={sources}
      entries={inMarOrder(entries)}
      onTap={onTap}
    />
  );
}
