import { describeCare, describeFluids } from '@santun/domain/daily-care';
import {
  COUNTED_CARE,
  type CareSummary,
  type HandedDose,
  type HandoverItem,
} from '@santun/domain/handover';
import { accountOf } from '@santun/domain/incidents';
import { orderInFull } from '@santun/domain/medication';
import { dotted } from '@santun/domain/text';
import {
  describeConcerns,
  describeFinding,
  findingsOf,
  needsNurse,
} from '@santun/domain/vitals';
import Activity from 'lucide-react-native/icons/activity';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import DoorOpen from 'lucide-react-native/icons/door-open';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import type { Glyph } from '../../components/index.ts';
import { i18n, say } from '../../i18n/i18n.ts';
import { labelled } from '../../i18n/phrases.ts';
import type { Format } from '../../i18n/useFormat.ts';
import { KIND_GLYPHS } from '../incidents/wording.ts';
import { concernName } from '../medication/wording.ts';
import type { ResidentTab } from '../residents/ResidentScreen.tsx';
import { wardName } from './names.ts';

export interface Line {
  glyph: Glyph;
  title: string;
  /** Blank ones are left out. */
  details: (string | false | null | undefined)[];
  /** Where the resident's record has more. */
  tab: ResidentTab;
}

function doseTitle({ status, as_needed, absence }: HandedDose): string {
  if (status === 'given' && as_needed) return i18n.t('handover.asNeeded');
  if (status === 'held' && absence) return i18n.t('handover.heldAway');
  return i18n.t(`medication.statuses.${status}`);
}

export function lineOf(item: HandoverItem, format: Format): Line {
  const { t } = i18n;
  switch (item.type) {
    case 'incident':
      return {
        tab: 'incidents',
        glyph: KIND_GLYPHS[item.incident.kind],
        title: t(`incidents.kinds.${item.incident.kind}`),
        details: [
          ...accountOf(item.incident, format),
          ...item.follow_ups.map(words =>
            labelled(t('incidents.entries.follow_up'), words),
          ),
        ],
      };
    case 'vitals': {
      const { reading } = item;
      const isAbnormal = needsNurse(reading);
      const facts = isAbnormal
        ? describeConcerns(reading)
        : findingsOf(reading).map(finding => describeFinding(reading, finding));
      return {
        tab: 'vitals',
        glyph: Activity,
        title: t(isAbnormal ? 'handover.flagged' : 'handover.corrected'),
        details: [dotted(...facts.map(say))],
      };
    }
    case 'dose': {
      const { drug, dose, reason, effect, concerns } = item.dose;
      const outcome = effect && t(`medication.statuses.${effect}`);
      return {
        tab: 'mar',
        glyph: Pill,
        title: doseTitle(item.dose),
        details: [
          dotted(drug, dose, reason, outcome, ...concerns.map(concernName)),
        ],
      };
    }
    case 'order': {
      const [now, before] = [item.order, item.before].map(
        order =>
          order && dotted(orderInFull(order, format), order.instructions),
      );
      return {
        tab: 'mar',
        glyph: ClipboardPen,
        title: t(`handover.orders.${item.change}`),
        details: [now, before && t('handover.was', { before }), item.reason],
      };
    }
    case 'note':
      return {
        tab: 'notes',
        glyph: NotebookPen,
        title: t(`notes.titles.${item.note.type}`),
        details: [item.note.body],
      };
    case 'care':
      return {
        tab: 'care',
        glyph: HandHeart,
        title: dotted(...describeCare(item.care).map(say)),
        details: [
          item.care.remark,
          item.is_replaced && t('dailyCare.replaced'),
        ],
      };
    case 'move':
      return {
        tab: 'profile',
        glyph: DoorOpen,
        title: t('handover.movedTo', { ward: wardName(item.to) }),
        details: [t('handover.was', { before: wardName(item.from) })],
      };
    case 'presence':
      return {
        tab: 'profile',
        glyph: DoorOpen,
        title: t(`handover.presence.${item.change}`),
        details: [
          dotted(
            item.reason && t(`residents.reasons.${item.reason}`),
            item.note,
          ),
        ],
      };
  }
}

export function describeSummary(care: CareSummary): string {
  const { t } = i18n;
  return dotted(
    ...care.meals.map(
      ({ meal, detail }) =>
        meal &&
        detail &&
        labelled(
          t(`dailyCare.meals.${meal}`),
          t(`dailyCare.details.${detail}`),
        ),
    ),
    ...describeFluids(care.fluids).map(say),
    ...COUNTED_CARE.map(
      kind =>
        care[kind] > 0 && t(`handover.care.${kind}`, { count: care[kind] }),
    ),
  );
}
