import { noop } from 'es-toolkit';

export interface OtherTabs {
  /** Says that shared storage has changed. */
  tell: () => void;
  listen: (onChange: () => void) => () => void;
}

/** A phone runs one copy of the app. */
export const otherTabs: OtherTabs = { tell: noop, listen: () => noop };
