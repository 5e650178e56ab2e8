import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { Stack } from '../../components/layout';
import { PlotCard } from '../../components/Plot';
import { Nomogram } from '../../components/result/Nomogram';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useSettings } from '../../hooks/useSettings';
import type { Evaluation } from '../../types/records';
import { SERIES_IDS, type SeriesId } from '../../utils/plots/timeSeries';
import { createGasView } from '../../utils/wording/gasView';
import { TimeChart } from './TimeChart';

interface Props extends Pick<ViewProps, 'onLayout'> {
  latest: Evaluation;
  /** Newest first. */
  earlierEvaluations: Evaluation[];
}

export function TrendSection({ latest, earlierEvaluations, onLayout }: Props) {
  const { t } = useTranslation();
  const { pressureUnit } = useSettings();
  const [seriesId, setSeriesId] = useState<SeriesId | null>(null);
  const paintedSeriesId = useAfterPaint(seriesId, null);

  return (
    <Stack onLayout={onLayout}>
      <SectionHeader title={t('trend.title')} />

      <SegmentedControl
        role="tab"
        label={t('trend.title')}
        options={[
          { value: null, label: t('trend.nomogram') },
          ...SERIES_IDS.map(value => ({ value, label: t(`readouts.${value}`) })),
        ]}
        value={seriesId}
        onChange={setSeriesId}
      />
      <PlotCard>
        {paintedSeriesId ? (
          <TimeChart seriesId={paintedSeriesId} evaluations={[latest, ...earlierEvaluations]} />
        ) : (
          <Nomogram
            view={createGasView(latest, null, pressureUnit)}
            earlierEvaluations={earlierEvaluations}
            extent="fitted"
            currentLabel={t('trend.latest')}
          />
        )}
      </PlotCard>
    </Stack>
  );
}
