import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GasView } from '../../types/wording';
import { buildGamblegramSvg } from '../../utils/plots/buildGamblegramSvg';
import { describeMissingElectrolytes } from '../../utils/wording/anionGapWorking';
import { describeGamblegram } from '../../utils/wording/plotSummaries';
import { EmptyState } from '../EmptyState';
import { FlaskConicalIcon } from '../icons';
import { Plot, PlotCard, usePlotOptions } from '../Plot';

/** The prompt is as tall as the plot, so the screen does not jump while Na and Cl are typed. */
export function GamblegramCard({ view }: { view: GasView }) {
  const { t } = useTranslation();
  const options = usePlotOptions(270);
  const step = view.result.steps.anionGap;

  return (
    <PlotCard>
      {step ? (
        <Plot
          testID="plot-gamblegram"
          svg={buildGamblegramSvg({ view, step }, options)}
          summary={describeGamblegram(view, step)}
        />
      ) : (
        <View style={{ minHeight: options.height }}>
          <EmptyState
            icon={FlaskConicalIcon}
            title={describeMissingElectrolytes(view)}
            message={t('anionGap.prompt')}
          />
        </View>
      )}
    </PlotCard>
  );
}
