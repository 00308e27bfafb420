import { string, type InferType, type StringSchema } from 'yup';
import { choice, isUuid, record, text } from '../core/index.ts';
import { LANGUAGES, message } from '../text/index.ts';

export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export type FileKind = 'photo' | 'pdf';

export interface StoredFile {
  id: string;
  kind: FileKind;
  size: number;
}

/** Opens one file for a few minutes, with no sign-in. */
export interface FileLink {
  /** A path on the server. */
  url: string;
  kind: FileKind;
}

export interface Upload extends StoredFile, FileLink {
  /** What a `receipt_path` or `file_path` takes. */
  path: string;
}

/** An upload's id. A form holds the file's local address here until the upload has finished. */
export function fileId(): StringSchema<string | undefined> {
  return string()
    .transform((value: unknown) => value || undefined)
    .lowercase()
    .test(
      'uploaded',
      message('files.stillUploading'),
      value => value === undefined || isUuid(value),
    );
}

export const downloadQuerySchema = record({ token: text(1000).required() });
export type DownloadQuery = InferType<typeof downloadQuerySchema>;

export const viewerQuerySchema = record({ language: choice(LANGUAGES) });
export type ViewerQuery = InferType<typeof viewerQuerySchema>;
