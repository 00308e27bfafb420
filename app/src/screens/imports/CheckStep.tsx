import {
  choiceLabel,
  headingOf,
  type ImportReport,
  type ListField,
} from '@santun/domain/imports';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Fact,
  FigureTile,
  Notice,
  ProgressBar,
  Row,
  useAction,
} from '../../components/index.ts';
import { say } from '../../i18n/i18n.ts';
import { formatNumber } from '../../i18n/numbers.ts';
import { labelled, list as listed } from '../../i18n/phrases.ts';
import { useChooseFile } from './FileSteps.tsx';
import { ReadRows, Remarks } from './ReportLists.tsx';
import { StepScreen } from './StepScreen.tsx';
import type { Importing, Preview } from './useImport.ts';

function Counts({ counts }: ImportReport): ReactElement {
  const { t } = useTranslation();
  return (
    <Row align="stretch">
      <FigureTile
        glyph={Plus}
        tone="success"
        figure={formatNumber(counts.new)}
        label={t('imports.new')}
      />
      <FigureTile
        glyph={CopyCheck}
        figure={formatNumber(counts.existing)}
        label={t('imports.existing')}
      />
      <FigureTile
        glyph={CircleAlert}
        tone={counts.errors > 0 ? 'danger' : 'neutral'}
        figure={formatNumber(counts.errors)}
        label={t('imports.errors')}
      />
    </Row>
  );
}

/** What the file lacks and what it has to spare, so that neither goes unseen. */
function ColumnsCard({
  report: { assumed, columns },
  onChange,
}: {
  report: ImportReport;
  onChange: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const leftOut = columns
    .filter(({ field, example }) => !field && example)
    .map(({ letter, heading }) => heading || letter);
  const filledIn = (Object.entries(assumed) as [ListField, string][]).map(
    ([field, value]) => {
      const choice = choiceLabel(field, value);
      return labelled(say(headingOf(field)), choice ? say(choice) : value);
    },
  );
  return (
    <Card>
      {filledIn.length > 0 && (
        <Fact label={t('imports.everyRowGets')} value={filledIn.join('\n')} />
      )}
      <Fact
        label={t('imports.leftOut')}
        value={listed(leftOut) || t('imports.noneLeftOut')}
        ink={leftOut.length > 0 ? 'warning' : undefined}
      />
      <Button
        compact
        variant="secondary"
        label={t('imports.changeColumns')}
        onPress={onChange}
      />
    </Card>
  );
}

export function CheckStep({
  importing: { list, progress, goTo, replace, commit },
  preview,
}: {
  importing: Importing;
  preview: Preview;
}): ReactElement {
  const { t } = useTranslation();
  const { report } = preview;
  const { counts } = report;
  const replacing = useChooseFile(file => replace(file, preview));
  const saving = useAction(commit, { showsOwnFailure: true });
  const hasErrors = counts.errors > 0;

  return (
    <StepScreen
      list={list}
      step="check"
      fileName={preview.file.name}
      failure={saving.failure ?? replacing.failure}
      footer={
        hasErrors || counts.new === 0 ? (
          <Button
            label={t(
              hasErrors ? 'imports.chooseCorrected' : 'imports.anotherFile',
            )}
            busy={replacing.isBusy}
            onPress={() => replacing.run()}
          />
        ) : (
          <>
            {saving.isBusy && (
              <ProgressBar {...progress} label={t('imports.importing')} />
            )}
            <Button
              label={t(`imports.${list}.add`, { count: counts.new })}
              busy={saving.isBusy}
              onPress={() => saving.run(preview)}
            />
          </>
        )
      }
    >
      <Counts {...report} />
      {hasErrors && <Notice tone="danger" text={t('imports.correctFirst')} />}
      {!hasErrors && counts.new === 0 && (
        <Notice text={t('imports.nothingNew')} />
      )}
      <Remarks
        title={t('imports.toCorrect')}
        tone="danger"
        remarks={report.errors}
        total={counts.errors}
      />
      <Remarks
        title={t('imports.worthChecking')}
        tone="warning"
        remarks={report.warnings}
        total={counts.warnings}
      />
      <ColumnsCard
        report={report}
        onChange={() => goTo({ ...preview, step: 'columns' })}
      />
      <ReadRows {...report} />
    </StepScreen>
  );
}
