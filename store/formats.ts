/** The versions of what the app stores, and the steps from each to the next. */

type Stored = Record<string, unknown>;

export interface Format {
  version: number;
  /** Step `n` turns version `n - 1` into version `n`. A released step never changes. */
  migrations: Record<number, (earlier: Stored) => Stored>;
}

export const jobFormat: Format = {version: 1, migrations: {}};
export const preferencesFormat: Format = {version: 1, migrations: {}};

/** The phone failed to read it, its content is wrong, or a later release wrote it. */
export const readProblems = ['unreadable', 'damaged', 'newer'] as const;
export type ReadProblem = (typeof readProblems)[number];

export class StoredDataError extends Error {
  constructor(readonly problem: ReadProblem) {
    super(`stored data is ${problem}`);
    this.name = 'StoredDataError';
  }
}

export const problemOf = (error: unknown): ReadProblem =>
  error instanceof StoredDataError ? error.problem : 'unreadable';

/** Runs a parser, and reports whatever it throws as damage. */
export const decoding = <Result>(decode: () => Result) => {
  try {
    return decode();
  } catch (error) {
    throw error instanceof StoredDataError
      ? error
      : new StoredDataError('damaged');
  }
};

export const upgraded = (stored: Stored, from: unknown, format: Format) => {
  if (typeof from !== 'number' || !Number.isInteger(from) || from < 1) {
    throw new StoredDataError('damaged');
  }
  if (from > format.version) {
    throw new StoredDataError('newer');
  }
  let current = stored;
  for (let step = from + 1; step <= format.version; step++) {
    current = format.migrations[step](current);
  }
  return current;
};
