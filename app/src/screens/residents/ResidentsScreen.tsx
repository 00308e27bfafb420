import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, StatusStripContext } from '../../components/index.ts';
import { rootNavigation, type TabParams } from '../../navigation/routes.ts';
import { themedStyles, useIsWide } from '../../theme/index.ts';
import { ResidentList } from './ResidentList.tsx';
import { ResidentDetail } from './ResidentScreen.tsx';

type Props = BottomTabScreenProps<TabParams, 'Residents'>;

export function ResidentsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<Props['navigation']>();
  const { id, tab } = useRoute<Props['route']>().params ?? {};
  if (!useIsWide())
    return (
      <ResidentList
        onOpen={resident =>
          rootNavigation.navigate('Resident', { id: resident.id })
        }
      />
    );
  return (
    <View style={styles.panes}>
      <View style={styles.list}>
        <ResidentList
          openId={id}
          onOpen={resident => navigation.setParams({ id: resident.id })}
        />
      </View>
      <View style={styles.detail}>
        <StatusStripContext value={null}>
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
        </StatusStripContext>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: 400, borderRightWidth: 1, borderColor: colours.hairline },
  detail: { flex: 1, justifyContent: 'center' },
}));
