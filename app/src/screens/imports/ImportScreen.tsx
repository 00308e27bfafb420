import { StackActions } from '@react-navigation/native';
import type { ImportReport, ListName } from '@santun/domain/imports';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Screen,
  ScrollBody,
} from '../../components/index.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { CheckStep } from './CheckStep.tsx';
import { ColumnsStep } from './ColumnsStep.tsx';
import { FileStep, SheetStep } from './FileSteps.tsx';
import { useImport, type Importing } from './useImport.ts';

const TO_LIST = {
  residents: StackActions.popTo('Tabs', { screen: 'Residents' }),
  products: StackActions.popTo('Inventory'),
};

function Imported({
  importing: { list, goTo },
  counts,
}: {
  importing: Importing;
  counts: ImportReport['counts'];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t(`imports.${list}.import`)}
      footer={
        <Button
          label={t(`imports.${list}.view`)}
          onPress={() => rootNavigation.dispatch(TO_LIST[list])}
        />
      }
    >
      <ScrollBody>
        <EmptyState
          glyph={CircleCheck}
          tone="success"
          title={t(`imports.${list}.added`, { count: counts.new })}
          hint={t(`imports.${list}.next`)}
        >
          <Button
            compact
            variant="secondary"
            label={t('imports.importMore')}
            onPress={() => goTo({ step: 'file' })}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}

function ImportSteps({ list }: { list: ListName }): ReactElement {
  const importing = useImport(list);
  const { stage } = importing;
  switch (stage.step) {
    case 'file':
      return <FileStep {...importing} />;
    case 'sheet':
      return <SheetStep importing={importing} {...stage} />;
    case 'columns':
      return <ColumnsStep importing={importing} preview={stage} />;
    case 'check':
      return <CheckStep importing={importing} preview={stage} />;
    case 'done':
      return <Imported importing={importing} counts={stage.report.counts} />;
  }
}

export function ImportResidentsScreen(): ReactElement {
  return <ImportSteps list="residents" />;
}

export function ImportProductsScreen(): ReactElement {
  return <ImportSteps list="products" />;
}
