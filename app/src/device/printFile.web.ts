import type { LinkedFile } from './saveFile.ts';

export const PRINT_LABEL = 'printouts.print';

/** Opens the browser's own PDF viewer, which prints each page at its true size. */
export function printFile({ url }: LinkedFile): Promise<void> {
  window.open(url, '_blank', 'noopener');
  return Promise.resolve();
}
