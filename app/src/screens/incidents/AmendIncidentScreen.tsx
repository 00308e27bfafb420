import { useNavigation } from '@react-navigation/native';
import { differingFrom } from '@santun/domain/amendments';
import { correctedIncidentSchema, INCIDENTS } from '@santun/domain/incidents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, useForm } from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { rejectedWrite } from '../../offline/queue.ts';
import { ReasonCard } from '../amendments/ReasonCard.tsx';
import { StandingVersion } from '../amendments/StandingVersion.tsx';
import { useAmend } from '../amendments/useAmend.ts';
import { draftOf, untilNow, type Draft } from './form/draft.ts';
import { IncidentForm } from './form/IncidentForm.tsx';
import { useAmending } from './useAmending.ts';
import { useIncident, type LocalIncident } from './useIncidents.ts';

function AmendIncident({
  incident,
  fix,
}: {
  incident: LocalIncident;
  fix?: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amending = useAmending(incident);
  const amend = useAmend(amending);
  const standing = INCIDENTS.contentOf(incident);
  const form = useForm({
    worksOffline: true,
    schema: untilNow(differingFrom(standing, correctedIncidentSchema)),
    draft: draftOf(rejectedWrite<Draft>(fix)?.body ?? standing),
    onSubmit: async ({ reason, ...content }, id) => {
      await amend({ id, reason, content, replaces: fix });
      navigation.goBack();
    },
  });
  return (
    <IncidentForm
      form={form}
      title={t('incidents.amend')}
      residentId={incident.resident_id}
      opening={
        fix ? <StandingVersion text={amending.describe(incident)} /> : null
      }
      ending={<ReasonCard form={form} />}
    />
  );
}

export function AmendIncidentScreen({
  route: { params },
}: RouteProps<'AmendIncident'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Loaded reading={useIncident(params.id)} screenTitle={t('incidents.amend')}>
      {incident => <AmendIncident incident={incident} fix={params.fix} />}
    </Loaded>
  );
}
