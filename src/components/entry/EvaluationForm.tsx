import { useRef, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { DraftStore } from '../../hooks/useDraft';
import type { BloodGasInput } from '../../types/bloodGas';
import type { Patient } from '../../types/records';
import { GAP_FIELD_NAMES } from '../../utils/entry/fieldRules';
import { findUnitMismatch } from '../../utils/entry/unitMismatch';
import { validateEntry } from '../../utils/entry/validateEntry';
import { describeAge } from '../../utils/wording/patients';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Screen } from '../Screen';
import { SectionHeader } from '../SectionHeader';
import { SubmitBar } from '../SubmitBar';
import { EntryProvider } from './EntryContext';
import { FieldGroup } from './FieldGroup';
import { Fio2Fields } from './Fio2Fields';
import { GasFields } from './GasFields';
import { NumberRow } from './NumberRow';
import { SampleTimeRow } from './SampleTimeRow';

interface Props {
  store: DraftStore;
  header: ReactNode;
  patientRow: ReactNode;
  /** A patient's age replaces the age field. */
  patient: Patient | null;
  lastFio2?: number;
  submitButton: Omit<ComponentProps<typeof SubmitBar>, 'onPress'>;
  /** Called only with valid values whose unit is not in doubt. */
  onSubmit: (input: BloodGasInput, sampledAt: string) => void;
}

/** The screen on which a gas is typed or edited. */
export function EvaluationForm(props: Props) {
  const { store, header, patientRow, patient, lastFio2, submitButton, onSubmit } = props;
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const { draft, dispatch } = store;
  const input = validateEntry(draft);

  const submitForm = useLatestCallback(() => {
    if (!input) return;
    const calculatedAt = new Date().toISOString();
    Keyboard.dismiss();
    dispatch({ type: 'submit', calculatedAt });
    if (findUnitMismatch(draft)) scrollRef.current?.scrollTo({ y: 0 });
    else onSubmit(input, draft.sampledAt ?? calculatedAt);
  });

  return (
    <EntryProvider store={store}>
      <Screen
        scrollRef={scrollRef}
        header={header}
        footer={<SubmitBar {...submitButton} isDisabled={!input} onPress={submitForm} />}
      >
        <ListCard>
          {patientRow}
          <SampleTimeRow />
        </ListCard>
        <GasFields />
        <Fio2Fields lastFio2={lastFio2} />
        <SectionHeader title={t('anionGap.title')} caption={t('entry.optional')} />
        <FieldGroup fields={GAP_FIELD_NAMES} />
        <ListCard>
          {patient ? (
            <ListRow label={t('entry.patientAge')} value={describeAge(patient)} />
          ) : (
            <NumberRow field="age" />
          )}
          <NumberRow field="barometric" onSubmit={submitForm} />
        </ListCard>
      </Screen>
    </EntryProvider>
  );
}
