import type { AlertPreference } from '@santun/domain/alerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAlertPreferencesQuery,
  useChangeAlertPreferenceMutation,
} from '../../api/alerts.ts';
import {
  Loaded,
  Notice,
  RowGroup,
  Section,
  SwitchRow,
  Typography,
  useAction,
} from '../../components/index.ts';
import { PushRefusedBanner } from './PushRefusedBanner.tsx';

function PreferenceSwitch({
  group,
  muted,
  can_mute,
}: AlertPreference): ReactElement {
  const { t } = useTranslation();
  const [change] = useChangeAlertPreferenceMutation();
  const { run, isBusy } = useAction((isOn: boolean) =>
    change({ group, muted: !isOn }).unwrap(),
  );
  return (
    <SwitchRow
      label={t(`alerts.groups.${group}`)}
      hint={t(`alerts.groupHints.${group}`)}
      value={!muted}
      disabled={isBusy || !can_mute}
      onChange={run}
    />
  );
}

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const reading = useAlertPreferencesQuery();
  return (
    <Section title={t('alerts.settings.title')}>
      <PushRefusedBanner />
      {reading.currentData?.some(({ can_mute }) => !can_mute) && (
        <Notice tone="neutral" text={t('alerts.settings.locked')} />
      )}
      <Loaded reading={reading}>
        {preferences => (
          <RowGroup>
            {preferences.map(preference => (
              <PreferenceSwitch key={preference.group} {...preference} />
            ))}
          </RowGroup>
        )}
      </Loaded>
      <Typography variant="caption" ink="muted">
        {t('alerts.settings.hint')}
      </Typography>
    </Section>
  );
}
