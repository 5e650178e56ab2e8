import { createSearchKey } from '../../src/utils/searchKey';
import { createTaskQueue } from '../../src/utils/taskQueue';
import { DEFAULT_SETTINGS } from '../support/drafts';

function getEvaluationKey({ sampledAt, createdAt, id }) {
  return sampledAt + createdAt + id;
}

function getPatientKey({ latestEvaluation, createdAt, id }) {
  return (latestEvaluation?.sampledAt ?? createdAt) + id;
}

function sortDescending(items, getKey) {
  return [...items].sort((a, b) => (getKey(a) < getKey(b) ? 1 : -1));
}

function slicePage(items, { offset = 0, limit = Infinity }) {
  return items.slice(offset, offset + limit);
}

function upsertRecord(records, record) {
  return [...records.filter(({ id }) => id !== record.id), record];
}

/** A `Repository` on arrays, whose next write can be made to fail or to wait. */
export function createFakeRepository() {
  let state = { settings: DEFAULT_SETTINGS, patients: [], evaluations: [] };
  const writeInterceptors = [];
  const enqueue = createTaskQueue();

  async function applyWrite(getChanges) {
    await enqueue(async () => writeInterceptors.shift()?.());
    const nextState = { ...state, ...getChanges(state) };
    const isOrphan = ({ patientId }) => !nextState.patients.some(({ id }) => id === patientId);
    if (nextState.evaluations.some(isOrphan))
      throw new Error('evaluation.patientId names no patient.');
    state = nextState;
  }

  function selectEvaluations(patientId) {
    return sortDescending(
      state.evaluations.filter(evaluation => evaluation.patientId === patientId),
      getEvaluationKey,
    );
  }

  function selectSummaries() {
    return state.patients.map(patient => {
      const evaluations = selectEvaluations(patient.id);
      return {
        ...patient,
        evaluationCount: evaluations.length,
        latestEvaluation: evaluations[0] ?? null,
      };
    });
  }

  return {
    failNextWrite: () =>
      writeInterceptors.push(() => Promise.reject(new Error('Simulated write failure.'))),
    /** Returns the function that lets the write proceed. */
    blockNextWrite() {
      let releaseWrite;
      const released = new Promise(resolve => (releaseWrite = resolve));
      writeInterceptors.push(() => released);
      return releaseWrite;
    },

    getSettings: async () => state.settings,
    getPatient: async patientId => selectSummaries().find(({ id }) => id === patientId) ?? null,
    getEvaluation: async evaluationId =>
      state.evaluations.find(({ id }) => id === evaluationId) ?? null,
    isLabelInUse: async (text, excludedId) =>
      state.patients.some(
        ({ id, label }) => id !== excludedId && createSearchKey(label) === createSearchKey(text),
      ),
    async listPatients({ search = '', ...page } = {}) {
      const matches = selectSummaries().filter(({ label }) =>
        createSearchKey(label).includes(createSearchKey(search)),
      );
      return slicePage(sortDescending(matches, getPatientKey), page);
    },
    async listEvaluations(patientId, { before, ...page } = {}) {
      const isIncluded = evaluation =>
        !before || getEvaluationKey(evaluation) < getEvaluationKey(before);
      return slicePage(selectEvaluations(patientId).filter(isIncluded), page);
    },

    saveSettings: changes =>
      applyWrite(({ settings }) => ({ settings: { ...settings, ...changes } })),
    savePatient: (patient, evaluation) =>
      applyWrite(({ patients, evaluations }) => ({
        patients: upsertRecord(patients, patient),
        evaluations: evaluation ? upsertRecord(evaluations, evaluation) : evaluations,
      })),
    saveEvaluation: evaluation =>
      applyWrite(({ evaluations }) => ({ evaluations: upsertRecord(evaluations, evaluation) })),
    deletePatient: patientId =>
      applyWrite(({ patients, evaluations }) => ({
        patients: patients.filter(({ id }) => id !== patientId),
        evaluations: evaluations.filter(evaluation => evaluation.patientId !== patientId),
      })),
    deleteEvaluation: evaluationId =>
      applyWrite(({ evaluations }) => ({
        evaluations: evaluations.filter(({ id }) => id !== evaluationId),
      })),
    deleteAll: () => applyWrite(() => ({ patients: [], evaluations: [] })),
  };
}
