import { MAX_FILE_MEGABYTES } from '@santun/domain/files';
import { listFileName, MAX_IMPORT_ROWS } from '@santun/domain/imports';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Divider,
  Fact,
  IconDisc,
  ListRow,
  RowGroup,
  Section,
  Typography,
  useAction,
  type Action,
} from '../../components/index.ts';
import type { PickedFile } from '../../device/pickedFile.ts';
import { pickers } from '../../device/pickers';
import { formatNumber } from '../../i18n/numbers.ts';
import { StepScreen } from './StepScreen.tsx';
import { useCsvDownload } from './useCsvDownload.ts';
import type { Importing } from './useImport.ts';

export function useChooseFile(
  onChosen: (file: PickedFile) => Promise<void>,
): Action<[]> {
  return useAction(
    async () => {
      const [file] = await pickers.documents(['spreadsheet']);
      if (file) await onChosen(file);
    },
    { showsOwnFailure: true },
  );
}

export function FileStep({ list, open }: Importing): ReactElement {
  const { t } = useTranslation();
  const choosing = useChooseFile(open);
  const template = useCsvDownload(listFileName(list), {
    url: `/exports/${list}`,
    params: { template: true },
  });
  return (
    <StepScreen
      list={list}
      step="file"
      failure={choosing.failure}
      footer={
        <Button
          label={t('imports.chooseFile')}
          busy={choosing.isBusy}
          onPress={() => choosing.run()}
        />
      }
    >
      <Card>
        <ListRow
          leading={<IconDisc glyph={FileSpreadsheet} />}
          title={t('imports.ownList')}
          detail={t('imports.limits', {
            megabytes: MAX_FILE_MEGABYTES,
            rows: formatNumber(MAX_IMPORT_ROWS),
          })}
        />
        <Divider />
        <Fact label={t('imports.needed')} value={t(`imports.${list}.needed`)} />
        <Typography ink="muted">{t(`imports.${list}.hint`)}</Typography>
      </Card>
      <Card>
        <ListRow
          leading={<IconDisc glyph={Table} />}
          title={t('imports.template')}
          detail={t('imports.templateHint')}
        />
        <Button
          compact
          variant="secondary"
          glyph={Download}
          label={t('imports.downloadTemplate')}
          busy={template.isBusy}
          onPress={() => template.run()}
        />
      </Card>
    </StepScreen>
  );
}

export function SheetStep({
  importing: { list, open, goTo },
  file,
  sheets,
}: {
  importing: Importing;
  file: PickedFile;
  sheets: string[];
}): ReactElement {
  const { t } = useTranslation();
  const { run, isBusy, failure } = useAction(open, { showsOwnFailure: true });
  return (
    <StepScreen
      list={list}
      step="file"
      fileName={file.name}
      failure={failure}
      footer={
        <Button
          variant="secondary"
          label={t('imports.anotherFile')}
          busy={isBusy}
          onPress={() => goTo({ step: 'file' })}
        />
      }
    >
      <Section title={t('imports.whichSheet')}>
        <Typography ink="muted">{t('imports.whichSheetHint')}</Typography>
        <RowGroup>
          {sheets.map((name, index) => (
            <ListRow
              key={name}
              leading={<IconDisc glyph={Table} />}
              title={name}
              onPress={() => run(file, index + 1)}
            />
          ))}
        </RowGroup>
      </Section>
    </StepScreen>
  );
}
