import { useState } from 'react';
import type { Draft } from '../types/entry';
import type { Evaluation, PatientSummary } from '../types/records';
import type { GasView } from '../types/wording';
import { validateEntry } from '../utils/entry/validateEntry';
import { createGasView } from '../utils/wording/gasView';
import { useEvaluation } from './evaluationQueries';
import { usePatient } from './patientQueries';
import { useDraft } from './useDraft';
import { useSettings } from './useSettings';

export interface Gas {
  /** What saving the gas writes, given a patient. */
  record: Omit<Evaluation, 'patientId'>;
  /** Null for a quick evaluation. */
  patient: PatientSummary | null;
  view: GasView;
  isSaved: boolean;
}

/**
 * Reads the draft if it has `evaluationId`, and otherwise the saved evaluation. Saving keeps the
 * id, so an open screen follows its gas from one to the other. Returns null while reading.
 */
export function useGas(evaluationId: string | null): Gas | null {
  const { draft } = useDraft();
  const { pressureUnit } = useSettings();
  const isDraft = evaluationId === draft.evaluationId;
  const evaluation = useEvaluation(isDraft ? null : evaluationId);

  // A screen keeps its content while it slides away after its gas is discarded or deleted.
  const source = useLastDefined(isDraft ? draft : evaluation);
  const currentPatient = usePatient(source?.patientId ?? null);
  const patient = useLastDefined(source && currentPatient);
  if (!source || patient === undefined) return null;

  const isSaved = !('fields' in source);
  const record = 'fields' in source ? readDraft(source) : { ...source, ageYears: null };
  if (!record) return null;

  const view = createGasView(record, (patient ?? record).ageYears, pressureUnit);
  return { record, patient, view, isSaved };
}

function readDraft(draft: Draft) {
  const input = validateEntry(draft);
  if (!input || !draft.calculatedAt) return null;
  return {
    ...input,
    id: draft.evaluationId,
    sampledAt: draft.sampledAt ?? draft.calculatedAt,
    createdAt: draft.calculatedAt,
  };
}

function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value === undefined) return lastValue;
  if (value !== lastValue) setLastValue(value);
  return value;
}
