import {
  describeCare,
  isOverLimit,
  type CareConcern,
  type CareDetail,
  type CareEntry,
  type CareFields,
  type CareKind,
  type Meal,
  type NextTurn,
} from '@santun/domain/daily-care';
import { dotted } from '@santun/domain/text';
import { minutesBetween, type Instant } from '@santun/domain/time';
import Bed from 'lucide-react-native/icons/bed';
import Droplets from 'lucide-react-native/icons/droplets';
import GlassWater from 'lucide-react-native/icons/glass-water';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Toilet from 'lucide-react-native/icons/toilet';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import type { Glyph } from '../../components/index.ts';
import { i18n, say } from '../../i18n/i18n.ts';
import type { Format } from '../../i18n/useFormat.ts';
import type { Tone } from '../../theme/index.ts';
import type { Care } from './useDailyCare.ts';

export const KIND_GLYPHS: Record<CareKind, Glyph> = {
  meal: Utensils,
  drink: GlassWater,
  output: Droplets,
  bowels: Toilet,
  turn: Bed,
  bath: ShowerHead,
  weight: Weight,
};

export const CUP_VOLUMES = [50, 100, 150, 200, 250];

/** A few words, with a tone when they call for attention. */
export interface Remark {
  label: string;
  tone?: Tone;
}

export const kindName = (kind: CareKind): string =>
  i18n.t(`dailyCare.kinds.${kind}`);
export const mealName = (meal: Meal): string =>
  i18n.t(`dailyCare.meals.${meal}`);
export const detailName = (detail: CareDetail): string =>
  i18n.t(`dailyCare.details.${detail}`);
export const ml = (value: number | string): string =>
  i18n.t('dailyCare.ml', { value });
export const kg = (value: number | string): string =>
  i18n.t('dailyCare.kg', { value });

export function signed(value: number): string {
  return value < 0 ? `−${-value}` : `${value > 0 ? '+' : ''}${value}`;
}

export function careInBrief(care: CareFields): string {
  return dotted(...describeCare(care).map(say));
}

export function careInFull(care: CareFields, format: Format): string {
  return dotted(
    careInBrief(care),
    care.occurred_at && format.moment(care.occurred_at),
    care.remark,
  );
}

export function alreadyRecorded(entry: CareEntry, format: Format): string {
  return i18n.t('dailyCare.alreadyRecorded', {
    name: entry.author_name,
    what: careInBrief(entry),
    time: format.time(entry.acted_at),
  });
}

/** How much a resident whose fluids are restricted may still have. */
export function limitRemark({
  fluids,
  targets,
}: Pick<Care, 'fluids' | 'targets'>): Remark | undefined {
  const limit = targets.fluid_limit_ml;
  if (limit === null) return undefined;
  const isOver = isOverLimit(fluids, targets);
  return {
    tone: isOver ? 'danger' : 'warning',
    label: i18n.t(isOver ? 'dailyCare.fluids.over' : 'dailyCare.fluids.left', {
      limit: ml(limit),
      volume: ml(Math.abs(limit - fluids.in_ml)),
    }),
  };
}

export function turnRemark(
  { due_at, state }: NextTurn,
  now: Instant,
  format: Format,
): Remark {
  const label = i18n.t(`dailyCare.turns.${state}`, {
    time: format.time(due_at),
    late: format.duration(minutesBetween(due_at, now)),
  });
  const tones = {
    later: undefined,
    due: 'warning',
    overdue: 'danger',
  } as const;
  return { label, tone: tones[state] };
}

export function concernRemark(concern: CareConcern, care: Care): Remark {
  return {
    tone: concern === 'bowels' ? 'warning' : 'danger',
    label: i18n.t(`dailyCare.concerns.${concern}`, {
      taken: ml(care.fluids.in_ml),
      days: care.daysSinceBowels,
      percent: care.weightLoss?.percent,
    }),
  };
}
