import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestAttachmentQuery } from '../../api/requests.ts';
import { Divider, Screen } from '../../components/index.ts';
import { rootNavigation, type RouteProps } from '../../navigation/routes.ts';
import { FileRow, FileView } from '../files/FileView.tsx';

export function AttachmentRow({
  id,
  title,
}: {
  id: string;
  title: string;
}): ReactElement {
  return (
    <>
      <Divider />
      <FileRow
        reading={useRequestAttachmentQuery(id)}
        title={title}
        onOpen={() => rootNavigation.navigate('RequestAttachment', { id })}
      />
    </>
  );
}

export function AttachmentScreen({
  route,
}: RouteProps<'RequestAttachment'>): ReactElement {
  const { t } = useTranslation();
  const title = t('requests.attachment');
  return (
    <Screen title={title}>
      <FileView
        reading={useRequestAttachmentQuery(route.params.id)}
        title={title}
      />
    </Screen>
  );
}
