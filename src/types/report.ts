import type { Evaluation, Patient, PressureUnit } from './records';
import type { GasView } from './wording';

export interface ReportRequest {
  patient: Patient;
  /** Oldest first. */
  evaluations: Evaluation[];
  /** How many evaluations the patient has, so that the report can say when it omits some. */
  totalCount: number;
  unit: PressureUnit;
  exportedAt: Date;
}

export interface ReportRow {
  /** From 1. The table, the plots and the working all refer to a row by it. */
  rowNumber: number;
  sampledAt: string;
  view: GasView;
}

/** Markup that is never split across pages. `height` is an upper bound, in CSS pixels. */
export interface Block {
  html: string;
  height: number;
}

export interface Section {
  title: string;
  blocks: Block[];
  /** Surrounds the section's blocks on each of its pages, as a table and its header do. */
  wrapper?: { start: string; end: string; height: number };
}
