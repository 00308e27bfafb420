import { inMarOrder, type MarEntry } from '@santun/domain/medication';
import { memo, useMemo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { ResidentIdentity } from '../residents/ResidentIdentity.tsx';
import { DoseRows } from './doses/DoseRows.tsx';
import type { Stop } from './useRound.ts';

interface Props {
  stop: Stop;
  onTap: (entry: MarEntry) => void;
}

const isUnchanged = (before: Props, after: Props): boolean =>
  before.onTap === after.onTap &&
  before.stop.resident === after.stop.resident &&
  shallowEqual(before.stop.entries, after.stop.entries);

/** One resident's card on a round. A dose given to another does not draw it again. */
export const RoundStop = memo(function RoundStop({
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
}, isUnchanged);
