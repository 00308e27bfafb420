import Share from 'react-native-share';
import { download, type LinkedFile } from './saveFile.ts';
import { temporaryPath } from './temporaryFiles.ts';

export const PRINT_LABEL: 'printouts.printOrShare' | 'printouts.print' =
  'printouts.printOrShare';

/** Opens the share sheet, which lists the phone's printers with its other apps. */
export async function printFile({
  name,
  type,
  url,
}: LinkedFile): Promise<void> {
  // The other app reads the file after the sheet has closed, so it stays until the user changes.
  const path = await temporaryPath(name);
  await download(url, path);
  await Share.open({ url: `file://${path}`, type, failOnCancel: false });
}
