export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

export interface SqlConnection {
  /** Runs one statement with positional `?` parameters, and returns its rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  close(): void;
}

/** Opens the database file. The repository sets pragmas, migrates and serialises calls. */
export interface SqlDriver {
  open(): Promise<SqlConnection>;
}
