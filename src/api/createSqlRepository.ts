import type { Evaluation, Settings } from '../types/records';
import type { Repository } from '../types/services';
import type { SqlDriver, SqlRow } from '../types/sql';
import { createSearchKey } from '../utils/searchKey';
import { createDatabase } from './database';
import {
  buildEvaluationUpsert,
  buildPatientUpsert,
  ORDER_NEWEST_FIRST,
  parsePatientSummary,
  SELECT_PATIENT_SUMMARIES,
} from './statements';

const NO_LIMIT = -1;

export function createSqlRepository(driver: SqlDriver): Repository {
  const { runQuery, runTransaction } = createDatabase(driver);

  return {
    async getSettings() {
      const [settings] = await runQuery<Settings>(
        'SELECT pressureUnit, defaultFio2, defaultBarometricMmHg FROM settings',
      );
      if (!settings) throw new Error('The settings table has no row.');
      return settings;
    },

    saveSettings({ pressureUnit, defaultFio2, defaultBarometricMmHg }) {
      const sql = `UPDATE settings SET
        pressureUnit = coalesce(?, pressureUnit),
        defaultFio2 = coalesce(?, defaultFio2),
        defaultBarometricMmHg = coalesce(?, defaultBarometricMmHg)`;
      const parameters = [pressureUnit, defaultFio2, defaultBarometricMmHg];
      return runTransaction([[sql, parameters.map(value => value ?? null)]]);
    },

    async listPatients({ search = '', limit = NO_LIMIT, offset = 0 } = {}) {
      // instr, unlike LIKE, has no wildcard characters.
      const rows = await runQuery<SqlRow>(
        `${SELECT_PATIENT_SUMMARIES} WHERE instr(searchKey, ?)
          ORDER BY sortTime DESC, patients.id DESC LIMIT ? OFFSET ?`,
        [createSearchKey(search), limit, offset],
      );
      return rows.map(parsePatientSummary);
    },

    async getPatient(id) {
      const sql = `${SELECT_PATIENT_SUMMARIES} WHERE patients.id = ?`;
      const [row] = await runQuery<SqlRow>(sql, [id]);
      return row ? parsePatientSummary(row) : null;
    },

    async isLabelInUse(label, excludedPatientId) {
      const sql = 'SELECT id FROM patients WHERE searchKey = ? AND id != ? LIMIT 1';
      const rows = await runQuery(sql, [createSearchKey(label), excludedPatientId]);
      return rows.length > 0;
    },

    savePatient(patient, evaluation) {
      const statements = [buildPatientUpsert(patient)];
      if (evaluation) statements.push(buildEvaluationUpsert(evaluation));
      return runTransaction(statements);
    },

    deletePatient(id) {
      return runTransaction([['DELETE FROM patients WHERE id = ?', [id]]]);
    },

    listEvaluations(patientId, { before, limit = NO_LIMIT, offset = 0 } = {}) {
      const sortKey = before ? [before.sampledAt, before.createdAt, before.id] : [];
      return runQuery<Evaluation>(
        `SELECT * FROM evaluations WHERE patientId = ?
          ${before ? 'AND (sampledAt, createdAt, id) < (?, ?, ?)' : ''}
          ${ORDER_NEWEST_FIRST} LIMIT ? OFFSET ?`,
        [patientId, ...sortKey, limit, offset],
      );
    },

    async getEvaluation(id) {
      const [row] = await runQuery<Evaluation>('SELECT * FROM evaluations WHERE id = ?', [id]);
      return row ?? null;
    },

    saveEvaluation(evaluation) {
      return runTransaction([buildEvaluationUpsert(evaluation)]);
    },

    deleteEvaluation(id) {
      return runTransaction([['DELETE FROM evaluations WHERE id = ?', [id]]]);
    },

    async deleteAll() {
      await runTransaction([['DELETE FROM patients']]);
      await runQuery('VACUUM');
    },
  };
}
