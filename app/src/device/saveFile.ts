import { downloadFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import { ApiError, UNREACHABLE } from '../api/failure.ts';
import { temporaryPath } from './temporaryFiles.ts';

interface NamedFile {
  name: string;
  type: string;
}

export interface TextFile extends NamedFile {
  text: string;
}

export interface LinkedFile extends NamedFile {
  url: string;
}

export async function download(fromUrl: string, toFile: string): Promise<void> {
  const result = await downloadFile({ fromUrl, toFile }).promise.catch(
    () => undefined,
  );
  if (result?.statusCode !== 200) throw new ApiError(UNREACHABLE);
}

/** Asks where to keep the file. False: the person changed their mind. */
async function save(
  { name, type }: NamedFile,
  write: (path: string) => Promise<void>,
): Promise<boolean> {
  const path = await temporaryPath(name);
  await write(path);
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [encodeURI(`file://${path}`)],
      fileName: name,
      mimeType: type,
      copy: true,
    });
    if (error) throw new Error(error);
    return true;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return false;
    throw error;
  } finally {
    await unlink(path);
  }
}

export function saveTextFile(file: TextFile): Promise<boolean> {
  return save(file, path => writeFile(path, file.text, 'utf8'));
}

export function saveLinkedFile(file: LinkedFile): Promise<boolean> {
  return save(file, path => download(file.url, path));
}
