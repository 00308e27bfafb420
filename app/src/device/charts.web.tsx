import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Text } from 'react-native';
import { textStyles, useInk } from '../theme/index.ts';
import type * as Charts from './charts.ts';

function NotLoaded(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text style={[textStyles.body, { color: useInk('muted') }]}>
      {t('common.loadFailed')}
    </Text>
  );
}

function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-busy
      aria-label={t('common.loading')}
      color={useInk('primary')}
      style={{ flexGrow: 1 }}
    />
  );
}

// The library is large, and no first screen has a chart.
function onDemand(name: keyof typeof Charts): ComponentType {
  const Chart = lazy<ComponentType>(() =>
    import('./charts.ts').then(
      charts => ({ default: charts[name] as ComponentType }),
      () => ({ default: NotLoaded }),
    ),
  );
  return props => (
    <Suspense fallback={<Loading />}>
      <Chart {...props} />
    </Suspense>
  );
}

export const BarChart = onDemand('BarChart');
export const DonutChart = onDemand('DonutChart');
export const LineChart = onDemand('LineChart');
