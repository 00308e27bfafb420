import { useNavigation } from '@react-navigation/native';
import { differingFrom } from '@santun/domain/amendments';
import { pastOnly } from '@santun/domain/core';
import type { Resident } from '@santun/domain/residents';
import {
  correctedReadingSchema,
  raisesNewConcern,
  VITALS,
  type ReadingFields,
  type VitalReading,
} from '@santun/domain/vitals';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clock } from '../../api/client.ts';
import { useVitalReadingQuery } from '../../api/vitals.ts';
import { Card, InstantField, Loaded, useForm } from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { rejectedWrite } from '../../offline/queue.ts';
import { ReasonCard } from '../amendments/ReasonCard.tsx';
import { ofResident, recordIn } from '../amendments/recordIn.ts';
import { StandingVersion } from '../amendments/StandingVersion.tsx';
import { useAmend } from '../amendments/useAmend.ts';
import { ForResident } from '../residents/ForResident.tsx';
import { draftOf } from './draft.ts';
import { SavedReading } from './SavedReading.tsx';
import { useDescribeReading } from './useDescribeReading.ts';
import { useVitals } from './useVitals.ts';
import { VitalsForm } from './VitalsForm.tsx';

interface Props {
  resident: Resident;
  /** The id of a rejected write to start from. */
  fix?: string;
}

function AmendVitals({
  resident,
  record,
  fix,
}: Props & { record: VitalReading }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describe = useDescribeReading();
  const amend = useAmend({
    kind: VITALS,
    resident,
    record,
    describe,
  });
  const [isAbnormal, setIsAbnormal] = useState(false);
  const form = useForm({
    worksOffline: true,
    schema: differingFrom(
      VITALS.contentOf(record),
      pastOnly('taken_at', () => clock.now(), correctedReadingSchema),
    ),
    draft: draftOf(rejectedWrite<ReadingFields>(fix)?.body ?? record),
    onSubmit: async ({ reason, ...content }, id) => {
      await amend({ id, reason, content, replaces: fix });
      if (raisesNewConcern(record, { ...record, ...content }))
        setIsAbnormal(true);
      else navigation.goBack();
    },
  });
  if (isAbnormal) return <SavedReading resident={resident} id={record.id} />;
  return (
    <VitalsForm
      form={form}
      title={t('vitals.amend')}
      resident={resident}
      spo2Scale={record.spo2_scale}
      notice={fix ? <StandingVersion text={describe(record)} /> : null}
    >
      <Card>
        <InstantField
          form={form}
          name="taken_at"
          label={t('vitals.takenAt')}
          required
        />
      </Card>
      <ReasonCard form={form} />
    </VitalsForm>
  );
}

function FoundReading({
  recordId,
  ...props
}: Props & { recordId: string }): ReactElement {
  const { t } = useTranslation();
  const alone = ofResident(useVitalReadingQuery(recordId), props.resident.id);
  return (
    <Loaded
      reading={recordIn(useVitals(props.resident), recordId, alone)}
      screenTitle={t('vitals.amend')}
    >
      {record => <AmendVitals {...props} record={record} />}
    </Loaded>
  );
}

export function AmendVitalsScreen({
  route,
}: RouteProps<'AmendVitals'>): ReactElement {
  const { t } = useTranslation();
  const { id, ...params } = route.params;
  return (
    <ForResident title={t('vitals.amend')} residentId={id}>
      {resident => <FoundReading {...params} resident={resident} />}
    </ForResident>
  );
}
