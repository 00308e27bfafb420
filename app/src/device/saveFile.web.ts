import type { LinkedFile, TextFile } from './saveFile.ts';

// The browser reads the address some time after the click.
const KEEP_MS = 60_000;

export function saveLinkedFile({ name, url }: LinkedFile): Promise<boolean> {
  const link = document.createElement('a');
  link.href = url;
  link.download = name;
  link.click();
  return Promise.resolve(true);
}

export function saveTextFile({ name, type, text }: TextFile): Promise<boolean> {
  const url = URL.createObjectURL(new Blob([text], { type }));
  setTimeout(() => URL.revokeObjectURL(url), KEEP_MS);
  return saveLinkedFile({ name, type, url });
}
