import { readFileSync } from 'node:fs';
import { createMemoryFile } from '../../dev/automation/memoryFile';
import { NewerSchemaError } from '../../src/api/database';
import { createEvaluation, createPatient, listIds } from '../support/records';
import { openSqlRepository } from '../support/sqlRepository';

const USER_VERSION_OFFSET = 60;

function readVersion1Fixture() {
  return readFileSync('test/fixtures/schema-v1.sqlite');
}

test('a version 1 database opens whole, and takes writes', async () => {
  const repository = await openSqlRepository(createMemoryFile(readVersion1Fixture()));
  const fullEvaluation = createEvaluation('full', '4', '14:05', {
    pH: 7.125,
    paco2MmHg: 5.33 * 7.50062,
    pao2MmHg: 106,
    fio2: 0.28,
    barometricMmHg: 700,
    naMmol: 140,
    clMmol: 100,
    albuminGdl: 3.4,
  });

  expect(await repository.getSettings()).toEqual({
    pressureUnit: 'kPa',
    defaultFio2: 0.28,
    defaultBarometricMmHg: 700,
  });
  expect(await repository.listPatients()).toEqual([
    {
      ...createPatient('4', {
        label: 'Łóżko 4',
        identifierNote: 'ICU · 20417',
        ageYears: 24,
        sex: 'F',
      }),
      evaluationCount: 2,
      latestEvaluation: fullEvaluation,
    },
    { ...createPatient('7'), evaluationCount: 0, latestEvaluation: null },
  ]);
  expect(await repository.listEvaluations('4')).toEqual([
    fullEvaluation,
    createEvaluation('minimal', '4', '08:10'),
  ]);
  expect(listIds(await repository.listPatients({ search: 'lozko' }))).toEqual(['4']);

  await repository.saveEvaluation(createEvaluation('new', '7', '20:00'));
  expect(listIds(await repository.listPatients())).toEqual(['7', '4']);
});

describe('a database that cannot be used is left untouched', () => {
  const newerBytes = readVersion1Fixture();
  newerBytes.writeUInt32BE(99, USER_VERSION_OFFSET);

  test.each([
    ['a newer schema', newerBytes, NewerSchemaError],
    ['a corrupt file', Buffer.from('This is not a database.'.repeat(50)), 'not a database'],
  ])('%s', async (_, bytes, expectedError) => {
    const file = createMemoryFile(bytes);
    const repository = await openSqlRepository(file);
    await expect(repository.getSettings()).rejects.toThrow(expectedError);
    await expect(repository.deleteAll()).rejects.toThrow(expectedError);
    expect(bytes.equals(await file.readBytes())).toBe(true);
  });
});

test('a failed open is retried by the next call', async () => {
  const file = createMemoryFile(readVersion1Fixture());
  jest.spyOn(file, 'readBytes').mockRejectedValueOnce(new Error('Simulated read failure.'));
  const repository = await openSqlRepository(file);

  await expect(repository.listPatients()).rejects.toThrow('Simulated read failure.');
  expect(await repository.listPatients()).toHaveLength(2);
});

test('a delete that fails halfway through its cascade changes nothing', async () => {
  // RAISE(FAIL) keeps the rows that the statement has already deleted, so only a rollback restores them.
  const repository = await openSqlRepository(
    createMemoryFile(readVersion1Fixture()),
    async (sql, _, connection) => {
      if (!sql.startsWith('DELETE')) return;
      await connection.execute(`CREATE TEMP TRIGGER failLastDelete BEFORE DELETE ON evaluations
      WHEN (SELECT count(*) FROM evaluations) = 1 BEGIN SELECT RAISE(FAIL, 'Simulated failure.'); END`);
    },
  );

  await expect(repository.deletePatient('4')).rejects.toThrow();
  expect((await repository.getPatient('4')).evaluationCount).toBe(2);
});

test.each([['deleteAll'], ['deletePatient', '4']])(
  '%s leaves no patient text in the file',
  async (...[method, id]) => {
    const file = createMemoryFile(readVersion1Fixture());
    const findPatientText = async () => {
      const bytes = Buffer.from(await file.readBytes());
      return ['Łóżko', 'lozko', '20417', '2026-03-02'].filter(text => bytes.includes(text));
    };

    expect(await findPatientText()).toHaveLength(4);
    await (await openSqlRepository(file))[method](id);
    expect(await findPatientText()).toEqual([]);
  },
);

test.each([
  ['listPatients', [{ search: 'bed', limit: 40 }]],
  ['listEvaluations', ['4', { before: createEvaluation('x', '4', '12:00'), limit: 40 }]],
])('%s is one query that reads indexes and sorts nothing', async (method, methodParameters) => {
  const plans = [];
  const repository = await openSqlRepository(
    createMemoryFile(),
    async (sql, parameters, connection) => {
      if (sql.trim().startsWith('SELECT'))
        plans.push(await connection.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters));
    },
  );
  await repository[method](...methodParameters);

  expect(plans).toHaveLength(1);
  expect(plans[0].filter(({ detail }) => !/USING (COVERING )?INDEX|SUBQUERY/.test(detail))).toEqual(
    [],
  );
});
