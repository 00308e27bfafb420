import { useRoute } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAlertSummaryQuery } from '../../api/alerts.ts';
import {
  Column,
  columnStyle,
  Icon,
  Row,
  Tappable,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { useCan } from '../../redux/hooks.ts';
import { size, space, themedStyles } from '../../theme/index.ts';
import { AcknowledgeButton } from './AcknowledgeButton.tsx';
import { useOpenAlert } from './useOpenAlert.ts';
import { headingOf, linesOf } from './words.ts';

/** Stays under every screen's header for as long as a clinical alert is unacknowledged. */
export function UrgentStrip(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const open = useOpenAlert();
  const canAcknowledge = useCan('alerts.acknowledge');
  const isInInbox = useRoute().name === 'Alerts';
  const urgent = useAlertSummaryQuery().currentData?.urgent ?? [];
  const [newest] = urgent;
  if (!newest || isInInbox || !canAcknowledge) return null;

  const isAlone = urgent.length === 1;
  const { text, facts } = linesOf(newest.wording, format);
  return (
    <View role="alert" style={styles.strip}>
      <Row style={columnStyle}>
        <Tappable
          onPress={() =>
            isAlone ? open(newest) : rootNavigation.navigate('Alerts')
          }
          style={styles.summary}
        >
          <Column grow gap={0}>
            <Typography variant="strong" ink="onAlarm">
              {isAlone
                ? headingOf(newest.kind)
                : t('alerts.urgentCount', { count: urgent.length })}
            </Typography>
            <Typography variant="caption" ink="onAlarm" numberOfLines={2}>
              {text}
            </Typography>
            {isAlone && facts ? (
              <Typography variant="label" ink="onAlarm" numberOfLines={3}>
                {facts}
              </Typography>
            ) : null}
          </Column>
          {!isAlone && <Icon glyph={ChevronRight} ink="onAlarm" />}
        </Tappable>
        {isAlone && <AcknowledgeButton variant="danger" alertId={newest.id} />}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  strip: { backgroundColor: colours.alarm, paddingVertical: space.sm },
  summary: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
}));
