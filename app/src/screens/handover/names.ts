import type { ShiftKey } from '@santun/domain/handover';
import { dotted } from '@santun/domain/text';
import { i18n } from '../../i18n/i18n.ts';
import type { Format } from '../../i18n/useFormat.ts';

export function wardName(ward: string): string {
  return ward || i18n.t('residents.statuses.homecare');
}

export function shiftName({ day, shift }: ShiftKey, format: Format): string {
  return dotted(i18n.t(`handover.shifts.${shift}`), format.nearDay(day));
}
