import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, optionsOf, Screen, TabStrip } from '../../components/index.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { HolidaysTab } from './HolidaysTab.tsx';
import { PolicyTab } from './PolicyTab.tsx';

const TABS = ['holidays', 'policy'] as const;

export function LeaveRulesButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      compact
      variant="plain"
      label={t('leave.tabs.holidays')}
      onPress={() => rootNavigation.navigate('LeaveRules')}
    />
  );
}

/** Everyone can read these; admins edit them. */
export function LeaveRulesScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('holidays');
  return (
    <Screen
      title={t('leave.rules')}
      toolbar={
        <TabStrip
          options={optionsOf(TABS, name => t(`leave.tabs.${name}`))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'holidays' ? <HolidaysTab /> : <PolicyTab />}
    </Screen>
  );
}
