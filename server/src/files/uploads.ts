import {
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
  type FileKind,
} from '@santun/domain/files';
import { message, type Message } from '@santun/domain/text';
import type { FastifyRequest } from 'fastify';
import { Described } from '../platform/http/openapi.ts';
import { Problem } from '../platform/http/problem.ts';

const KINDS: Record<string, FileKind> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'photo',
  'image/png': 'photo',
  'image/webp': 'photo',
};

const refusal = (code: string, reason: Message): Problem =>
  new Problem(400, code, reason, { fields: { file: reason } });

const unreadable = (): never => {
  throw refusal('invalid', message('files.missing'));
};

/** Describes a route that calls `receive`. */
export const TakesFile = (): MethodDecorator =>
  Described(({ ApiBody, ApiConsumes }) => [
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: { file: { type: 'string', format: 'binary' } },
      },
    }),
  ]);

async function readFilePart(request: FastifyRequest): Promise<Buffer> {
  const part = await request
    .file({
      limits: { fileSize: MAX_FILE_BYTES, parts: 5, fieldSize: 1024 },
      throwFileSizeLimit: false,
    })
    .catch(unreadable);
  if (part?.fieldname !== 'file') return unreadable();
  const content = await part.toBuffer().catch(unreadable);
  if (part.file.truncated)
    throw new Problem(
      413,
      'too_large',
      message('files.tooLarge', { max: MAX_FILE_MEGABYTES }),
    );
  return content;
}

/** The bytes of a multipart request's `file`. */
export function receive(request: FastifyRequest): Promise<Buffer> {
  // Whatever is left unread would block the next request on this connection.
  return readFilePart(request).finally(() => request.raw.unpipe().resume());
}

/** Judges a file by its content alone: its name and declared type are only claims. */
export async function identify(
  content: Buffer,
): Promise<{ kind: FileKind; media_type: string }> {
  if (content.length === 0) throw refusal('empty_file', message('files.empty'));
  // A cut-off archive makes the detector throw.
  const { fileTypeFromBuffer } = await import('file-type');
  const detected = await fileTypeFromBuffer(content).catch(() => undefined);
  const media_type = detected?.mime ?? '';
  const kind = KINDS[media_type];
  if (kind) return { kind, media_type };
  throw refusal(
    'unsupported_file',
    message(
      media_type.startsWith('image/hei') ? 'files.heic' : 'files.unsupported',
    ),
  );
}
