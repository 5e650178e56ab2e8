function updateSortTime(patientIds: string): string {
  return `UPDATE patients
    SET sortTime = coalesce(
      (SELECT max(sampledAt) FROM evaluations WHERE patientId = patients.id), createdAt)
    WHERE id IN (${patientIds});`;
}

/**
 * `MIGRATIONS[n]` holds the statements that take the schema from version n to n + 1. A released
 * migration is never edited. Columns are named after the properties in `types/records.ts`.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      pressureUnit TEXT NOT NULL,
      defaultFio2 REAL NOT NULL,
      defaultBarometricMmHg REAL NOT NULL
    ) STRICT`,
    `INSERT INTO settings VALUES (1, 'mmHg', 0.21, 760)`,

    `CREATE TABLE patients (
      id TEXT PRIMARY KEY,
      label TEXT NOT NULL,
      identifierNote TEXT,
      ageYears INTEGER,
      sex TEXT,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      searchKey TEXT NOT NULL,
      sortTime TEXT NOT NULL
    ) STRICT`,
    `CREATE INDEX patientsBySortTime ON patients (sortTime, id, searchKey)`,
    `CREATE INDEX patientsBySearchKey ON patients (searchKey)`,

    `CREATE TABLE evaluations (
      id TEXT PRIMARY KEY,
      patientId TEXT NOT NULL REFERENCES patients (id) ON DELETE CASCADE,
      sampledAt TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      pH REAL NOT NULL,
      paco2MmHg REAL NOT NULL,
      pao2MmHg REAL,
      fio2 REAL NOT NULL,
      barometricMmHg REAL NOT NULL,
      naMmol REAL,
      clMmol REAL,
      albuminGdl REAL
    ) STRICT`,
    `CREATE INDEX evaluationsByPatient ON evaluations (patientId, sampledAt, createdAt, id)`,

    // These keep patients.sortTime at the latest sample time, so the list reads from one index.
    `CREATE TRIGGER evaluationInserted AFTER INSERT ON evaluations
      BEGIN ${updateSortTime('NEW.patientId')} END`,
    `CREATE TRIGGER evaluationUpdated AFTER UPDATE ON evaluations
      BEGIN ${updateSortTime('OLD.patientId, NEW.patientId')} END`,
    `CREATE TRIGGER evaluationDeleted AFTER DELETE ON evaluations
      BEGIN ${updateSortTime('OLD.patientId')} END`,
  ],
];
