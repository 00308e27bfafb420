import type { PickedFile } from './pickedFile.ts';

/** A file's bytes in base64, for keeping. Its address would not outlast a restart. */
export async function readPicked({ part, uri }: PickedFile): Promise<string> {
  const blob = part instanceof Blob ? part : await (await fetch(uri)).blob();
  const reader = new FileReader();
  await new Promise((resolve, reject) => {
    reader.onload = resolve;
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
  return (reader.result as string).replace(/^[^,]*,/, '');
}
