import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button, Notice, Row, useAction } from '../../components/index.ts';
import { usePushPermission } from './usePushPermission.ts';

export function PushRefusedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const openSettings = useAction(() => Linking.openSettings());
  if (usePushPermission() !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      glyph={BellOff}
      title={t('alerts.refused')}
      text={t('alerts.refusedHint')}
    >
      {Platform.OS !== 'web' && (
        <Row>
          <Button
            compact
            variant="plain"
            label={t('alerts.openSettings')}
            onPress={() => openSettings.run()}
          />
        </Row>
      )}
    </Notice>
  );
}
