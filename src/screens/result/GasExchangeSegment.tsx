import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { WindIcon } from '../../components/icons';
import { Plot, PlotCard, usePlotOptions } from '../../components/Plot';
import { NoteList } from '../../components/result/NoteList';
import { WorkingCard } from '../../components/result/WorkingCard';
import type { GasView } from '../../types/wording';
import { buildGasExchangeSvg } from '../../utils/plots/buildGasExchangeSvg';
import { describeGasExchangeWorking } from '../../utils/wording/gasExchangeWorking';
import { describeNotes } from '../../utils/wording/notes';
import { describeGasExchangePlot } from '../../utils/wording/plotSummaries';

interface Props {
  view: GasView;
  onEditValues: () => void;
}

export function GasExchangeSegment({ view, onEditValues }: Props) {
  const { t } = useTranslation();
  const options = usePlotOptions(244);
  const step = view.result.steps.gasExchange;

  if (!step) {
    return (
      <Card>
        <EmptyState
          icon={WindIcon}
          title={t('result.noPao2.title')}
          message={t('result.noPao2.message')}
          action={{ label: t('result.noPao2.action'), variant: 'secondary', onPress: onEditValues }}
        />
      </Card>
    );
  }

  return (
    <>
      <PlotCard>
        <Plot
          testID="plot-gas-exchange"
          svg={buildGasExchangeSvg({ view, step }, options)}
          summary={describeGasExchangePlot(view, step)}
        />
      </PlotCard>
      <NoteList notes={describeNotes(view.result, 'oxygen')} />

      <WorkingCard rows={describeGasExchangeWorking(view)} />
    </>
  );
}
