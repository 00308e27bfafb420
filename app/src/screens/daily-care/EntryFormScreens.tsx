import { useNavigation } from '@react-navigation/native';
import { differingFrom } from '@santun/domain/amendments';
import { pastOnly } from '@santun/domain/core';
import {
  CARE_KINDS,
  careEntrySchema,
  correctedCareSchema,
  DAILY_CARE,
  type CareEntry,
  type CareFields,
} from '@santun/domain/daily-care';
import type { Resident } from '@santun/domain/residents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clock } from '../../api/client.ts';
import { useCareEntryQuery } from '../../api/daily-care.ts';
import { Loaded, toast, useForm } from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import type { RouteProps, StackParams } from '../../navigation/routes.ts';
import { rejectedWrite } from '../../offline/queue.ts';
import { useToday } from '../../offline/useNow.ts';
import { ReasonCard } from '../amendments/ReasonCard.tsx';
import { ofResident, recordIn } from '../amendments/recordIn.ts';
import { StandingVersion } from '../amendments/StandingVersion.tsx';
import { useAmend } from '../amendments/useAmend.ts';
import { ForResident } from '../residents/ForResident.tsx';
import { draftOf, EntryForm, type Start } from './EntryForm.tsx';
import { useCareDays } from './useDailyCare.ts';
import { useRecordCare } from './useRecordCare.ts';
import { careInFull, kindName } from './wording.ts';

type About<Route extends keyof StackParams> = StackParams[Route] & {
  resident: Resident;
};

function RecordCare({
  resident,
  kind,
  fix,
}: About<'RecordCare'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const record = useRecordCare(resident);
  const rejected = rejectedWrite<Start>(fix);
  const start = rejected?.body ?? {
    kind: CARE_KINDS.find(name => name === kind) ?? 'meal',
  };
  const form = useForm({
    worksOffline: true,
    schema: pastOnly('occurred_at', () => clock.now(), careEntrySchema),
    draft: draftOf({
      ...start,
      occurred_at: start.occurred_at ?? rejected?.acted_at ?? clock.now(),
    }),
    onSubmit: async (fields, id) => {
      await record(id, fields, fix);
      toast(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <EntryForm form={form} title={kindName(start.kind)} resident={resident} />
  );
}

function AmendEntry({
  resident,
  record,
  fix,
}: About<'AmendCare'> & { record: CareEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const describe = (content: CareFields): string => careInFull(content, format);
  const amend = useAmend({ kind: DAILY_CARE, resident, record, describe });
  const form = useForm({
    worksOffline: true,
    schema: differingFrom(
      DAILY_CARE.contentOf(record),
      pastOnly('occurred_at', () => clock.now(), correctedCareSchema),
    ),
    draft: draftOf(rejectedWrite<Start>(fix)?.body ?? record),
    onSubmit: async ({ reason, ...content }, id) => {
      await amend({ id, reason, content, replaces: fix });
      navigation.goBack();
    },
  });
  return (
    <EntryForm
      form={form}
      title={t('dailyCare.amend')}
      resident={resident}
      notice={fix ? <StandingVersion text={describe(record)} /> : null}
    >
      <ReasonCard form={form} />
    </EntryForm>
  );
}

function AmendCare(props: About<'AmendCare'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { resident, recordId, day = today } = props;
  const entry = recordIn(
    useCareDays(resident, day, day),
    recordId,
    ofResident(useCareEntryQuery(recordId), resident.id),
  );
  return (
    <Loaded reading={entry} screenTitle={t('dailyCare.amend')}>
      {record => <AmendEntry {...props} record={record} />}
    </Loaded>
  );
}

export function RecordCareScreen({
  route: { params },
}: RouteProps<'RecordCare'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ForResident title={t('dailyCare.title')} residentId={params.id}>
      {resident => <RecordCare {...params} resident={resident} />}
    </ForResident>
  );
}

export function AmendCareScreen({
  route: { params },
}: RouteProps<'AmendCare'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ForResident title={t('dailyCare.amend')} residentId={params.id}>
      {resident => <AmendCare {...params} resident={resident} />}
    </ForResident>
  );
}
