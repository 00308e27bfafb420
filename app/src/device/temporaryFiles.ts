import {
  mkdir,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as newId } from 'uuid';

// It ends in a slash on iOS only. On Android it is the app's whole cache.
const FOLDER = TemporaryDirectoryPath.replace(/\/$/, '');
const UNSENT_CRASH_REPORTS = 'sentry';

/** In a folder of its own: two residents' printouts can have one name. */
export async function temporaryPath(name: string): Promise<string> {
  const folder = `${FOLDER}/${newId()}`;
  await mkdir(folder);
  return `${folder}/${name}`;
}

/** Removes shared PDFs, and the copies of photos and files that the pickers and images leave. */
export async function clearTemporaryFiles(): Promise<void> {
  const entries = await readDir(FOLDER);
  await Promise.allSettled(
    entries
      .filter(({ name }) => name !== UNSENT_CRASH_REPORTS)
      .map(({ path }) => unlink(path)),
  );
}
