import initSqlJs from 'sql.js';
import { createDatabase, type Statement } from '../../src/api/database';
import { buildEvaluationUpsert, buildPatientUpsert } from '../../src/api/statements';
import { createSqlJsDriver } from '../sqlJsDriver';
import { generateEvaluations } from './generateEvaluations';
import { createMemoryFile } from './memoryFile';

const WARDS = ['ICU', 'HDU', 'ED', 'Respiratory', 'Renal'];

/** Returns a database file with patients "Bed 1", "Bed 2", …, listed in that order. */
export async function generateDatabase(evaluationCounts: number[]): Promise<Uint8Array> {
  const statements = evaluationCounts.flatMap((count, index): Statement[] => {
    const id = `patient-${index}`;
    const latestTime = Date.now() - (index + 1) * 20 * 60_000;
    const createdAt = new Date(latestTime).toISOString();
    const patient = {
      id,
      label: `Bed ${index + 1}`,
      identifierNote: `${WARDS[index % WARDS.length]} · ${20_000 + index}`,
      ageYears: 18 + ((index * 7) % 75),
      sex: null,
      createdAt,
      updatedAt: createdAt,
    };
    const evaluations = generateEvaluations({ patientId: id, count, latestTime, seed: index + 1 });
    return [buildPatientUpsert(patient), ...evaluations.map(buildEvaluationUpsert)];
  });

  const file = createMemoryFile();
  await createDatabase(createSqlJsDriver(await initSqlJs(), file)).runTransaction(statements);
  return file.readBytes();
}
