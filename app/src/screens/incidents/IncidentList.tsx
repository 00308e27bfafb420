import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardList,
  EmptyState,
  Footer,
} from '../../components/index.ts';
import { PartialListNotice } from '../amendments/PartialListNotice.tsx';
import { IncidentCard } from './IncidentCard.tsx';
import { useIncidents } from './useIncidents.ts';

export const LISTED_STATES = ['open', 'signed_off'] as const;
export type ListedState = (typeof LISTED_STATES)[number];

interface Props {
  residentId?: string;
  state?: ListedState;
  openId?: string;
  onOpen: (id: string) => void;
}

export function IncidentList({
  residentId,
  state,
  openId,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const incidents = useIncidents({ resident_id: residentId, state });
  return (
    <>
      <CardList
        key={state}
        reading={incidents.reading}
        items={incidents.records}
        header={<PartialListNotice {...incidents} />}
        renderItem={incident => (
          <IncidentCard
            incident={incident}
            isNamed={!residentId}
            selected={incident.id === openId}
            onPress={() => onOpen(incident.id)}
          />
        )}
        empty={
          <EmptyState
            glyph={ShieldCheck}
            title={t(`incidents.none.${state ?? 'all'}`)}
            hint={t('incidents.noneHint')}
          />
        }
      />
      <Footer>
        <Button
          label={t('incidents.report')}
          onPress={() =>
            navigation.navigate('ReportIncident', { resident: residentId })
          }
        />
      </Footer>
    </>
  );
}
