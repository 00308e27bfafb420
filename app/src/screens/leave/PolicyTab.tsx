import {
  FIXED_TYPES,
  SERVICE_BANDS,
  SERVICE_TYPES,
  type LeavePolicy,
} from '@santun/domain/leave';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeavePolicyQuery } from '../../api/leave.ts';
import {
  Button,
  Card,
  Divider,
  Fact,
  Footer,
  Loaded,
  Row,
  ScrollBody,
  Section,
  Typography,
} from '../../components/index.ts';
import { list } from '../../i18n/phrases.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { useCan } from '../../redux/hooks.ts';
import { leaveTypeName, useWeekdayName } from './wording.ts';

function PolicyCards({
  policy: { working_week, entitlements },
}: {
  policy: LeavePolicy;
}): ReactElement {
  const { t } = useTranslation();
  const weekdayName = useWeekdayName();
  return (
    <ScrollBody>
      <Section title={t('leave.workingWeek')}>
        <Card>
          <Typography variant="strong">
            {list(working_week.map(weekdayName))}
          </Typography>
          <Typography variant="caption" ink="muted">
            {t('leave.workingWeekHint')}
          </Typography>
        </Card>
      </Section>
      <Section title={t('leave.entitlements')}>
        <Card>
          {SERVICE_TYPES.map(type => (
            <Fragment key={type}>
              <Typography>
                {t('leave.byService', { type: leaveTypeName(type) })}
              </Typography>
              <Row align="flex-end">
                {SERVICE_BANDS.map(band => (
                  <Fact
                    grow
                    key={band}
                    label={t(`leave.bands.${band}`)}
                    value={t('leave.days', { count: entitlements[type][band] })}
                  />
                ))}
              </Row>
              <Divider />
            </Fragment>
          ))}
          {FIXED_TYPES.map(type => (
            <Row spread key={type}>
              <Typography>{leaveTypeName(type)}</Typography>
              <Typography variant="strong">
                {t('leave.days', { count: entitlements[type] })}
              </Typography>
            </Row>
          ))}
          <Typography variant="caption" ink="muted">
            {t('leave.basis.calendar')}
          </Typography>
        </Card>
      </Section>
    </ScrollBody>
  );
}

export function PolicyTab(): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCan('leave.manage');
  const reading = useLeavePolicyQuery();
  return (
    <Loaded reading={reading}>
      {policy => (
        <>
          <PolicyCards policy={policy} />
          {canEdit && (
            <Footer>
              <Button
                label={t('leave.editRules')}
                onPress={() => rootNavigation.navigate('EditLeaveRules')}
              />
            </Footer>
          )}
        </>
      )}
    </Loaded>
  );
}
