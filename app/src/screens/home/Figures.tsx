import { useNavigation } from '@react-navigation/native';
import type { Home } from '@santun/domain/home';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResidentsQuery } from '../../api/residents.ts';
import { Column, FigureTile, Row } from '../../components/index.ts';
import type { Tone } from '../../theme/index.ts';

const counting = (
  figure: number,
  tone: Tone,
): { figure: number; tone: Tone } => ({
  figure,
  tone: figure > 0 ? tone : 'neutral',
});

export function Figures({
  home: { unread_messages, low_stock, approvals, team, enquiries },
}: {
  home: Home;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inCare = useResidentsQuery().currentData?.filter(
    ({ status }) => status !== 'inactive',
  ).length;
  return (
    <Column>
      <Row align="stretch">
        <FigureTile
          glyph={Users}
          figure={inCare ?? '—'}
          label={t('home.inCare')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Residents' })}
        />
        <FigureTile
          glyph={MessageCircle}
          {...counting(unread_messages, 'info')}
          label={t('home.unread')}
          onPress={() => navigation.navigate('Messages')}
        />
        <FigureTile
          glyph={Package}
          {...counting(low_stock.count, 'warning')}
          label={t('inventory.low')}
          onPress={() => navigation.navigate('Inventory', { show: 'low' })}
        />
      </Row>
      {approvals && team && enquiries && (
        <Row align="stretch">
          <FigureTile
            glyph={ClipboardCheck}
            {...counting(approvals.count, 'warning')}
            label={t('home.toDecide')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Approvals' })}
          />
          <FigureTile
            glyph={UserCheck}
            {...counting(team.present, 'success')}
            label={t('home.clockedIn')}
            onPress={() => navigation.navigate('Attendance', { tab: 'team' })}
          />
          <FigureTile
            glyph={PhoneIncoming}
            figure={enquiries.new + enquiries.follow_up + enquiries.visit}
            label={t('home.openEnquiries')}
            onPress={() => navigation.navigate('Enquiries')}
          />
        </Row>
      )}
    </Column>
  );
}
