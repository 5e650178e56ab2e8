import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { EmptyState } from '../../components/EmptyState';
import { NewDraftButton } from '../../components/entry/NewDraftButton';
import { ChartSplineIcon } from '../../components/icons';
import { Columns } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useEvaluationList } from '../../hooks/evaluationQueries';
import { usePatient } from '../../hooks/patientQueries';
import { useSettings } from '../../hooks/useSettings';
import type { PatientsStackParams } from '../../types/navigation';
import { EvaluationTable } from './EvaluationTable';
import { PatientHeader } from './PatientHeader';
import { PinnedTableHeader } from './TableHeader';
import { TrendSection } from './TrendSection';
import { useRowWindow } from './useRowWindow';

export function PatientDetailScreen({
  route,
}: NativeStackScreenProps<PatientsStackParams, 'PatientDetail'>) {
  // The key keeps one patient's rows from showing under another's name when the route changes.
  return <PatientDetail key={route.params.patientId} patientId={route.params.patientId} />;
}

function PatientDetail({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pressureUnit } = useSettings();
  const patient = usePatient(patientId);
  const { items: evaluations, loadNextPage } = useEvaluationList(patientId);
  const { rowWindow, isHeaderHidden, onScroll, onTrendLayout } = useRowWindow(
    evaluations?.length ?? 0,
    loadNextPage,
  );
  const [headerTranslateX] = useState(() => new Animated.Value(0));
  const [latest, ...earlierEvaluations] = evaluations ?? [];

  return (
    <Screen
      hasColumns
      onScroll={onScroll}
      header={
        <>
          <PatientHeader patient={patient} />
          {isHeaderHidden && evaluations && (
            <PinnedTableHeader evaluations={evaluations} translateX={headerTranslateX} />
          )}
        </>
      }
      footer={
        <ButtonRow>
          <Button
            testID="button-export"
            variant="secondary"
            label={t('export.title')}
            onPress={() => navigation.navigate('Export', { patientId })}
          />
          <NewDraftButton
            testID="button-new-evaluation"
            label={t('entry.title')}
            patientId={patientId}
          />
        </ButtonRow>
      }
    >
      {patient && evaluations?.length === 0 && (
        <EmptyState
          icon={ChartSplineIcon}
          title={t('patientDetail.empty.title')}
          message={t('patientDetail.empty.message')}
        />
      )}
      {patient && evaluations && latest && (
        <Deferred>
          <Columns>
            <TrendSection
              latest={latest}
              earlierEvaluations={earlierEvaluations}
              onLayout={onTrendLayout}
            />
            <>
              <SectionHeader
                title={t('table.title')}
                caption={t('units.pressuresIn', { unit: t(`units.${pressureUnit}`) })}
              />
              <EvaluationTable
                evaluations={evaluations}
                ageYears={patient.ageYears}
                rowWindow={rowWindow}
                onColumnScroll={offset => headerTranslateX.setValue(-offset)}
              />
            </>
          </Columns>
        </Deferred>
      )}
    </Screen>
  );
}
