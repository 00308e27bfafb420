import {
  asNeededEntry,
  asNeededUse,
  currentVersion,
  givingsOf,
  isActive,
  recentUse,
  type DoseSource,
  type MarEntry,
} from '@santun/domain/medication';
import type { Resident } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NIL as UNSAVED_ID } from 'uuid';
import { ListRow, RowGroup, StatusPill } from '../../../components/index.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { useNow, useToday } from '../../../offline/useNow.ts';
import { useResidentOrders } from '../useDoses.ts';
import { doseAndRoute } from '../wording.ts';

export function useAsNeeded(sources: readonly DoseSource[]): DoseSource[] {
  const today = useToday();
  const available = sources.filter(({ order }) => {
    const { pattern, start } = currentVersion(order);
    return pattern === 'as_needed' && start <= today && isActive(order, today);
  });
  return sortBy(available, [({ order }) => currentVersion(order).drug]);
}

/** The as-needed orders that can be given today. A tap gives the dose to record. */
export function AsNeededOrders({
  resident,
  sources,
  onTap,
}: {
  resident: Resident;
  sources: DoseSource[];
  onTap: (entry: MarEntry) => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const today = useToday();
  const others = useResidentOrders(resident.id);
  return (
    <RowGroup>
      {sources.map(source => {
        const { order } = source;
        const version = currentVersion(order);
        const use = asNeededUse(
          version,
          givingsOf(version, order, others, today),
          now,
        );
        return (
          <ListRow
            key={order.id}
            title={version.drug}
            detail={`${dotted(doseAndRoute(version), version.indication)}\n${recentUse(use, format)}`}
            onPress={() =>
              onTap(asNeededEntry(source, UNSAVED_ID, version.version, now))
            }
          >
            {use.nextAllowedAt ? (
              <StatusPill
                tone="warning"
                label={t('medication.asNeeded.notBefore', {
                  when: format.moment(use.nextAllowedAt),
                })}
              />
            ) : null}
          </ListRow>
        );
      })}
    </RowGroup>
  );
}
