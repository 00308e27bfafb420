import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeQuery } from '../../api/home.ts';
import { Loaded, optionsOf, Screen, TabStrip } from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useCan, useMember } from '../../redux/hooks.ts';
import { ClockCard } from './ClockCard.tsx';
import { History } from './History.tsx';
import { TeamAttendance } from './TeamAttendance.tsx';

const TABS = ['mine', 'team'] as const;

export function AttendanceScreen({
  navigation,
  route,
}: RouteProps<'Attendance'>): ReactElement {
  const { t } = useTranslation();
  const { user } = useMember();
  const canManage = useCan('attendance.manage');
  // Home's read is always on the phone, so clocking works offline here too.
  const reading = useHomeQuery();
  const tab = canManage && route.params?.tab === 'team' ? 'team' : 'mine';
  return (
    <Screen
      title={t('attendance.title')}
      toolbar={
        canManage && (
          <TabStrip
            options={optionsOf(TABS, name => t(`attendance.tabs.${name}`))}
            value={tab}
            onChange={next => navigation.setParams({ tab: next })}
          />
        )
      }
    >
      {tab === 'team' ? (
        <TeamAttendance />
      ) : (
        <History
          userId={user.id}
          header={
            <Loaded compact reading={reading}>
              {({ clock }) => <ClockCard status={clock} />}
            </Loaded>
          }
        />
      )}
    </Screen>
  );
}
