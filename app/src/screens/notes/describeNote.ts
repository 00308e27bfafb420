import type { NoteContent } from '@santun/domain/notes';
import { i18n } from '../../i18n/i18n.ts';
import { labelled } from '../../i18n/phrases.ts';

export function describeNote({ type, body }: NoteContent): string {
  return labelled(i18n.t(`notes.titles.${type}`), body);
}
