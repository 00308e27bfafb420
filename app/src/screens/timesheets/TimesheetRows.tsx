import { dotted } from '@santun/domain/text';
import type { TimesheetRow } from '@santun/domain/timesheets';
import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  Column,
  Divider,
  Fact,
  ListRow,
  Row,
  RowGroup,
  StatusPill,
  Tappable,
  Typography,
} from '../../components/index.ts';
import { labelled } from '../../i18n/phrases.ts';
import { size } from '../../theme/index.ts';
import { useFigures } from './figures.ts';

function ToFix({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPill
      tone="danger"
      label={t('attendance.timesheet.toFix', { total: count })}
    />
  );
}

export function TimesheetCard({
  row,
  onPress,
}: {
  row: TimesheetRow;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const figures = useFigures().filter(({ isIn }) => isIn(row));
  return (
    <Card onPress={onPress}>
      <ListRow
        leading={<Avatar name={row.full_name} size={40} />}
        title={row.full_name}
        detail={dotted(
          row.staff_no,
          figures.length === 0 && t('attendance.timesheet.none'),
        )}
      >
        {row.to_fix > 0 && <ToFix count={row.to_fix} />}
      </ListRow>
      {figures.length > 0 && <Divider />}
      {chunk(figures, 2).map((pair, index) => (
        <Row key={index} align="flex-start">
          {pair.map(({ label, of }) => (
            <Fact grow key={label} label={label} {...of(row)} />
          ))}
        </Row>
      ))}
    </Card>
  );
}

export function TimesheetTable({
  rows,
  onOpen,
}: {
  rows: TimesheetRow[];
  onOpen: (row: TimesheetRow) => void;
}): ReactElement {
  const { t } = useTranslation();
  const figures = useFigures();
  return (
    <RowGroup>
      <Row style={styles.headings}>
        <Typography variant="label" ink="muted" style={styles.person}>
          {t('roster.person')}
        </Typography>
        {figures.map(({ label }) => (
          <Typography
            key={label}
            variant="label"
            ink="muted"
            style={styles.figure}
          >
            {label}
          </Typography>
        ))}
      </Row>
      {rows.map(row => (
        <Tappable key={row.user_id} onPress={() => onOpen(row)}>
          <Row style={styles.row}>
            <Row style={styles.person}>
              <Column grow gap={0}>
                <Typography variant="strong">{row.full_name}</Typography>
                <Typography variant="small" ink="muted">
                  {row.staff_no}
                </Typography>
              </Column>
              {row.to_fix > 0 && <ToFix count={row.to_fix} />}
            </Row>
            {figures.map(({ label, of }) => (
              <Typography
                key={label}
                aria-label={labelled(label, of(row).value)}
                ink={of(row).ink}
                style={styles.figure}
              >
                {of(row).value}
              </Typography>
            ))}
          </Row>
        </Tappable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  headings: { minHeight: 32 },
  row: { minHeight: size.touch },
  person: { flex: 1.8 },
  figure: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
