import { useNavigation } from '@react-navigation/native';
import {
  actionsTaken,
  circumstancesOf,
  describeTelling,
  everyoneTold,
  stateOf,
} from '@santun/domain/incidents';
import Ambulance from 'lucide-react-native/icons/ambulance';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Divider,
  Fact,
  Loaded,
  ReadingAge,
  Screen,
  ScrollBody,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useCan, useMember } from '../../redux/hooks.ts';
import { NurseResponse } from '../alerts/NurseResponse.tsx';
import { RecordChanges, RecordFailure } from '../amendments/RecordChanges.tsx';
import { struckStyle } from '../amendments/RecordMarks.tsx';
import { StrikeSheet } from '../amendments/StrikeSheet.tsx';
import { PrintButton } from '../printouts/PrintButton.tsx';
import { FollowUps } from './FollowUps.tsx';
import { IncidentHeading } from './IncidentCard.tsx';
import { Photos } from './Photos.tsx';
import { SubjectIdentity } from './SubjectIdentity.tsx';
import { useAmending } from './useAmending.ts';
import {
  useIncident,
  useIsUnsent,
  useIsUntold,
  type LocalIncident,
} from './useIncidents.ts';
import { useSubject } from './useSubject.ts';

function Account({ incident }: { incident: LocalIncident }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const told = everyoneTold(incident).map(telling =>
    describeTelling(telling, format),
  );
  return (
    <Card>
      <IncidentHeading incident={incident} />
      <Divider />
      {incident.description ? (
        <Typography selectable style={incident.struck && struckStyle}>
          {incident.description}
        </Typography>
      ) : null}
      {incident.circumstances.length > 0 && (
        <Fact
          label={t('incidents.fields.circumstances')}
          value={circumstancesOf(incident, format)}
        />
      )}
      <Fact
        label={t('incidents.fields.actions')}
        value={actionsTaken(incident, format)}
      />
      <Fact
        label={t('incidents.fields.told')}
        value={told.join('\n') || t('incidents.nobodyTold')}
      />
    </Card>
  );
}

function Report({ incident }: { incident: LocalIncident }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subject = useSubject(incident.resident_id);
  const amending = useAmending(incident);
  const isUntold = useIsUntold(incident);
  const isAuthor = useMember().user.id === incident.author;
  const isOpen = stateOf(incident) === 'open';
  const followsAlert = (useCan('alerts.acknowledge') || isAuthor) && isOpen;
  const offersTransfer = useCan('printouts.make') && isOpen;
  const [isStriking, setIsStriking] = useState(false);
  const { id, resident_id } = incident;
  return (
    <>
      <RecordFailure record={incident} />
      {followsAlert && <NurseResponse recordId={id} queued={isUntold} />}
      <Card
        onPress={
          resident_id
            ? () => navigation.navigate('Resident', { id: resident_id })
            : undefined
        }
      >
        <SubjectIdentity subject={subject} />
      </Card>
      {offersTransfer && resident_id ? (
        <Button
          compact
          variant="secondary"
          glyph={Ambulance}
          label={t('printouts.kinds.transfer_sheet')}
          onPress={() =>
            navigation.navigate('Printout', {
              kind: 'transfer_sheet',
              resident_id,
            })
          }
        />
      ) : null}
      <Account incident={incident} />
      <Photos incident={incident} />
      <FollowUps incident={incident} />
      <RecordChanges
        {...amending}
        onAmend={() => navigation.navigate('AmendIncident', { id })}
        onStrike={() => setIsStriking(true)}
      />
      {isStriking && (
        <StrikeSheet {...amending} onClose={() => setIsStriking(false)} />
      )}
    </>
  );
}

/** Nothing is pinned here, or a second tap on "Send report" would land on it. */
export function IncidentDetail({
  id,
  isPane,
}: {
  id: string;
  isPane?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const reading = useIncident(id);
  const isPrintable = !useIsUnsent(id) && reading.currentData;
  return (
    <Screen
      title={t('incidents.one')}
      isPane={isPane}
      actions={isPrintable && <PrintButton kind="incident" id={id} />}
    >
      <ScrollBody>
        <ReadingAge reading={reading} />
        <Loaded reading={reading}>
          {incident => <Report incident={incident} />}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}

export function IncidentScreen({
  route: { params },
}: RouteProps<'Incident'>): ReactElement {
  return <IncidentDetail key={params.id} id={params.id} />;
}
