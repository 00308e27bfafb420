import type { Amendable } from '@santun/domain/amendments';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Sheet } from '../../components/index.ts';
import { RecordChanges, RecordFailure } from './RecordChanges.tsx';
import { StrikeSheet } from './StrikeSheet.tsx';
import type { Amending } from './useAmend.ts';

interface Props<Content, Stored extends Amendable<Content>> extends Amending<
  Content,
  Stored
> {
  title: string;
  /** Opens the form that corrects it. */
  onAmend: () => void;
  onClose: () => void;
  /** What the record says now. */
  children: ReactNode;
}

/** A record in full, with its history and the ways of changing it. */
export function RecordSheet<Content, Stored extends Amendable<Content>>({
  title,
  onAmend,
  onClose,
  children,
  ...amending
}: Props<Content, Stored>): ReactElement {
  const [isStriking, setIsStriking] = useState(false);
  if (isStriking) return <StrikeSheet {...amending} onClose={onClose} />;
  return (
    <Sheet title={title} subtitle={amending.resident.name} onClose={onClose}>
      <RecordFailure record={amending.record} />
      {children}
      <RecordChanges
        {...amending}
        onAmend={() => {
          onClose();
          onAmend();
        }}
        onStrike={() => setIsStriking(true)}
      />
    </Sheet>
  );
}
