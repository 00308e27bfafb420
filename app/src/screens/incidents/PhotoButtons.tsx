import { validate } from '@santun/domain/core';
import { MOST_PHOTOS, newPhotoSchema } from '@santun/domain/incidents';
import type { ReactElement } from 'react';
import { v4 as newId } from 'uuid';
import { toast, useAction } from '../../components/index.ts';
import type { PickedFile } from '../../device/pickedFile.ts';
import { readPicked } from '../../device/readPicked.ts';
import { say } from '../../i18n/i18n.ts';
import { paragraph } from '../../i18n/phrases.ts';
import { SourceButtons } from '../files/SourceButtons.tsx';

// Shows a wound's edges, and is still small enough for weak Wi-Fi.
const PHOTO_SIDE = 1280;

export interface TakenPhoto {
  id: string;
  /** In base64. */
  attachment: string;
}

export const photoUri = (attachment: string): string =>
  `data:image/jpeg;base64,${attachment}`;

/** Takes another photo, while the report has room for one. */
export function PhotoButtons({
  count,
  onTake,
}: {
  count: number;
  onTake: (photo: TakenPhoto) => unknown;
}): ReactElement | null {
  const { run } = useAction(async (file: PickedFile) => {
    const photo = { id: newId(), attachment: await readPicked(file) };
    const result = validate(newPhotoSchema, photo);
    if (result.ok) await onTake(photo);
    else toast(paragraph(Object.values(result.problems).map(say)), 'danger');
  });
  return count < MOST_PHOTOS ? (
    <SourceButtons maxSide={PHOTO_SIDE} onPick={run} />
  ) : null;
}
