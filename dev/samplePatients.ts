import { subMinutes } from 'date-fns/subMinutes';
import type { PatientDetails } from '../src/types/records';
import type { Repository } from '../src/types/services';
import { SEA_LEVEL_MMHG } from '../src/utils/bloodGas/thresholds';

type SampleGas = [
  minutesAgo: number,
  pH: number,
  paco2: number,
  pao2: number,
  fio2: number,
  na?: number,
  cl?: number,
  albumin?: number,
];

/** Invented courses. No real person is described. */
const SAMPLE_PATIENTS: [PatientDetails, SampleGas[]][] = [
  [
    // Ketoacidosis that is responding to treatment.
    { label: 'Bed 4', identifierNote: 'ICU · 20417', ageYears: 24, sex: 'F' },
    [
      [375, 7.02, 15, 123, 0.21, 134, 96],
      [205, 7.14, 20, 116, 0.21, 137, 99],
      [20, 7.25, 28, 106, 0.21, 140, 100],
    ],
  ],
  [
    // A COPD exacerbation on non-invasive ventilation.
    { label: 'Bed 11', identifierNote: 'Respiratory ward', ageYears: 71, sex: 'M' },
    [
      [1900, 7.19, 92, 88, 0.4],
      [1780, 7.24, 82, 56, 0.28],
      [1400, 7.29, 73, 58, 0.28],
      [800, 7.33, 65, 61, 0.28, 139, 95],
      [285, 7.37, 57, 64, 0.21, 140, 97],
    ],
  ],
  [
    // A triple disorder.
    { label: 'Resus 2', identifierNote: 'ED', ageYears: 58, sex: null },
    [[970, 7.5, 22, 71, 0.21, 138, 88, 3.6]],
  ],
  [
    // Gastric losses, then recovery.
    { label: 'Bed 7', identifierNote: 'Surgical HDU', ageYears: 46, sex: 'F' },
    [
      [6100, 7.52, 48, 80, 0.21, 138, 89],
      [4700, 7.41, 40, 92, 0.21, 140, 104],
    ],
  ],
  [{ label: 'Side room 1', identifierNote: null, ageYears: null, sex: null }, []],
];

/** The ids are fixed, so loading the samples again replaces them. */
export async function saveSamplePatients(repository: Repository): Promise<void> {
  const getTimestamp = (minutesAgo: number) => subMinutes(new Date(), minutesAgo).toISOString();
  const createdAt = getTimestamp(7000);

  for (const [patientIndex, [details, gases]] of SAMPLE_PATIENTS.entries()) {
    const patientId = `sample-${patientIndex}`;
    await repository.savePatient({ ...details, id: patientId, createdAt, updatedAt: createdAt });

    for (const [minutesAgo, pH, paco2MmHg, pao2MmHg, fio2, na, cl, albumin] of gases) {
      await repository.saveEvaluation({
        id: `${patientId}-${minutesAgo}`,
        patientId,
        sampledAt: getTimestamp(minutesAgo),
        createdAt: getTimestamp(minutesAgo),
        pH,
        paco2MmHg,
        pao2MmHg,
        fio2,
        barometricMmHg: SEA_LEVEL_MMHG,
        naMmol: na ?? null,
        clMmol: cl ?? null,
        albuminGdl: albumin ?? null,
      });
    }
  }
}
