import { Injectable } from '@nestjs/common';
import {
  MAX_PHOTO_KILOBYTES,
  type Resident,
  type ResidentPhoto,
} from '@santun/domain/residents';
import { message } from '@santun/domain/text';
import { FilesService } from '../files/files.service.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { invalid, notFound } from '../platform/http/problem.ts';

@Injectable()
export class PhotosService {
  constructor(private readonly files: FilesService) {}

  /** The image itself, because a phone keeps it for longer than a link lasts. */
  async read(
    scope: MemberScope,
    { photo_id }: Resident,
  ): Promise<ResidentPhoto> {
    if (!photo_id) throw notFound();
    const { media_type, content } = await this.files.read(scope, photo_id);
    return {
      id: photo_id,
      uri: `data:${media_type};base64,${content.toString('base64')}`,
    };
  }

  async adopt(
    scope: MemberScope,
    residentId: string,
    fileId: string,
  ): Promise<void> {
    const { size } = await this.files.attach(scope, {
      fileId,
      recordId: residentId,
      field: 'photo_id',
      kind: 'photo',
    });
    if (size > MAX_PHOTO_KILOBYTES * 1024)
      throw invalid({
        photo_id: message('residents.photoTooLarge', {
          max: MAX_PHOTO_KILOBYTES,
        }),
      });
  }

  async discard(scope: MemberScope, { photo_id }: Resident): Promise<void> {
    if (photo_id) await this.files.discard(scope, [photo_id]);
  }
}
