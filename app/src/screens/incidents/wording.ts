import {
  incidentFacts,
  type Harm,
  type IncidentContent,
  type IncidentEntry,
  type IncidentKind,
  type Telling,
} from '@santun/domain/incidents';
import { dotted } from '@santun/domain/text';
import Bandage from 'lucide-react-native/icons/bandage';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Pill from 'lucide-react-native/icons/pill';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Glyph } from '../../components/index.ts';
import { i18n, say } from '../../i18n/i18n.ts';
import { list } from '../../i18n/phrases.ts';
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

export function circumstancesOf({ circumstances }: IncidentContent): string {
  return list(
    circumstances.map(name => i18n.t(`incidents.circumstances.${name}`)),
  );
}

export function actionsTaken({
  actions,
  action_note,
}: IncidentContent): string {
  return dotted(
    list(actions.map(action => i18n.t(`incidents.actions.${action}`))),
    action_note,
  );
}

export function describeTelling(
  { party, name, at }: Telling,
  format: Format,
): string {
  return dotted(i18n.t(`incidents.parties.${party}`), name, format.moment(at));
}

function toldLines(told: Telling[], format: Format): string[] {
  return told.map(telling =>
    i18n.t('incidents.toldLine', { who: describeTelling(telling, format) }),
  );
}

export function describeEntry(
  { body, told }: Pick<IncidentEntry, 'body' | 'told'>,
  format: Format,
): string {
  return [body, ...toldLines(told, format)].filter(Boolean).join('\n');
}

/** A report in a few lines, less its kind and time. */
export function accountOf(content: IncidentContent, format: Format): string[] {
  return [
    dotted(...incidentFacts(content).map(say)),
    content.description,
    actionsTaken(content),
    ...toldLines(content.told, format),
  ].filter(Boolean);
}

export function describeIncident(
  content: IncidentContent,
  format: Format,
): string {
  const heading = dotted(
    i18n.t(`incidents.kinds.${content.kind}`),
    format.moment(content.occurred_at),
  );
  return [heading, ...accountOf(content, format)].join('\n');
}
