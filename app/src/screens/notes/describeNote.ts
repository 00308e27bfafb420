import type { NoteContent } from '@santun/domain/notes';
import { i18n } from '../../i18n/i18n.ts';

export function describeNote({ type, body }: NoteContent): string {
  return `${i18n.t(`notes.titles.${type}`)}: ${body}`;
}
