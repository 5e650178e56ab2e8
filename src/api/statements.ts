import type { Evaluation, Patient, PatientSummary } from '../types/records';
import type { SqlRow } from '../types/sql';
import { createSearchKey } from '../utils/searchKey';
import type { Statement } from './database';

const PATIENT_COLUMNS: (keyof Patient)[] = [
  'id',
  'label',
  'identifierNote',
  'ageYears',
  'sex',
  'createdAt',
  'updatedAt',
];

const EVALUATION_COLUMNS: (keyof Evaluation)[] = [
  'id',
  'patientId',
  'sampledAt',
  'createdAt',
  'pH',
  'paco2MmHg',
  'pao2MmHg',
  'fio2',
  'barometricMmHg',
  'naMmol',
  'clMmol',
  'albuminGdl',
];

export const ORDER_NEWEST_FIRST = 'ORDER BY sampledAt DESC, createdAt DESC, id DESC';

/** Selects the rows that `parsePatientSummary` takes. */
export const SELECT_PATIENT_SUMMARIES = `
  SELECT patients.*,
    (SELECT count(*) FROM evaluations WHERE patientId = patients.id) AS evaluationCount,
    ${EVALUATION_COLUMNS.map(column => `latest.${column} AS latest_${column}`).join(', ')}
  FROM patients
  LEFT JOIN evaluations AS latest ON latest.id =
    (SELECT id FROM evaluations WHERE patientId = patients.id ${ORDER_NEWEST_FIRST} LIMIT 1)`;

export function parsePatientSummary(row: SqlRow): PatientSummary {
  const pickColumns = <Result>(columns: (keyof Result & string)[], prefix = '') =>
    Object.fromEntries(columns.map(column => [column, row[prefix + column]])) as Result;
  return {
    ...pickColumns<Patient>(PATIENT_COLUMNS),
    evaluationCount: Number(row.evaluationCount),
    latestEvaluation: row.latest_id ? pickColumns<Evaluation>(EVALUATION_COLUMNS, 'latest_') : null,
  };
}

export function buildPatientUpsert(patient: Patient): Statement {
  return [
    buildUpsertSql('patients', [...PATIENT_COLUMNS, 'searchKey'], ['sortTime']),
    [
      ...PATIENT_COLUMNS.map(column => patient[column]),
      createSearchKey(patient.label),
      patient.createdAt,
    ],
  ];
}

export function buildEvaluationUpsert(evaluation: Evaluation): Statement {
  return [
    buildUpsertSql('evaluations', EVALUATION_COLUMNS),
    EVALUATION_COLUMNS.map(column => evaluation[column]),
  ];
}

/** Not INSERT OR REPLACE, which deletes the old row and would cascade to its evaluations. */
function buildUpsertSql(table: string, columns: string[], insertOnlyColumns: string[] = []) {
  const allColumns = [...columns, ...insertOnlyColumns];
  const assignments = columns
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  return `INSERT INTO ${table} (${allColumns.join(', ')})
    VALUES (${allColumns.map(() => '?').join(', ')})
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
}
