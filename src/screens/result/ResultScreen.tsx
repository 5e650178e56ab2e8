import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { Deferred } from '../../components/Deferred';
import { NewDraftButton } from '../../components/entry/NewDraftButton';
import { Columns } from '../../components/layout';
import { DecisionAidBanner } from '../../components/result/DecisionAidBanner';
import { GasHeader } from '../../components/result/GasHeader';
import { MAX_TREND_SAMPLES } from '../../components/result/Nomogram';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useEarlierEvaluations } from '../../hooks/evaluationQueries';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useGas, type Gas } from '../../hooks/useGas';
import { useLayout } from '../../hooks/useLayout';
import type { RootScreenProps } from '../../types/navigation';
import { AcidBaseSegment } from './AcidBaseSegment';
import { Causes } from './Causes';
import { DiagnosisSegment } from './DiagnosisSegment';
import { EvaluationMenu } from './EvaluationMenu';
import { GasExchangeSegment } from './GasExchangeSegment';
import { Panel } from './Panel';
import { ResultActions } from './ResultActions';
import { SummaryCard } from './SummaryCard';
import { useSegmentScroll } from './useSegmentScroll';

const SEGMENTS = ['gasExchange', 'acidBase', 'diagnosis'] as const;

export function ResultScreen({ route, navigation }: RootScreenProps<'Result'>) {
  const { evaluationId } = route.params;
  const gas = useGas(evaluationId);
  if (!gas) return <Screen />;

  // The draft's form is the screen beneath this one.
  const { isSaved } = gas;
  const editValues = () =>
    isSaved ? navigation.navigate('EditValues', { evaluationId }) : navigation.goBack();
  return <Result gas={gas} onEditValues={editValues} />;
}

function Result({ gas, onEditValues }: { gas: Gas; onEditValues: () => void }) {
  const { record, patient, view, isSaved } = gas;
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { scrollRef, onSummaryLayout, scrollPastSummary } = useSegmentScroll();
  const earlierEvaluations = useEarlierEvaluations(patient?.id ?? null, record, MAX_TREND_SAMPLES);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>(
    record.pao2MmHg === null ? 'acidBase' : 'gasExchange',
  );
  // On a phone the causes start below the fold, so they can appear a frame after the working.
  const paintedSegment = useAfterPaint(segment, segment);

  return (
    <Screen
      hasColumns
      scrollRef={scrollRef}
      header={
        <GasHeader
          gas={gas}
          title={t('result.title')}
          badge={
            <Chip
              testID="save-status"
              tone="neutral"
              label={t(isSaved ? 'result.saved' : 'result.notSaved')}
            />
          }
        >
          <NewDraftButton testID="button-new-gas" variant="text" label={t('result.newGas')} />
          {isSaved && patient && <EvaluationMenu record={record} patient={patient} />}
        </GasHeader>
      }
      banner={<DecisionAidBanner />}
      footer={<ResultActions gas={gas} onEditValues={onEditValues} />}
    >
      <Columns>
        <>
          <SummaryCard
            view={view}
            sampledAt={record.sampledAt}
            previous={earlierEvaluations?.[0]}
            onLayout={onSummaryLayout}
          />
          <Deferred>{isWide && <Causes result={view.result} />}</Deferred>
        </>
        <>
          <SegmentedControl
            role="tab"
            label={t('result.title')}
            options={SEGMENTS.map(value => ({ value, label: t(`result.segments.${value}`) }))}
            value={segment}
            onChange={value => {
              setSegment(value);
              scrollPastSummary();
            }}
          />

          <Deferred>
            <Panel isVisible={segment === 'gasExchange'}>
              <GasExchangeSegment view={view} onEditValues={onEditValues} />
            </Panel>
            <Panel isVisible={segment === 'acidBase'}>
              <AcidBaseSegment view={view} earlierEvaluations={earlierEvaluations ?? []} />
            </Panel>
            <Panel isVisible={segment === 'diagnosis'}>
              <DiagnosisSegment view={view} />
            </Panel>
            {!isWide && (
              <Panel isVisible={segment === 'diagnosis' && paintedSegment === segment}>
                <Causes result={view.result} />
              </Panel>
            )}
          </Deferred>
        </>
      </Columns>
    </Screen>
  );
}
