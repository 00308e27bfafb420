import type { FileKind } from '@santun/domain/files';

export interface PickedFile {
  name: string;
  /** Null when the phone does not say. */
  size: number | null;
  /** For showing a photo before it is uploaded. */
  uri: string;
  /** What this platform's `FormData` takes. */
  part: Blob;
}

export type PhotoSource = 'camera' | 'library';

/** Each resolves to no files when the person cancels. */
export interface Pickers {
  hasCamera: boolean;
  /** Scaled down, so that its longer side is at most `maxSide` pixels. */
  photo(
    source: PhotoSource,
    maxSide: number,
  ): Promise<PickedFile[] | 'refused'>;
  documents(
    kinds: (FileKind | 'spreadsheet')[],
    options?: { several: boolean },
  ): Promise<PickedFile[]>;
}
