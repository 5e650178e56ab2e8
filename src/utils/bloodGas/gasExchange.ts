import type {
  AaVerdict,
  BloodGasInput,
  GasExchangeStep,
  Level,
  PfCategory,
} from '../../types/bloodGas';
import { EPSILON, roundTo } from '../numbers';
import { roundGasPressure } from '../units';
import { calculateAlveolarPo2, calculateExpectedAa } from './formulas';
import {
  AA_THRESHOLDS_WITHOUT_AGE,
  NORMAL_RANGES,
  PAO2_THRESHOLDS,
  PF_RANGES,
  ROOM_AIR_FIO2,
} from './thresholds';

export function isRoomAir(fio2: number): boolean {
  return fio2 <= ROOM_AIR_FIO2 + EPSILON;
}

/** Step 4: judges oxygenation by the A–a gradient, the P/F ratio and PaO2 itself. */
export function assessGasExchange(input: BloodGasInput): GasExchangeStep | null {
  const { pao2MmHg, paco2MmHg, fio2, ageYears } = input;
  if (pao2MmHg === null) return null;

  const pao2 = roundGasPressure(pao2MmHg);
  const isOnOxygen = !isRoomAir(fio2);
  const alveolarPo2 = calculateAlveolarPo2(input);
  const aaGradient = roundTo(alveolarPo2 - pao2MmHg);
  const aaExpected = ageYears === null ? null : roundTo(calculateExpectedAa(ageYears));
  const pfRatio = roundTo(pao2MmHg / fio2);

  return {
    pao2MmHg,
    pao2Level: getPao2Level(pao2MmHg, fio2),
    alveolarPo2,
    aaGradient,
    aaExpected,
    aaVerdict: judgeAaGradient(aaGradient, aaExpected, isOnOxygen),
    pfRatio,
    pfCategory: categorisePfRatio(pfRatio),
    isPfLow: pfRatio < PF_RANGES.mild.min,
    isOnOxygen,
    hypoxaemia: classifyHypoxaemia(pao2, roundGasPressure(paco2MmHg)),
  };
}

/** On room air a PaO2 above the normal range only reflects hyperventilation, so it is not high. */
export function getPao2Level(pao2MmHg: number, fio2: number): Level {
  const pao2 = roundGasPressure(pao2MmHg);
  if (pao2 < NORMAL_RANGES.pao2.min) return 'low';
  return !isRoomAir(fio2) && pao2 > PAO2_THRESHOLDS.hyperoxia ? 'high' : 'normal';
}

function judgeAaGradient(
  aaGradient: number,
  aaExpected: number | null,
  isOnOxygen: boolean,
): AaVerdict {
  if (aaGradient < 0) return 'implausible';
  if (isOnOxygen) return 'onOxygen';
  if (aaExpected !== null) return aaGradient > aaExpected ? 'raised' : 'normal';
  if (aaGradient <= AA_THRESHOLDS_WITHOUT_AGE.normal) return 'normal';
  return aaGradient > AA_THRESHOLDS_WITHOUT_AGE.raised ? 'raised' : 'needsAge';
}

function categorisePfRatio(pfRatio: number): PfCategory {
  if (pfRatio >= PF_RANGES.normal.min) return 'normal';
  if (pfRatio >= PF_RANGES.mild.min) return 'mild';
  return pfRatio >= PF_RANGES.moderate.min ? 'moderate' : 'severe';
}

function classifyHypoxaemia(pao2: number, paco2: number): GasExchangeStep['hypoxaemia'] {
  if (pao2 >= PAO2_THRESHOLDS.hypoxaemia) return null;
  return paco2 > NORMAL_RANGES.paco2.max ? 'type2' : 'type1';
}
