/** Every clinical threshold. Pressures are mmHg and concentrations mmol/L. */

export const NORMAL_RANGES = {
  pH: { min: 7.35, max: 7.45 },
  paco2: { min: 35, max: 45 },
  hco3: { min: 22, max: 26 },
  pao2: { min: 80, max: 100 },
  anionGap: { min: 8, max: 12 },
  na: { min: 135, max: 145 },
  cl: { min: 98, max: 107 },
  albumin: { min: 3.5, max: 5 },
};

/** The values from which the formulas measure a change. */
export const BASELINE = { pH: 7.4, paco2: 40, hco3: 24, anionGap: 12, albumin: 4 };

/** A pH outside this range is worded "Severe". */
export const NON_SEVERE_PH = { min: 7.2, max: 7.6 };

export const GAP_THRESHOLDS = {
  /** A gap above this flags a metabolic acidosis at any pH. */
  acidosis: 16,
  /** Up to this gap, with HCO3 not low, that acidosis is only possible. */
  uncertainAcidosis: 20,
  /** A corrected HCO3 above this flags a metabolic alkalosis. */
  correctedHco3: 30,
};

export const DELTA_THRESHOLDS = { addedNormalGap: 0.4, possibleNormalGap: 0.8, addedAlkalosis: 2 };

export const ROOM_AIR_FIO2 = 0.21;
export const SEA_LEVEL_MMHG = 760;

export const PAO2_THRESHOLDS = { possiblyVenous: 45, hypoxaemia: 60, hyperoxia: 120 };

/** With no age, A–a is normal up to `normal`, raised above `raised`, and undecided between. */
export const AA_THRESHOLDS_WITHOUT_AGE = { normal: 15, raised: 30 };

/** P/F is rounded to whole mmHg, so these ranges leave no value out. */
export const PF_RANGES = {
  normal: { min: 401, max: Infinity },
  mild: { min: 300, max: 400 },
  moderate: { min: 200, max: 299 },
  severe: { min: 0, max: 199 },
};
