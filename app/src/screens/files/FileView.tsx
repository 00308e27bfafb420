import type { FileLink } from '@santun/domain/files';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { Reading } from '../../api/reading.ts';
import {
  IconButton,
  ListRow,
  Loaded,
  Spinner,
  useAction,
} from '../../components/index.ts';
import { ServerPage } from '../../device/ServerPage';
import { useStoreValue } from '../../redux/hooks.ts';
import { Thumbnail } from './Thumbnail.tsx';

interface Props {
  /** A query made with `forFileLink`. */
  reading: Reading<FileLink>;
  title: string;
}

export const useServerUrl = (): string =>
  useStoreValue(({ device }) => device.serverUrl ?? '');

/** A PDF or a photo that fills a screen and can be zoomed. */
export function LinkView({
  link,
  title,
}: {
  link: FileLink;
  title: string;
}): ReactElement {
  const { i18n } = useTranslation();
  const serverUrl = useServerUrl();
  return (
    <ServerPage
      title={title}
      url={`${serverUrl}/files/viewer?language=${i18n.language}#${serverUrl}${link.url}`}
    />
  );
}

export function FileView({ reading, title }: Props): ReactElement {
  // The first fresh link is kept: another would reload the page, and ask for its password again.
  const [link, setLink] = useState<FileLink>();
  if (!link && reading.currentData && !reading.isFetching)
    setLink(reading.currentData);
  if (!link) return <Loaded reading={reading}>{() => <Spinner />}</Loaded>;
  return <LinkView link={link} title={title} />;
}

/** Has the device's browser download the file, by a fresh link. */
export function DownloadButton({
  freshLink,
}: {
  freshLink: () => Promise<FileLink>;
}): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();
  const { run, isBusy } = useAction(async () =>
    Linking.openURL(serverUrl + (await freshLink()).url),
  );
  return (
    <IconButton
      glyph={Download}
      label={t('files.download')}
      disabled={isBusy}
      onPress={() => run()}
    />
  );
}

/** A row with a file's thumbnail, which leads to the screen that holds its `FileView`. */
export function FileRow({
  reading,
  title,
  onOpen,
}: Props & { onOpen: () => void }): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();
  return (
    <Loaded compact reading={reading}>
      {({ kind, url }) => (
        <ListRow
          leading={<Thumbnail kind={kind} uri={serverUrl + url} />}
          title={title}
          detail={t(`files.attached.${kind}`)}
          onPress={() => {
            // The thumbnail's link may have expired by now.
            reading.refetch();
            onOpen();
          }}
        />
      )}
    </Loaded>
  );
}
