import { inMarOrder, type MarEntry } from '@santun/domain/medication';
import type { Resident } from '@santun/domain/residents';
import Tablets from 'lucide-react-native/icons/tablets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Loaded,
  ReadingAge,
  Screen,
  ScrollBody,
  Section,
} from '../../components/index.ts';
import { ForResident } from '../residents/ForResident.tsx';
import { AsNeededOrders, useAsNeeded } from './doses/AsNeededOrders.tsx';
import { DoseRows } from './doses/DoseRows.tsx';
import { DoseSheet } from './doses/DoseSheet.tsx';
import { useHeldDoses } from './useDoses.ts';

function AsNeededFor({ resident }: { resident: Resident }): ReactElement {
  const { t } = useTranslation();
  const { reading, orders } = useHeldDoses(resident.id);
  const available = useAsNeeded(orders);
  const recent = inMarOrder(
    orders
      .flatMap(({ entries }) => entries)
      .filter(({ as_needed }) => as_needed),
  );
  const [tapped, setTapped] = useState<MarEntry>();
  return (
    <Screen title={t('medication.asNeeded.give')} subtitle={resident.name}>
      <ScrollBody>
        <ReadingAge reading={reading} />
        <Loaded reading={reading}>
          {() =>
            available.length > 0 ? (
              <AsNeededOrders
                resident={resident}
                sources={available}
                onTap={setTapped}
              />
            ) : (
              <EmptyState
                glyph={Tablets}
                title={t('medication.asNeeded.none')}
                hint={t('medication.asNeeded.noneHint')}
              />
            )
          }
        </Loaded>
        {recent.length > 0 && (
          <Section title={t('medication.asNeeded.recent')}>
            <DoseRows
              resident={resident}
              entries={recent}
              sources={orders}
              onTap={setTapped}
            />
          </Section>
        )}
      </ScrollBody>
      {tapped && (
        <DoseSheet
          tapped={tapped}
          resident={resident}
          sources={orders}
          onClose={() => setTapped(undefined)}
        />
      )}
    </Screen>
  );
}

export function AsNeededScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ForResident title={t('medication.asNeeded.give')}>
      {resident => <AsNeededFor resident={resident} />}
    </ForResident>
  );
}
