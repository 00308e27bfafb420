import { listFileName, type ListName } from '@santun/domain/imports';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Sheet } from '../../components/index.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { useToday } from '../../offline/useNow.ts';
import { useCsvDownload } from './useCsvDownload.ts';

const SCREENS = {
  residents: 'ImportResidents',
  products: 'ImportProducts',
} as const;

interface Props {
  list: ListName;
}

export function ImportButton({
  list,
  onOpen,
}: Props & { onOpen?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      compact
      variant="secondary"
      glyph={Upload}
      label={t(`imports.${list}.import`)}
      onPress={() => {
        onOpen?.();
        rootNavigation.navigate(SCREENS[list]);
      }}
    />
  );
}

export function ExportButton({ list }: Props): ReactElement {
  const { t } = useTranslation();
  const { run, isBusy } = useCsvDownload(listFileName(list, useToday()), {
    url: `/exports/${list}`,
  });
  return (
    <Button
      compact
      variant="secondary"
      glyph={Download}
      label={t(`imports.${list}.export`)}
      busy={isBusy}
      onPress={() => run()}
    />
  );
}

/** Beside a list's Add button. */
export function SpreadsheetButton({ list }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <IconButton
        filled
        glyph={FileSpreadsheet}
        label={t('imports.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('imports.title')}
          subtitle={t(`imports.${list}.about`)}
          onClose={close}
        >
          <ImportButton list={list} onOpen={close} />
          <ExportButton list={list} />
        </Sheet>
      )}
    </>
  );
}
