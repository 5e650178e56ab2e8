import { createMemoryFile } from '../../dev/automation/memoryFile';
import { createFakeRepository } from '../fakes/createFakeRepository';
import { createEvaluation, createPatient, listIds } from '../support/records';
import { openSqlRepository } from '../support/sqlRepository';

async function createFailableSqlRepository() {
  const file = createMemoryFile();
  const writeSpy = jest.spyOn(file, 'writeBytes');
  return {
    ...(await openSqlRepository(file)),
    failNextWrite: () => writeSpy.mockRejectedValueOnce(new Error('Simulated write failure.')),
  };
}

describe.each([
  ['SQL repository', createFailableSqlRepository],
  ['array fake', createFakeRepository],
])('%s', (_, createRepository) => {
  let repository;

  beforeEach(async () => {
    repository = await createRepository();
    await repository.savePatient(createPatient('1'), createEvaluation('a', '1', '09:00'));
    await repository.savePatient(createPatient('2'), createEvaluation('b', '2', '10:00'));
    await repository.saveEvaluation(createEvaluation('c', '1', '08:00'));
  });

  const listPatientIds = async query => listIds(await repository.listPatients(query));
  const listEvaluationIds = async (...parameters) =>
    listIds(await repository.listEvaluations(...parameters));

  test('starts with the default settings and merges changes', async () => {
    await repository.saveSettings({ pressureUnit: 'kPa' });
    await repository.saveSettings({ defaultFio2: 0.4 });
    expect(await repository.getSettings()).toEqual({
      pressureUnit: 'kPa',
      defaultFio2: 0.4,
      defaultBarometricMmHg: 760,
    });
  });

  test('returns records exactly as they were saved', async () => {
    const patient = createPatient('3', { identifierNote: '007', ageYears: 0, sex: 'X' });
    const evaluation = createEvaluation('d', '3', '11:00', {
      pH: 7.499,
      paco2MmHg: 5.33 * 7.50062,
      pao2MmHg: 95,
      naMmol: 140,
      clMmol: 100,
      albuminGdl: 3.4,
    });
    await repository.savePatient(patient, evaluation);

    expect(await repository.getPatient('3')).toEqual({
      ...patient,
      evaluationCount: 1,
      latestEvaluation: evaluation,
    });
    expect(await repository.getEvaluation('d')).toEqual(evaluation);
    expect([await repository.getPatient('x'), await repository.getEvaluation('x')]).toEqual([
      null,
      null,
    ]);
  });

  test('keeps patients sorted by their latest sample through edits, moves and deletes', async () => {
    expect(await listPatientIds()).toEqual(['2', '1']);
    await repository.saveEvaluation(createEvaluation('c', '1', '12:00'));
    expect(await listPatientIds()).toEqual(['1', '2']);
    await repository.saveEvaluation(createEvaluation('c', '2', '12:00'));
    expect(await listPatientIds()).toEqual(['2', '1']);
    await repository.deleteEvaluation('b');
    await repository.deleteEvaluation('c');
    expect(await listPatientIds()).toEqual(['1', '2']);
  });

  test('lists a newly added patient first, and pages the list', async () => {
    await repository.savePatient(createPatient('3', { createdAt: '2026-03-03T00:00:00.000Z' }));
    expect(await listPatientIds({ limit: 2 })).toEqual(['3', '2']);
    expect(await listPatientIds({ limit: 2, offset: 2 })).toEqual(['1']);
  });

  test('editing a patient keeps their evaluations and their position', async () => {
    await repository.savePatient(createPatient('2', { label: 'Resus' }));
    expect(await repository.listPatients()).toMatchObject([
      { label: 'Resus', evaluationCount: 1 },
      { id: '1' },
    ]);
  });

  test('orders equal sample times by creation, also after an edit', async () => {
    const later = createEvaluation('0', '1', '09:00', { createdAt: '2026-03-02T09:30:00.000Z' });
    await repository.saveEvaluation(later);
    await repository.saveEvaluation(createEvaluation('a', '1', '09:00', { pH: 7.2 }));

    expect(await listEvaluationIds('1')).toEqual(['0', 'a', 'c']);
    expect(await listEvaluationIds('1', { before: later })).toEqual(['a', 'c']);
    expect(await listEvaluationIds('1', { offset: 1, limit: 1 })).toEqual(['a']);
  });

  test.each([
    ["O'Brien", "o'b"],
    ['O’Brien', "O'Brien"],
    ['100%', '%'],
    ['a_b', '_'],
    ['<b>Bed</b>', '<B>'],
    ['Łóżko 4', 'lozko'],
    ['Lozko 4', ' ŁÓŻKO  4'],
    ['床 4', '床'],
    ['🫁 bay', '🫁'],
    ["'; DROP TABLE patients; --", 'drop'],
  ])('stores %s as typed and finds it by %s', async (label, search) => {
    await repository.savePatient(createPatient('3', { label }));
    expect(await repository.listPatients({ search })).toMatchObject([{ label }]);
  });

  test('a label is in use only by another patient with the whole of it', async () => {
    expect(await repository.isLabelInUse('BED 1', '2')).toBe(true);
    expect(await repository.isLabelInUse('Bed 1', '1')).toBe(false);
    expect(await repository.isLabelInUse('Bed', '2')).toBe(false);
  });

  test('concurrent saves of one evaluation write one row', async () => {
    const evaluation = createEvaluation('d', '2', '11:00');
    await Promise.all([
      repository.saveEvaluation(evaluation),
      repository.saveEvaluation(evaluation),
    ]);
    expect(await listEvaluationIds('2')).toEqual(['d', 'b']);
  });

  test('deleting a patient deletes their evaluations and no others', async () => {
    await repository.deletePatient('1');
    expect(await listEvaluationIds('1')).toEqual([]);
    expect(await repository.listPatients()).toMatchObject([{ id: '2', evaluationCount: 1 }]);
  });

  test('deleteAll keeps only the settings', async () => {
    await repository.saveSettings({ pressureUnit: 'kPa' });
    await repository.deleteAll();
    expect([await listPatientIds(), await listEvaluationIds('1')]).toEqual([[], []]);
    expect((await repository.getSettings()).pressureUnit).toBe('kPa');
  });

  test('a patient and their evaluation are saved together or not at all', async () => {
    await expect(
      repository.savePatient(createPatient('3'), createEvaluation('d', 'missing', '11:00')),
    ).rejects.toThrow();
    expect(await repository.getPatient('3')).toBeNull();
  });

  test.each([
    ['saveEvaluation', createEvaluation('d', '1', '11:00')],
    ['savePatient', createPatient('3')],
    ['deletePatient', '1'],
    ['deleteEvaluation', 'a'],
    ['deleteAll', undefined],
  ])('a failed %s changes nothing, and can be repeated', async (method, parameter) => {
    const patients = await repository.listPatients();
    repository.failNextWrite();
    await expect(repository[method](parameter)).rejects.toThrow('Simulated write failure.');
    expect(await repository.listPatients()).toEqual(patients);

    await repository[method](parameter);
    expect(await repository.listPatients()).not.toEqual(patients);
  });
});
