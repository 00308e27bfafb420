import {
  headingOf,
  type ImportReport,
  type RowRemark,
} from '@santun/domain/imports';
import { dotted } from '@santun/domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  Row,
  RowGroup,
  Section,
  StatusPill,
  Typography,
} from '../../components/index.ts';
import { say } from '../../i18n/i18n.ts';
import { formatNumber } from '../../i18n/numbers.ts';
import { labelled } from '../../i18n/phrases.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { space, type Tone } from '../../theme/index.ts';

type ReadRow = ImportReport['rows'][number];

/** The first few of a list that can be thousands long. */
function Excerpt({
  title,
  total,
  children,
}: {
  title: string;
  total: number;
  children: ReactElement[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (total === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>{children}</RowGroup>
      {total > children.length && (
        <Typography variant="caption" ink="muted" centred>
          {t('imports.firstOf', {
            shown: children.length,
            total: formatNumber(total),
          })}
        </Typography>
      )}
    </Section>
  );
}

export function Remarks({
  remarks,
  tone,
  ...excerpt
}: {
  title: string;
  total: number;
  remarks: RowRemark[];
  tone: Tone;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Excerpt {...excerpt}>
      {remarks.map(({ row, column, field, value, message }, index) => (
        <Column key={index} gap={space.xs} style={styles.item}>
          <Row wrap gap={space.sm}>
            <StatusPill
              tone={tone}
              label={
                column
                  ? t('imports.cell', { row, column })
                  : t('imports.row', { row })
              }
            />
            {field && (
              <Typography variant="label" ink="muted">
                {say(headingOf(field))}
              </Typography>
            )}
          </Row>
          {value ? <Typography variant="strong">{value}</Typography> : null}
          <Typography>{message}</Typography>
        </Column>
      ))}
    </Excerpt>
  );
}

function useLinesOf(): (row: ReadRow) => (string | undefined)[][] {
  const { t } = useTranslation();
  const format = useFormat();
  return row =>
    'sku' in row
      ? [
          [
            row.sku,
            t(`inventory.categories.${row.category}`),
            `${formatNumber(row.qty)} ${row.unit}`,
          ],
          [
            labelled(t('inventory.cost'), format.money(row.unit_cost)),
            labelled(t('inventory.price'), format.money(row.unit_price)),
          ],
        ]
      : [
          [
            row.ic_no,
            format.day(row.dob),
            t(`residents.genders.${row.gender}`),
          ],
          [
            t(`residents.statuses.${row.status}`),
            row.ward,
            row.room && t('residents.roomNamed', { room: row.room }),
          ],
          [
            row.allergies
              ? labelled(t('residents.allergies'), row.allergies)
              : t('residents.allergiesNotRecorded'),
          ],
        ];
}

export function ReadRows({ rows, counts }: ImportReport): ReactElement {
  const { t } = useTranslation();
  const linesOf = useLinesOf();
  return (
    <Excerpt title={t('imports.asRead')} total={counts.new + counts.existing}>
      {rows.map((row, index) => (
        <Column key={index} gap={2} style={styles.item}>
          <Row spread wrap gap={space.xs}>
            <Typography variant="strong">{row.name}</Typography>
            {row.exists && <StatusPill label={t('imports.existing')} />}
          </Row>
          <Typography variant="caption" ink="muted">
            {linesOf(row)
              .map(parts => dotted(...parts))
              .join('\n')}
          </Typography>
        </Column>
      ))}
    </Excerpt>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: space.xs },
});
