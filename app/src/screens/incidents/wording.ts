import {
  toldLines,
  type Harm,
  type IncidentEntry,
  type IncidentKind,
} from '@santun/domain/incidents';
import Bandage from 'lucide-react-native/icons/bandage';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Pill from 'lucide-react-native/icons/pill';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Glyph } from '../../components/index.ts';
import type { Format } from '../../i18n/useFormat.ts';
import type { Tone } from '../../theme/index.ts';

export const KIND_GLYPHS: Record<IncidentKind, Glyph> = {
  fall: PersonStanding,
  wound: Bandage,
  medication_error: Pill,
  other: TriangleAlert,
};

export const HARM_TONES: Record<Harm, Tone> = {
  none: 'neutral',
  minor: 'warning',
  unsure: 'warning',
  serious: 'danger',
};

export function describeEntry(
  { body, told }: Pick<IncidentEntry, 'body' | 'told'>,
  format: Format,
): string {
  return [body, ...toldLines(told, format)].filter(Boolean).join('\n');
}
