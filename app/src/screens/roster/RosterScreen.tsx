import { weekAround } from '@santun/domain/roster';
import { addDays, isDay } from '@santun/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRosterWeekQuery } from '../../api/roster.ts';
import { useStaffQuery } from '../../api/staff.ts';
import {
  Loaded,
  optionsOf,
  ReadingAge,
  Row,
  Screen,
  Stepper,
  TabStrip,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useToday } from '../../offline/useNow.ts';
import { useCan } from '../../redux/hooks.ts';
import { space, useIsWide } from '../../theme/index.ts';
import { MyRoster } from './MyRoster.tsx';
import { PresetsButton } from './PresetsButton.tsx';
import { TeamWeek } from './TeamWeek.tsx';
import { WeekActions } from './WeekActions.tsx';

const TABS = ['mine', 'team'] as const;

export function RosterScreen({
  navigation,
  route,
}: RouteProps<'Roster'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isWide = useIsWide();
  const canPlan = useCan('roster.write');
  const { tab = canPlan ? 'team' : 'mine', week: asked = '' } =
    route.params ?? {};
  const [monday, sunday] = weekAround(isDay(asked) ? asked : today);
  const reading = useRosterWeekQuery(monday);
  const staffReading = useStaffQuery();
  const isPlanning = canPlan && tab === 'team';
  const Body = tab === 'team' ? TeamWeek : MyRoster;

  const stepper = (
    <Stepper
      label={`${format.day(monday, 'rangeStart')} – ${format.day(sunday, 'rangeEnd')}`}
      onStep={direction =>
        navigation.setParams({ week: addDays(monday, 7 * direction) })
      }
    />
  );
  const tabs = (
    <TabStrip
      options={optionsOf(TABS, name => t(`roster.tabs.${name}`))}
      value={tab}
      onChange={next => navigation.setParams({ tab: next })}
    />
  );
  const weekActions = isPlanning && (
    <WeekActions monday={monday} {...reading.currentData} />
  );
  return (
    <Screen
      fullWidth
      title={t('roster.title')}
      actions={
        <Row gap={space.sm}>
          {isPlanning && (
            <PresetsButton presets={reading.currentData?.presets} />
          )}
          {isWide && weekActions}
        </Row>
      }
      toolbar={
        isWide ? (
          <Row spread align="flex-end">
            <View style={styles.control}>{tabs}</View>
            <View style={styles.control}>{stepper}</View>
          </Row>
        ) : (
          <>
            {stepper}
            {tabs}
          </>
        )
      }
      footer={!isWide && weekActions}
    >
      <Loaded reading={reading}>
        {week => (
          <Loaded reading={staffReading}>
            {staff => (
              <Body
                week={week}
                staff={staff}
                age={<ReadingAge reading={reading} />}
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { minWidth: 300 },
});
