import type { TextFile } from './saveFile.ts';

// The browser reads the address some time after the click.
const KEEP_MS = 60_000;

export function saveTextFile({ name, type, text }: TextFile): Promise<boolean> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
  return Promise.resolve(true);
}
