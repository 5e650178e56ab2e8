import type { BloodGasInput, BloodGasResult, Level } from './bloodGas';
import type { PressureUnit } from './records';

/** What formatters and plot builders take: a gas, its result and the display unit. */
export interface GasView {
  input: BloodGasInput;
  result: BloodGasResult;
  unit: PressureUnit;
}

export type Tone = 'neutral' | 'normal' | 'warning' | 'acidosis' | 'alkalosis';

/** A short verdict, shown as a chip. */
export interface Finding {
  label: string;
  tone: Tone;
}

export interface Diagnosis {
  headline: string;
  /** Names the flagged disorders that `headline` does not. */
  subheadline: string | null;
}

export interface Summary extends Diagnosis {
  findings: Finding[];
  details: string;
}

export type ReadoutId = 'pH' | 'paco2' | 'pao2' | 'fio2' | 'hco3' | 'anionGap' | 'aa' | 'pf';

export interface Readout {
  /** The number and its arrow, or a dash where the value is absent. */
  text: string;
  level: Level;
}

/** One conclusion, with the working that leads to it. */
export interface WorkingRow {
  title: string;
  lines: string[];
  value?: string;
  finding?: Finding;
  /** Replaces `value` where an input is missing. */
  prompt?: string;
}
