import { Injectable } from '@nestjs/common';
import {
  MAX_FILE_BYTES,
  type FileKind,
  type FileLink,
  type StoredFile,
} from '@santun/domain/files';
import { message } from '@santun/domain/text';
import { addHours } from '@santun/domain/time';
import { and, eq, inArray, isNull, lt, sum } from 'drizzle-orm';
import { Database } from '../platform/database/database.ts';
import { found } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { invalid, notFound, tooOften } from '../platform/http/problem.ts';
import { Jobs } from '../platform/jobs.ts';
import { Signer } from '../platform/signer.ts';
import { fileContent, files } from './files.tables.ts';
import { identify } from './uploads.ts';

const LINK_MINUTES = 5;
const UNATTACHED_HOURS = 24;
const MAX_UNATTACHED_BYTES = 30 * MAX_FILE_BYTES;

const summary = { id: files.id, kind: files.kind, size: files.size };

interface LinkClaims {
  fileId: string;
  centreId: string;
  saveAs?: string;
  /** The server wrote it, so it is safe for a browser to show. */
  isOurOwn?: boolean;
}

interface FileContent {
  media_type: string;
  content: Buffer;
}

interface Attachment {
  fileId: string;
  recordId: string;
  /** The body's field, for the refusal. */
  field: string;
  /** Either kind will do unless one is named. */
  kind?: FileKind;
}

@Injectable()
export class FilesService {
  constructor(
    private readonly database: Database,
    private readonly signer: Signer,
    jobs: Jobs,
  ) {
    jobs.inEachCentre('unattached uploads', 60, ({ db, now }) =>
      db
        .delete(files)
        .where(
          and(
            isNull(files.attached_to),
            lt(files.uploaded_at, addHours(now, -UNATTACHED_HOURS)),
          ),
        ),
    );
  }

  async store(scope: MemberScope, content: Buffer): Promise<StoredFile> {
    const type = await identify(content);
    const [waiting] = await scope.db
      .select({ size: sum(files.size) })
      .from(files)
      .where(
        and(eq(files.uploaded_by, scope.userId), isNull(files.attached_to)),
      );
    if (Number(waiting?.size) + content.length > MAX_UNATTACHED_BYTES)
      throw tooOften(message('files.tooManyWaiting'));
    return found(
      await scope.db
        .insert(files)
        .values({
          ...type,
          content,
          size: content.length,
          centre_id: scope.centreId,
          uploaded_by: scope.userId,
          uploaded_at: scope.now,
        })
        .returning(summary),
    );
  }

  /** Gives an upload to a record. Only its uploader can, and only once. */
  async attach(
    { db, userId }: MemberScope,
    { fileId, recordId, field, kind }: Attachment,
  ): Promise<StoredFile> {
    const [file] = await db
      .update(files)
      .set({ attached_to: recordId })
      .where(
        and(
          eq(files.id, fileId),
          eq(files.uploaded_by, userId),
          isNull(files.attached_to),
        ),
      )
      .returning(summary);
    if (!file) throw invalid({ [field]: message('files.notAvailable') });
    if (kind && file.kind !== kind)
      throw invalid({ [field]: message(`files.needs.${kind}`) });
    return file;
  }

  /**
   * Call this only for someone who may see the record that the file belongs to.
   * `saveAs` names the download. It is readable in the link, so it names nobody.
   */
  async link(
    { db, centreId }: CentreScope,
    fileId: string,
    saveAs?: string,
    origin?: Pick<LinkClaims, 'isOurOwn'>,
  ): Promise<FileLink> {
    const { kind } = found(
      await db.select(summary).from(files).where(eq(files.id, fileId)),
    );
    const claims: LinkClaims = { fileId, centreId, saveAs, ...origin };
    const token = await this.signer.sign('file', claims, LINK_MINUTES);
    return { kind, url: `/files/content?token=${token}` };
  }

  /** Links that were already given out stop working too. */
  async discard({ db }: CentreScope, fileIds: string[]): Promise<void> {
    await db.delete(files).where(inArray(files.id, fileIds));
  }

  async read({ db }: CentreScope, fileId: string): Promise<FileContent> {
    return found(
      await db
        .select({ media_type: files.media_type, content: fileContent })
        .from(files)
        .where(eq(files.id, fileId)),
    );
  }

  async open(token: string): Promise<FileContent & LinkClaims> {
    const claims = await this.signer.verify<LinkClaims>(token, ['file']);
    if (!claims) throw notFound();
    const file = await this.database.asSystem(claims.centreId, scope =>
      this.read(scope, claims.fileId),
    );
    return { ...claims, ...file };
  }
}
