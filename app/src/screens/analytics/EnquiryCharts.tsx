import { percentage, type Analytics } from '@santun/domain/analytics';
import { maxBy, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Typography } from '../../components/index.ts';
import { BarChart } from '../../device/charts';
import { formatNumber, formatPercent } from '../../i18n/numbers.ts';
import { list } from '../../i18n/phrases.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useTheme } from '../../theme/index.ts';
import { useChartTheme } from '../../theme/useChartTheme.ts';
import { ChartCard } from './ChartCard.tsx';
import { KeyRow, Ring } from './Ring.tsx';

interface Props {
  report: Analytics;
}

type Bar = { label: string; enquiries: number };

const MOST_NUMBERED_MONTHS = 6;

function withRoomForNumbers(bars: Bar[]): [number, number] {
  return [0, 1.15 * Math.max(...bars.map(bar => bar.enquiries))];
}

function Bars({ width, bars }: { width: number; bars: Bar[] }): ReactElement {
  return (
    <BarChart
      data={bars}
      xKey="label"
      yKey="enquiries"
      yDomain={withRoomForNumbers(bars)}
      orientation="horizontal"
      showValuesOnTopOfBars
      showHorizontalGridLines={false}
      showXAxisLabels={false}
      width={width}
      height={180}
      theme={useChartTheme()}
      accessibilityLabel={bars
        .map(bar => `${bar.label}: ${bar.enquiries}`)
        .join(', ')}
    />
  );
}

export function ConversionChart({ report }: Props): ReactElement {
  const { t } = useTranslation();
  const { colours, tones } = useTheme();
  const { enquiries, admitted, lost } = report;
  const slices = [
    {
      label: t('enquiries.stages.admitted'),
      value: admitted,
      colour: tones.success.text,
    },
    {
      label: t('analytics.stillOpen'),
      value: enquiries - admitted - lost,
      colour: colours.primary,
    },
    {
      label: t('enquiries.stages.lost'),
      value: lost,
      colour: colours.chartGrey,
    },
  ];
  return (
    <ChartCard
      title={t('analytics.conversion')}
      figure={formatPercent(report.conversion_rate)}
      caption={
        enquiries > 0
          ? t('analytics.conversionCaption', { admitted, count: enquiries })
          : t('analytics.noEnquiries')
      }
      isEmpty={enquiries === 0}
    >
      {width => <Ring width={width} slices={slices} />}
    </ChartCard>
  );
}

export function SourceChart({ report }: Props): ReactElement {
  const { t } = useTranslation();
  const bars = report.by_source.map(figures => ({
    ...figures,
    label: t(`enquiries.sources.${figures.source}`),
  }));
  const most = maxBy(bars, bar => bar.enquiries)?.enquiries;
  const leaders = bars.filter(bar => bar.enquiries === most);
  return (
    <ChartCard
      title={t('analytics.bySource')}
      figure={list(leaders.map(bar => bar.label))}
      caption={t('analytics.bySourceCaption')}
    >
      {width => (
        <>
          <Bars width={width} bars={bars} />
          <Divider />
          <Column gap={6}>
            <Typography variant="small" ink="muted">
              {t('analytics.admittedFromEach')}
            </Typography>
            {bars
              .filter(bar => bar.enquiries > 0)
              .map(({ label, admitted, enquiries, conversion_rate }) => (
                <KeyRow
                  key={label}
                  label={label}
                  text={t('analytics.share', {
                    admitted,
                    enquiries,
                    rate: formatPercent(conversion_rate),
                  })}
                />
              ))}
          </Column>
        </>
      )}
    </ChartCard>
  );
}

export function FunnelChart({ report }: Props): ReactElement {
  const { t } = useTranslation();
  const bars = report.funnel.map(step => ({
    ...step,
    label: t(`enquiries.stages.${step.stage}`),
  }));
  const visits = bars.find(({ stage }) => stage === 'visit')?.enquiries ?? 0;
  return (
    <ChartCard
      title={t('analytics.funnel')}
      figure={formatPercent(percentage(visits, report.enquiries))}
      caption={t('analytics.funnelCaption')}
    >
      {width => (
        <>
          <Bars width={width} bars={bars} />
          {report.lost > 0 && (
            <>
              <Divider />
              <Column gap={6}>
                <Typography variant="small" ink="muted">
                  {t('analytics.whyLost')}
                </Typography>
                {report.lost_reasons.map(({ reason, enquiries }) => (
                  <KeyRow
                    key={String(reason)}
                    label={t(
                      reason
                        ? `enquiries.lostReasons.${reason}`
                        : 'common.notRecorded',
                    )}
                    text={formatNumber(enquiries)}
                  />
                ))}
              </Column>
            </>
          )}
        </>
      )}
    </ChartCard>
  );
}

export function TrendChart({ report }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const theme = useChartTheme();
  const { tones } = useTheme();
  const bars = report.by_month.map(figures => ({
    ...figures,
    label: format.day(figures.month, 'month'),
  }));
  const total = sumBy(bars, bar => bar.enquiries);
  const months = bars.map(({ month }) => format.day(month, 'shortMonthYear'));
  const isNumbered = bars.length <= MOST_NUMBERED_MONTHS;
  const inWords = bars.map(
    ({ label, admitted, enquiries }) =>
      `${label}: ${t('analytics.conversionCaption', { admitted, count: enquiries })}`,
  );
  return (
    <ChartCard
      title={t('analytics.trend')}
      figure={t('analytics.enquiries', { count: total })}
      caption={t('analytics.span', { from: months[0], to: months.at(-1) })}
      isEmpty={total === 0}
    >
      {width => (
        <BarChart
          data={bars}
          xKey="label"
          series={[
            { yKey: 'enquiries', label: t('enquiries.title') },
            {
              yKey: 'admitted',
              label: t('enquiries.stages.admitted'),
              color: tones.success.text,
            },
          ]}
          yDomain={isNumbered ? withRoomForNumbers(bars) : undefined}
          showValuesOnTopOfBars={isNumbered}
          showHorizontalGridLines={!isNumbered}
          showYAxisLabels={!isNumbered}
          formatYLabel={count => (Number.isInteger(count) ? String(count) : '')}
          width={width}
          height={260}
          theme={theme}
          accessibilityLabel={inWords.join(', ')}
        />
      )}
    </ChartCard>
  );
}
