import { useEffect } from 'react';

let unsavedForms = 0;

export const hasUnsavedTyping = (): boolean => unsavedForms > 0;

/** Lets a change of user, which closes every form, warn first. */
export function useUnsavedTyping(holdsTyping: boolean): void {
  useEffect(() => {
    if (!holdsTyping) return undefined;
    unsavedForms++;
    return () => void unsavedForms--;
  }, [holdsTyping]);
}
