import { useTranslation } from 'react-i18next';
import { PlotCard } from '../../components/Plot';
import { Nomogram } from '../../components/result/Nomogram';
import { WorkingCard } from '../../components/result/WorkingCard';
import type { Evaluation } from '../../types/records';
import type { GasView } from '../../types/wording';
import { describeHco3Working } from '../../utils/wording/acidBaseWorking';

interface Props {
  view: GasView;
  earlierEvaluations: Evaluation[];
}

export function AcidBaseSegment({ view, earlierEvaluations }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <PlotCard>
        <Nomogram
          view={view}
          earlierEvaluations={earlierEvaluations}
          extent="full"
          currentLabel={t('trend.current')}
        />
      </PlotCard>
      <WorkingCard rows={[describeHco3Working(view)]} />
    </>
  );
}
