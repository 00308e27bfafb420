import { StackActions, useNavigation } from '@react-navigation/native';
import {
  describeIncident,
  incidentSchema,
  type Report,
} from '@santun/domain/incidents';
import Building from 'lucide-react-native/icons/building';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  IconDisc,
  ListRow,
  Notice,
  useForm,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { rejectedWrite, useQueueWrite } from '../../offline/queue.ts';
import { ResidentChooser } from '../residents/ForResident.tsx';
import { draftOf, untilNow } from './form/draft.ts';
import { IncidentForm } from './form/IncidentForm.tsx';
import { PhotosField } from './form/PhotosField.tsx';
import type { TakenPhoto } from './PhotoButtons.tsx';
import { useMoveAdditions, useSubject } from './useSubject.ts';

function ReportForm({
  residentId,
  fix,
}: {
  residentId?: string;
  /** The id of a rejected report to start from. */
  fix?: string;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const queueWrite = useQueueWrite();
  const subject = useSubject(residentId);
  const [photos, setPhotos] = useState<TakenPhoto[]>([]);
  const moveAdditions = useMoveAdditions(fix);
  const form = useForm({
    worksOffline: true,
    schema: untilNow(incidentSchema),
    draft: draftOf(
      rejectedWrite<Report>(fix)?.body ?? { kind: residentId ? '' : 'other' },
    ),
    onSubmit: async (content, id) => {
      await queueWrite({
        id,
        kind: 'incidents.record',
        topic: 'incidents',
        subject: subject.id,
        url: '/incidents',
        body: { ...content, resident_id: residentId },
        summary: {
          title: t('incidents.writes.record', { name: subject.name }),
          detail: describeIncident(content, format),
        },
        fixLink: `incidents/new?fix=${id}`,
        replaces: fix,
      });
      await moveAdditions(id);
      for (const photo of photos)
        await subject.add('photo', { ...photo, body: { incident_id: id } });
      navigation.dispatch(StackActions.replace('Incident', { id }));
    },
  });
  return (
    <IncidentForm
      form={form}
      title={t('incidents.report')}
      submitLabel={t('incidents.send')}
      residentId={residentId}
      opening={<Notice tone="warning" text={t('incidents.helpFirst')} />}
      photos={<PhotosField photos={photos} onChange={setPhotos} />}
      ending={<Notice text={t('incidents.alertsNurses')} />}
    />
  );
}

export function ReportIncidentScreen({
  route: { params: { resident, fix } = {} },
}: RouteProps<'ReportIncident'>): ReactElement {
  const { t } = useTranslation();
  const [about, setAbout] = useState<Pick<Report, 'resident_id'> | undefined>(
    resident ? { resident_id: resident } : rejectedWrite<Report>(fix)?.body,
  );
  if (about) return <ReportForm residentId={about.resident_id} fix={fix} />;
  return (
    <ResidentChooser
      title={t('incidents.report')}
      onChoose={resident_id => setAbout({ resident_id })}
      header={
        <Card onPress={() => setAbout({})}>
          <ListRow
            leading={<IconDisc glyph={Building} size={52} />}
            title={t('incidents.noResident')}
          />
        </Card>
      }
    />
  );
}
