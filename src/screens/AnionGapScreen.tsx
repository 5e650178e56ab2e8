import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Card } from '../components/Card';
import { Deferred } from '../components/Deferred';
import { DiscardDialog } from '../components/DiscardDialog';
import { EntryProvider } from '../components/entry/EntryContext';
import { FieldGroup } from '../components/entry/FieldGroup';
import { Columns } from '../components/layout';
import { DecisionAidBanner } from '../components/result/DecisionAidBanner';
import { DiagnosisHeading } from '../components/result/DiagnosisHeading';
import { GamblegramCard } from '../components/result/GamblegramCard';
import { GasHeader } from '../components/result/GasHeader';
import { NoteList } from '../components/result/NoteList';
import { WorkingCard } from '../components/result/WorkingCard';
import { Screen } from '../components/Screen';
import { SubmitBar } from '../components/SubmitBar';
import { useSaveEvaluation } from '../hooks/recordMutations';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useDraft, useDraftReducer } from '../hooks/useDraft';
import { useGas, type Gas } from '../hooks/useGas';
import type { RootScreenProps } from '../types/navigation';
import { hasChangedValues } from '../utils/entry/draft';
import { GAP_FIELD_NAMES } from '../utils/entry/fieldRules';
import { readValidFields, validateDraftField, validateEntry } from '../utils/entry/validateEntry';
import { describeAnionGapWorking } from '../utils/wording/anionGapWorking';
import { createGasView } from '../utils/wording/gasView';
import { describeNotes } from '../utils/wording/notes';

export function AnionGapScreen({ route }: RootScreenProps<'AnionGap'>) {
  const gas = useGas(route.params.evaluationId);
  return gas ? <AnionGap gas={gas} /> : <Screen />;
}

function AnionGap({ gas }: { gas: Gas }) {
  const { record, patient, isSaved } = gas;
  const originalInput = gas.view.input;
  const { t } = useTranslation();
  const { dispatch: dispatchToTabDraft } = useDraft();
  const { mutate: saveEvaluation, isPending, isError } = useSaveEvaluation();

  const store = useDraftReducer({ ...record, ...originalInput });
  const { draft } = store;
  const input = readValidFields(draft) ?? originalInput;
  const view = createGasView(input, input.ageYears, draft.unit);
  const hasChanges = hasChangedValues(draft, originalInput);
  const { dialogProps, leaveScreen } = useDiscardGuard(hasChanges);

  const applyChanges = () => {
    if (hasChanges && isSaved && patient) {
      saveEvaluation({ ...record, ...input, patientId: patient.id }, { onSuccess: leaveScreen });
      return;
    }
    if (hasChanges) {
      for (const field of GAP_FIELD_NAMES) {
        dispatchToTabDraft({
          type: 'setValue',
          field,
          value: validateDraftField(draft, field).value,
        });
      }
    }
    leaveScreen();
  };

  return (
    <Screen
      hasColumns
      header={<GasHeader gas={gas} title={t('anionGap.title')} />}
      banner={<DecisionAidBanner />}
      footer={
        <SubmitBar
          testID="button-done"
          label={t('actions.done')}
          isDisabled={!validateEntry(draft)}
          isBusy={isPending}
          hasFailed={isError}
          onPress={applyChanges}
        />
      }
    >
      <Columns>
        <>
          <EntryProvider store={store}>
            <FieldGroup fields={GAP_FIELD_NAMES} onSubmit={() => Keyboard.dismiss()} />
          </EntryProvider>
          <Deferred>
            <GamblegramCard view={view} />
          </Deferred>
        </>
        <Deferred>
          <Card testID="gap-diagnosis" aria-live="polite">
            <DiagnosisHeading view={view} />
          </Card>

          <WorkingCard rows={describeAnionGapWorking(view)} />
          <NoteList notes={describeNotes(view.result, 'anionGap')} />
        </Deferred>
      </Columns>
      {dialogProps && <DiscardDialog {...dialogProps} />}
    </Screen>
  );
}
