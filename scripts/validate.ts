/** Compares the engine with published cases. docs/clinical-method.md describes the file format. */

import { readFileSync } from 'node:fs';
import type { Disorder } from '../src/types/bloodGas';
import type { PressureUnit } from '../src/types/records';
import { evaluateBloodGas } from '../src/utils/bloodGas/evaluateBloodGas';
import { ROOM_AIR_FIO2, SEA_LEVEL_MMHG } from '../src/utils/bloodGas/thresholds';
import { convertToMmHg } from '../src/utils/units';

interface PublishedCase {
  id: string;
  unit: PressureUnit;
  pH: number;
  paco2: number;
  pao2: number | null;
  fio2: number | null;
  na: number | null;
  cl: number | null;
  albuminGdl: number | null;
  ageYears: number | null;
  expectedDisorders: Disorder[];
  sourceChecksCompensation: boolean;
}

function compareCase(publishedCase: PublishedCase) {
  const { unit, pao2, expectedDisorders } = publishedCase;
  const { disorders } = evaluateBloodGas({
    pH: publishedCase.pH,
    paco2MmHg: convertToMmHg(publishedCase.paco2, unit),
    pao2MmHg: pao2 === null ? null : convertToMmHg(pao2, unit),
    fio2: publishedCase.fio2 ?? ROOM_AIR_FIO2,
    barometricMmHg: SEA_LEVEL_MMHG,
    naMmol: publishedCase.na,
    clMmol: publishedCase.cl,
    albuminGdl: publishedCase.albuminGdl,
    ageYears: publishedCase.ageYears,
  });

  const missesNone = expectedDisorders.every(disorder => disorders.includes(disorder));
  const isExact = missesNone && disorders.length === expectedDisorders.length;
  const requiresExact = publishedCase.sourceChecksCompensation || expectedDisorders.length === 0;
  const agrees = requiresExact ? isExact : missesNone;
  return { ...publishedCase, disorders, missesNone, isExact, agrees };
}

const casesPath = process.argv[2];
if (!casesPath) {
  console.error('Usage: npm run validate -- <cases.json>');
  process.exit(2);
}

const cases = JSON.parse(readFileSync(casesPath, 'utf8')) as PublishedCase[];
const comparisons = cases.map(compareCase);

for (const [label, key] of [
  ['agree', 'agrees'],
  ['none missed', 'missesNone'],
  ['exact', 'isExact'],
] as const) {
  const matchCount = comparisons.filter(comparison => comparison[key]).length;
  console.log(`${label}: ${matchCount} of ${cases.length}`);
}

for (const comparison of comparisons.filter(({ agrees }) => !agrees)) {
  const { id, pH, paco2, unit, expectedDisorders, disorders } = comparison;
  console.log(`\n${id}: pH ${pH}, PaCO2 ${paco2} ${unit}`);
  console.log(`  published: ${expectedDisorders.join(', ') || 'normal'}`);
  console.log(`  Isopleth:  ${disorders.join(', ') || 'normal'}`);
}
