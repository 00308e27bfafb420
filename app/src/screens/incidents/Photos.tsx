import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIncidentPhotoQuery } from '../../api/incidents.ts';
import {
  Card,
  ListRow,
  Screen,
  Section,
  SyncMark,
} from '../../components/index.ts';
import { reportCrash } from '../../device/crashReports.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { queue } from '../../offline/queue.ts';
import type { QueuedWrite } from '../../offline/WriteQueue.ts';
import { useIsOnline } from '../../redux/hooks.ts';
import { FileRow, FileView } from '../files/FileView.tsx';
import { Thumbnail } from '../files/Thumbnail.tsx';
import { PhotoButtons, photoUri } from './PhotoButtons.tsx';
import type { LocalIncident } from './useIncidents.ts';
import { useSubject } from './useSubject.ts';

function UnsentPhoto({
  write,
  title,
}: {
  write: QueuedWrite;
  title: string;
}): ReactElement {
  const [attachment, setAttachment] = useState('');
  useEffect(() => {
    queue.attachmentOf(write).then(setAttachment, reportCrash);
  }, [write]);
  return (
    <ListRow
      leading={
        attachment ? (
          <Thumbnail kind="photo" uri={photoUri(attachment)} />
        ) : null
      }
      title={title}
    >
      <SyncMark write={write} />
    </ListRow>
  );
}

function SentPhoto({ id, title }: { id: string; title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const reading = useIncidentPhotoQuery(id, { skip: !isOnline });
  return isOnline ? (
    <FileRow
      reading={reading}
      title={title}
      onOpen={() => navigation.navigate('IncidentPhoto', { id })}
    />
  ) : (
    <ListRow title={title} detail={t('incidents.photosOffline')} />
  );
}

export function Photos({
  incident,
}: {
  incident: LocalIncident;
}): ReactElement | null {
  const { t } = useTranslation();
  const subject = useSubject(incident.resident_id);
  const { photos, struck } = incident;
  if (struck && photos.length === 0) return null;
  return (
    <Section title={t('incidents.fields.photos')}>
      <Card>
        {photos.map(({ id, write }, index) => {
          const title = t('incidents.photo', { number: index + 1 });
          return write && write.state !== 'sent' ? (
            <UnsentPhoto key={id} write={write} title={title} />
          ) : (
            <SentPhoto key={id} id={id} title={title} />
          );
        })}
        {!struck && (
          <PhotoButtons
            count={photos.length}
            onTake={photo =>
              subject.add('photo', {
                ...photo,
                body: { incident_id: incident.id },
              })
            }
          />
        )}
      </Card>
    </Section>
  );
}

export function IncidentPhotoScreen({
  route: { params },
}: RouteProps<'IncidentPhoto'>): ReactElement {
  const title = useTranslation().t('incidents.fields.photos');
  return (
    <Screen title={title}>
      <FileView reading={useIncidentPhotoQuery(params.id)} title={title} />
    </Screen>
  );
}
