import {
  PERIOD_PRESETS,
  presetPeriod,
  type Analytics,
  type Period,
  type PeriodPreset,
} from '@santun/domain/analytics';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnalyticsQuery } from '../../api/analytics.ts';
import {
  FilterPills,
  IconButton,
  Loaded,
  optionsOf,
  ReadingAge,
  Row,
  Screen,
  ScrollBody,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useToday } from '../../offline/useNow.ts';
import { DoseChart } from './DoseChart.tsx';
import {
  ConversionChart,
  FunnelChart,
  SourceChart,
  TrendChart,
} from './EnquiryCharts.tsx';
import { PeriodSheet } from './PeriodSheet.tsx';
import { StockChart } from './StockChart.tsx';

function Charts({ report }: { report: Analytics }): ReactElement {
  return (
    <Row wrap align="stretch" style={styles.charts}>
      <ConversionChart report={report} />
      {report.enquiries > 0 && <SourceChart report={report} />}
      {report.enquiries > 0 && <FunnelChart report={report} />}
      <TrendChart report={report} />
      <StockChart stock={report} />
      <DoseChart from={report.from} to={report.to} />
    </Row>
  );
}

export function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [choice, setChoice] = useState<PeriodPreset | Period>('this_month');
  const [isChoosing, setIsChoosing] = useState(false);
  const period =
    typeof choice === 'string' ? presetPeriod(choice, today) : choice;
  const reading = useAnalyticsQuery(period);
  return (
    <Screen
      fullWidth
      title={t('analytics.title')}
      subtitle={t('analytics.span', {
        from: format.day(period.from),
        to: format.day(period.to),
      })}
      actions={
        <IconButton
          filled
          glyph={CalendarRange}
          label={t('analytics.chooseDates')}
          onPress={() => setIsChoosing(true)}
        />
      }
      toolbar={
        <FilterPills<typeof choice>
          options={optionsOf(PERIOD_PRESETS, preset =>
            t(`analytics.presets.${preset}`),
          )}
          value={choice}
          onChange={setChoice}
        />
      }
    >
      <ScrollBody fullWidth>
        <ReadingAge reading={reading} />
        <Loaded reading={reading}>
          {report => <Charts report={report} />}
        </Loaded>
      </ScrollBody>
      {isChoosing && (
        <PeriodSheet
          period={period}
          onChoose={setChoice}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Room for three columns and no more, so that the six cards make even rows.
  charts: { width: '100%', maxWidth: 1380, alignSelf: 'center' },
});
