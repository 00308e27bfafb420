import { useNavigation } from '@react-navigation/native';
import { pastOnly } from '@santun/domain/core';
import type { Resident } from '@santun/domain/residents';
import {
  needsNurse,
  readingSchema,
  type ReadingFields,
} from '@santun/domain/vitals';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clock } from '../../api/client.ts';
import { toast, useForm } from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { rejectedWrite, useQueueWrite } from '../../offline/queue.ts';
import { ForResident } from '../residents/ForResident.tsx';
import { draftOf } from './draft.ts';
import { SavedReading } from './SavedReading.tsx';
import { useDescribeReading } from './useDescribeReading.ts';
import { TakenEarlier, VitalsForm } from './VitalsForm.tsx';

function RecordVitals({
  resident,
  fix,
}: {
  resident: Resident;
  fix?: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queueWrite = useQueueWrite();
  const describe = useDescribeReading();
  const [abnormalId, setAbnormalId] = useState<string>();
  const { spo2_scale } = resident;
  const rejected = rejectedWrite<ReadingFields>(fix);
  const form = useForm({
    worksOffline: true,
    schema: pastOnly('taken_at', () => clock.now(), readingSchema),
    draft: draftOf({
      ...rejected?.body,
      taken_at: rejected?.body.taken_at ?? rejected?.acted_at,
    }),
    onSubmit: async (reading, id) => {
      await queueWrite({
        id,
        kind: 'vitals.record',
        topic: 'vitals',
        subject: resident.id,
        url: `/residents/${resident.id}/vitals`,
        body: reading,
        summary: {
          title: t('vitals.writes.record', { name: resident.name }),
          detail: describe(reading),
        },
        fixLink: `vitals/new?resident=${resident.id}&fix=${id}`,
        replaces: fix,
      });
      if (needsNurse({ ...reading, spo2_scale })) return setAbnormalId(id);
      toast(t('vitals.saved'));
      navigation.goBack();
    },
  });
  if (abnormalId) return <SavedReading resident={resident} id={abnormalId} />;
  return (
    <VitalsForm
      form={form}
      title={t('vitals.recordVitals')}
      resident={resident}
      spo2Scale={spo2_scale}
    >
      <TakenEarlier form={form} />
    </VitalsForm>
  );
}

export function RecordVitalsScreen({
  route: { params },
}: RouteProps<'RecordVitals'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ForResident title={t('vitals.recordVitals')} residentId={params?.resident}>
      {resident => <RecordVitals resident={resident} fix={params?.fix} />}
    </ForResident>
  );
}
