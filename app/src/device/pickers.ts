import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PickedFile, Pickers } from './pickedFile.ts';

const DOCUMENT_TYPES = {
  photo: types.images,
  pdf: types.pdf,
  // Apps give CSV files all sorts of types. The server says what is wrong with any other file.
  spreadsheet: types.allFiles,
};

function pickedFile(
  uri: string,
  name?: string | null,
  size?: number | null,
): PickedFile {
  // React Native's FormData streams a file from its address. The server finds the real type.
  const part = { uri, name: 'upload', type: 'application/octet-stream' };
  return {
    uri,
    name: name ?? '',
    size: size ?? null,
    part: part as unknown as Blob,
  };
}

/**
 * On iOS the image picker answers a refusal with a black viewfinder, so we ask first.
 * Android's camera app needs no permission of ours, as long as the manifest declares none.
 */
async function mayUseCamera(): Promise<boolean> {
  return (
    Platform.OS !== 'ios' ||
    (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED
  );
}

export const pickers: Pickers = {
  hasCamera: true,

  async photo(source, maxSide) {
    if (source === 'camera' && !(await mayUseCamera())) return 'refused';
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const { errorCode, assets = [] } = await launch({
      mediaType: 'photo',
      maxWidth: maxSide,
      maxHeight: maxSide,
      quality: 0.8,
      // Has iOS hand over a JPEG in place of a HEIC.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) return 'refused';
    return assets.flatMap(({ uri, fileName, fileSize }) =>
      uri ? [pickedFile(uri, fileName, fileSize)] : [],
    );
  },

  async documents(kinds, options) {
    try {
      const documents = await pick({
        type: kinds.map(kind => DOCUMENT_TYPES[kind]),
        allowMultiSelection: options?.several ?? false,
      });
      return documents.map(({ uri, name, size }) =>
        pickedFile(uri, name, size),
      );
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      )
        return [];
      throw error;
    }
  },
};
