/** One arterial sample. Pressures are mmHg and concentrations mmol/L; an absent value is null. */
export interface BloodGasInput {
  pH: number;
  paco2MmHg: number;
  pao2MmHg: number | null;
  fio2: number;
  barometricMmHg: number;
  naMmol: number | null;
  clMmol: number | null;
  albuminGdl: number | null;
  ageYears: number | null;
}

/** An interval that includes both ends. */
export interface Range {
  min: number;
  max: number;
}

/** The position of a value relative to a `Range`. */
export type Level = 'low' | 'normal' | 'high';

export type MetabolicDisorder = 'metabolicAcidosis' | 'metabolicAlkalosis';
export type RespiratoryDisorder = 'respiratoryAcidosis' | 'respiratoryAlkalosis';
export type Disorder = MetabolicDisorder | RespiratoryDisorder;

export type PrimaryDisorder =
  Disorder | 'mixedAcidosis' | 'mixedAlkalosis' | 'compensatedOrMixed' | 'normal';

export type Compensation = 'appropriate' | 'inadequate' | 'excessive' | 'n/a';
export type Chronicity = 'acute' | 'chronic' | 'acuteOrChronic' | 'acuteOnChronic';
export type GapType = 'high' | 'normal';
export type PfCategory = 'normal' | 'mild' | 'moderate' | 'severe';

/** How the pH and its two components, PaCO2 and HCO3, relate. */
export type PrimaryPattern =
  | 'oneComponent' // Abnormal pH, explained by one component.
  | 'bothComponents' // Abnormal pH, explained by both.
  | 'mild' // Abnormal pH, both components in range.
  | 'opposingComponents' // Normal pH, both components abnormal.
  | 'isolatedComponent' // Normal pH, one component abnormal.
  | 'normal';

export interface PrimaryStep {
  pattern: PrimaryPattern;
  primaryDisorder: PrimaryDisorder;
  /** The leading disorder is first. */
  disorders: Disorder[];
  levels: { pH: Level; paco2: Level; hco3: Level };
}

interface CompensationOutcome {
  compensation: Exclude<Compensation, 'n/a'>;
  addedDisorder: Disorder | null;
}

export interface MetabolicCompensationStep extends CompensationOutcome {
  kind: 'metabolic';
  disorder: MetabolicDisorder;
  expectedPaco2: Range;
}

export interface RespiratoryCompensationStep extends CompensationOutcome {
  kind: 'respiratory';
  disorder: RespiratoryDisorder;
  acuteHco3: Range;
  chronicHco3: Range;
  /** Spans `acuteHco3`, `chronicHco3` and the values between them. */
  expectedHco3: Range;
  chronicity: Chronicity | null;
}

export type CompensationStep = MetabolicCompensationStep | RespiratoryCompensationStep;

export type DeltaReading =
  | 'fitsNormalGap'
  | 'notMeaningful'
  | 'addedNormalGap'
  | 'possibleNormalGap'
  | 'noSecondDisorder'
  | 'addedAlkalosis';

export interface AnionGapStep {
  naMmol: number;
  clMmol: number;
  anionGap: number;
  agCorrected: number | null;
  /** `agCorrected` where albumin is given, else `anionGap`. Every verdict uses this value. */
  effectiveGap: number;
  level: Level;
  /** The gap is high enough to flag a metabolic acidosis at any pH. */
  flagsAcidosis: boolean;
  /** A borderline gap is the only evidence of the acidosis, which is then worded "possible". */
  isAcidosisUncertain: boolean;
  gapTypes: GapType[];
  deltaRatio: number | null;
  deltaReading: DeltaReading | null;
  /** HCO3 plus the excess gap, with the limit above which it flags a metabolic alkalosis. */
  correctedHco3: { value: number; limit: number } | null;
  addedDisorders: MetabolicDisorder[];
}

export type AaVerdict = 'normal' | 'raised' | 'needsAge' | 'onOxygen' | 'implausible';

export interface GasExchangeStep {
  pao2MmHg: number;
  pao2Level: Level;
  /** PAO2, unrounded. */
  alveolarPo2: number;
  aaGradient: number;
  aaExpected: number | null;
  aaVerdict: AaVerdict;
  pfRatio: number;
  pfCategory: PfCategory;
  isPfLow: boolean;
  isOnOxygen: boolean;
  hypoxaemia: 'type1' | 'type2' | null;
}

/** The intermediate values of each step, from which the working is written. */
export interface Steps {
  primary: PrimaryStep;
  /** Null where no single disorder leads. */
  compensation: CompensationStep | null;
  /** Null without Na and Cl. */
  anionGap: AnionGapStep | null;
  /** Null without PaO2. */
  gasExchange: GasExchangeStep | null;
}

export type CauseListId =
  | 'highGapAcidosis'
  | 'normalGapAcidosis'
  | 'chlorideResponsiveAlkalosis'
  | 'chlorideResistantAlkalosis'
  | 'acuteRespiratoryAcidosis'
  | 'chronicRespiratoryAcidosis'
  | 'acuteRespiratoryAlkalosis'
  | 'chronicRespiratoryAlkalosis'
  | 'lowGap'
  | 'hypoxaemiaNormalAa'
  | 'impairedGasExchange';

export type NoteId =
  | 'acuteNotExcluded'
  | 'opposingDisorders'
  | 'hiddenAcidosis'
  | 'albuminHidesGap'
  | 'lowGap'
  | 'negativeGap'
  | 'possiblyVenous'
  | 'hyperoxia';

/** A result holds codes and rounded numbers only. `utils/wording` turns it into text. */
export interface BloodGasResult {
  hco3Calc: number;
  aaGradient: number | null;
  aaExpected: number | null;
  pfRatio: number | null;
  pfCategory: PfCategory | null;
  anionGap: number | null;
  agCorrected: number | null;
  deltaRatio: number | null;
  primaryDisorder: PrimaryDisorder;
  compensation: Compensation;
  /** Every flagged disorder other than `primaryDisorder`. */
  mixedFlags: Disorder[];
  chronicity: Chronicity | null;
  gapTypes: GapType[];
  /** Every flagged disorder, the leading one first. */
  disorders: Disorder[];
  /** The pH is normal, and one compensated disorder accounts for both abnormal components. */
  fitsOneDisorder: boolean;
  steps: Steps;
  causes: CauseListId[];
  alsoConsider: CauseListId[];
  notes: NoteId[];
}

/** A result before its causes and notes are selected. */
export type Verdict = Omit<BloodGasResult, 'causes' | 'alsoConsider' | 'notes'>;
