import { createInput } from './gases';

const CREATED_AT = '2026-03-01T08:00:00.000Z';

export function createPatient(id, overrides = {}) {
  return {
    id,
    label: `Bed ${id}`,
    identifierNote: null,
    ageYears: null,
    sex: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** `time` is the UTC sample time on 2 March 2026, as "HH:mm". */
export function createEvaluation(id, patientId, time, overrides = {}) {
  const measurements = createInput();
  delete measurements.ageYears;
  return {
    ...measurements,
    id,
    patientId,
    sampledAt: `2026-03-02T${time}:00.000Z`,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function listIds(records) {
  return records.map(({ id }) => id);
}
