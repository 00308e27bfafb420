import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Panes } from '../../components/index.ts';
import { rootNavigation, type TabParams } from '../../navigation/routes.ts';
import { useIsWide } from '../../theme/index.ts';
import { ResidentList } from './ResidentList.tsx';
import { ResidentDetail } from './ResidentScreen.tsx';

type Props = BottomTabScreenProps<TabParams, 'Residents'>;

const openResident = ({ id }: { id: string }): void =>
  rootNavigation.navigate('Resident', { id });

export function ResidentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Props['navigation']>();
  const { id, tab } = useRoute<Props['route']>().params ?? {};
  if (!useIsWide()) return <ResidentList onOpen={openResident} />;
  return (
    <Panes
      list={
        <ResidentList
          openId={id}
          onOpen={resident => navigation.setParams({ id: resident.id })}
        />
      }
    >
      {id ? (
        <ResidentDetail
          isPane
          key={id}
          id={id}
          tab={tab}
          onTab={next => navigation.setParams({ tab: next })}
        />
      ) : (
        <EmptyState
          glyph={Users}
          title={t('residents.choose')}
          hint={t('residents.chooseHint')}
        />
      )}
    </Panes>
  );
}
