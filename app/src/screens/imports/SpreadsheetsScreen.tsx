import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  IconDisc,
  ListRow,
  Notice,
  Screen,
  ScrollBody,
} from '../../components/index.ts';
import { ExportButton, ImportButton } from './ListActions.tsx';

const LISTS = [
  { list: 'residents', glyph: Users },
  { list: 'products', glyph: Package },
] as const;

export function SpreadsheetsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('imports.title')}>
      <ScrollBody>
        {LISTS.map(({ list, glyph }) => (
          <Card key={list}>
            <ListRow
              leading={<IconDisc glyph={glyph} />}
              title={t(`imports.${list}.name`)}
              detail={t(`imports.${list}.about`)}
            />
            <ImportButton list={list} />
            <ExportButton list={list} />
          </Card>
        ))}
        <Notice tone="neutral" text={t('imports.exportsAudited')} />
      </ScrollBody>
    </Screen>
  );
}
