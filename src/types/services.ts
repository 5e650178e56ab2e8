import type { Evaluation, Patient, PatientSummary, Settings } from './records';

export interface Page {
  limit?: number;
  offset?: number;
}

export interface PatientQuery extends Page {
  /** Matches any part of the label, ignoring case and accents. */
  search?: string;
}

/** The columns by which evaluations sort, in order of priority. */
export type EvaluationSortKey = Pick<Evaluation, 'sampledAt' | 'createdAt' | 'id'>;

export interface EvaluationQuery extends Page {
  /** Returns only the evaluations that are older than this key. */
  before?: EvaluationSortKey;
}

/** Every write is atomic, and rejects if it was not stored. */
export interface Repository {
  getSettings(): Promise<Settings>;
  saveSettings(changes: Partial<Settings>): Promise<void>;
  /** Sorts by latest sample time, newest first. A patient with no sample sorts by `createdAt`. */
  listPatients(query?: PatientQuery): Promise<PatientSummary[]>;
  getPatient(id: string): Promise<PatientSummary | null>;
  /** Compares whole labels, ignoring case and accents. */
  isLabelInUse(label: string, excludedPatientId: string): Promise<boolean>;
  /** Inserts or updates by id. `evaluation` is saved in the same transaction. */
  savePatient(patient: Patient, evaluation?: Evaluation): Promise<void>;
  /** Also deletes the patient's evaluations. */
  deletePatient(id: string): Promise<void>;
  /** Sorts by `EvaluationSortKey`, newest first. */
  listEvaluations(patientId: string, query?: EvaluationQuery): Promise<Evaluation[]>;
  getEvaluation(id: string): Promise<Evaluation | null>;
  /** Inserts or updates by id. */
  saveEvaluation(evaluation: Evaluation): Promise<void>;
  deleteEvaluation(id: string): Promise<void>;
  /** Deletes every patient and evaluation. Settings are kept. */
  deleteAll(): Promise<void>;
}

export interface PdfDocument {
  /** A complete document with its own page breaks. */
  html: string;
  /** ASCII letters, digits and hyphens, without an extension. Never contains user text. */
  fileName: string;
  /** In points. `html` declares the same margin in `@page`, which iOS ignores. */
  paper: { width: number; height: number; margin: number };
}

export interface PdfExporter {
  /** Renders the PDF and opens the share sheet. Rejects on failure; a cancelled share resolves. */
  sharePdf(document: PdfDocument): Promise<void>;
  /** Deletes the files that earlier `sharePdf` calls left on the device. */
  deletePdfs(): Promise<void>;
}

export interface Services {
  repository: Repository;
  pdfExporter: PdfExporter;
}
