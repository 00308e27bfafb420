import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertSummaryQuery } from '../../api/alerts.ts';
import { IconButton } from '../../components/index.ts';
import { rootNavigation } from '../../navigation/routes.ts';

export function AlertsButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      filled
      glyph={Bell}
      label={t('alerts.title')}
      count={useAlertSummaryQuery().currentData?.unread}
      onPress={() => rootNavigation.navigate('Alerts')}
    />
  );
}
