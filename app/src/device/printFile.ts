import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { download, type LinkedFile } from './saveFile.ts';

const FOLDER = `${CachesDirectoryPath}/shared`;

export const PRINT_LABEL: 'printouts.printOrShare' | 'printouts.print' =
  'printouts.printOrShare';

/** Opens the share sheet, which lists the phone's printers with its other apps. */
export async function printFile({
  name,
  type,
  url,
}: LinkedFile): Promise<void> {
  // The other app reads the file after the sheet has closed, so it stays until the next one.
  if (await exists(FOLDER)) await unlink(FOLDER);
  await mkdir(FOLDER);
  const path = `${FOLDER}/${name}`;
  await download(url, path);
  await Share.open({ url: `file://${path}`, type, failOnCancel: false });
}
