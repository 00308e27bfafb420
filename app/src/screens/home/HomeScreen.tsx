import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ScrollBody, Section } from '../../components/index.ts';
import { TabScreen } from '../../navigation/TabScreen.tsx';
import { useMember } from '../../redux/hooks.ts';
import { QuickActions } from './QuickActions.tsx';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useMember();
  return (
    <TabScreen
      title={user.full_name}
      leading={<Avatar name={user.full_name} size={44} />}
    >
      <ScrollBody>
        <Section title={t('common.quickActions')}>
          <QuickActions most={4} />
        </Section>
      </ScrollBody>
    </TabScreen>
  );
}
