import FileText from 'lucide-react-native/icons/file-text';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnPayslipsInfiniteQuery } from '../../api/payslips.ts';
import { loadedItems } from '../../api/reading.ts';
import {
  Button,
  Card,
  CardList,
  EmptyState,
  IconDisc,
  ListRow,
  Screen,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useCan } from '../../redux/hooks.ts';
import { useMonthName } from './useMonthName.ts';

export function PayslipsScreen({
  navigation,
}: RouteProps<'Payslips'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const monthName = useMonthName();
  const canManage = useCan('payslips.manage');
  const reading = useOwnPayslipsInfiniteQuery();
  return (
    <Screen title={t('payslips.title')}>
      <CardList
        reading={reading}
        items={loadedItems(reading)}
        renderItem={({ id, month, published_at }) => (
          <Card onPress={() => navigation.navigate('Payslip', { id })}>
            <ListRow
              leading={<IconDisc glyph={FileText} size={48} />}
              title={monthName(month)}
              detail={t('payslips.issued', {
                when: published_at && format.moment(published_at),
              })}
            />
          </Card>
        )}
        empty={
          <EmptyState
            glyph={Wallet}
            title={t('payslips.none')}
            hint={t('payslips.noneHint')}
          >
            {canManage && (
              <Button
                compact
                variant="secondary"
                label={t('payslips.upload')}
                onPress={() => navigation.navigate('StaffPayslips')}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
