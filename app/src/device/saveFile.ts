import {
  CachesDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';

export interface TextFile {
  name: string;
  type: string;
  text: string;
}

/** Asks where to keep the file. False: the person changed their mind. */
export async function saveTextFile({
  name,
  type,
  text,
}: TextFile): Promise<boolean> {
  const path = `${CachesDirectoryPath}/${name}`;
  await writeFile(path, text, 'utf8');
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
