import {
  totalMinutes,
  warningsFor,
  WEEKLY_HOURS_LIMIT,
  type RosterWeek,
} from '@santun/domain/roster';
import type { StaffMember } from '@santun/domain/staff';
import { dotted } from '@santun/domain/text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row, StatusPill, Typography } from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { space, useIsWide } from '../../theme/index.ts';
import { PENDING_LEAVE_GLYPH } from './shiftWords.ts';

/** A name and role and, for planners, the week's hours and what is wrong with them. */
export function PersonLabel({
  week,
  person,
}: {
  week: RosterWeek;
  person: StaffMember;
}): ReactElement {
  const { t } = useTranslation();
  const { duration } = useFormat();
  const isWide = useIsWide();
  const isTheirs = ({ user_id }: { user_id: string }): boolean =>
    user_id === person.user_id;
  const workload = week.workloads?.find(isTheirs);
  const warnings = workload ? warningsFor(workload) : [];
  const hasPendingLeave = week.leave.some(
    leave => isTheirs(leave) && leave.status === 'pending',
  );
  const hours = workload && duration(workload.minutes);
  const isAllHere =
    workload?.minutes === totalMinutes(week.shifts.filter(isTheirs));
  return (
    <Column gap={space.xs}>
      <View style={!isWide && styles.inLine}>
        <Typography variant="strong">{person.full_name}</Typography>
        <Typography variant="small" ink="muted">
          {dotted(
            t(person.active ? `common.roles.${person.role}` : 'roster.former'),
            hours && (isAllHere ? hours : t('roster.allCentres', { hours })),
          )}
        </Typography>
      </View>
      {(warnings.length > 0 || hasPendingLeave) && (
        <Row wrap gap={space.xs}>
          {hasPendingLeave && (
            <StatusPill
              tone="warning"
              glyph={PENDING_LEAVE_GLYPH}
              label={t('roster.leavePending')}
            />
          )}
          {warnings.map(warning => (
            <StatusPill
              key={warning}
              tone="warning"
              glyph={TriangleAlert}
              label={t(`roster.warnings.${warning}`, {
                hours: WEEKLY_HOURS_LIMIT,
              })}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  inLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
