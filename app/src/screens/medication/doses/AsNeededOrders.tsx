import {
  asNeededEntry,
  asNeededUse,
  currentVersion,
  givingsOf,
  isActive,
  recentUse,
  type DoseSource,
} from '@santun/domain/medication';
import type { Resident } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import { sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, StatusPill } from '../../../components/index.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { useNow, useToday } from '../../../offline/useNow.ts';
import { useResidentOrders } from '../useDoses.ts';
import { doseAndRoute } from '../wording.ts';
import { DoseForm } from './DoseForm.tsx';

const UNSAVED_ID = 'unsaved';

export function useAsNeeded(sources: readonly DoseSource[]): DoseSource[] {
  const today = useToday();
  const available = sources.filter(({ order }) => {
    const { pattern, start } = currentVersion(order);
    return pattern === 'as_needed' && start <= today && isActive(order, today);
  });
  return sortBy(available, [({ order }) => currentVersion(order).drug]);
}

/** The as-needed orders that can be given today. A tap opens the dose sheet. */
export function AsNeededOrders({
  resident,
  sources,
}: {
  resident: Resident;
  sources: DoseSource[];
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const today = useToday();
  const others = useResidentOrders(resident.id);
  const [openId, setOpenId] = useState<string>();
  const open = sources.find(({ order }) => order.id === openId);
  return (
    <>
      <RowGroup>
        {sources.map(({ order }) => {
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
              onPress={() => setOpenId(order.id)}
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
      {open && (
        <DoseForm
          resident={resident}
          source={open}
          entry={asNeededEntry(
            open,
            UNSAVED_ID,
            currentVersion(open.order).version,
            now,
          )}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
