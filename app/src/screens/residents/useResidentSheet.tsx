import type { Resident } from '@santun/domain/residents';
import { useState, type ComponentType, type ReactNode } from 'react';
import type { ResidentSheetProps } from './useResidentEdit.ts';

type ResidentSheet = ComponentType<ResidentSheetProps>;

/** The open sheet, to render, and a function that opens one. */
export function useResidentSheet(
  resident: Resident,
): [ReactNode, (Sheet: ResidentSheet) => void] {
  const [open, setOpen] = useState<{ Sheet: ResidentSheet }>();
  return [
    open && (
      <open.Sheet resident={resident} onClose={() => setOpen(undefined)} />
    ),
    Sheet => setOpen({ Sheet }),
  ];
}
