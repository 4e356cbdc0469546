type Migration = (storageKey: string, state: unknown) => unknown;

/** The entry at index N converts a stored state from format version N + 1 to N + 2. */
const MIGRATIONS: Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function migrateStoredState(storageKey: string, state: unknown, version: number): unknown {
  if (version > FORMAT_VERSION) {
    throw new Error(`${storageKey} has format version ${version}; expected ${FORMAT_VERSION}`);
  }
  return MIGRATIONS.slice(version - 1).reduce(
    (migratedState, migrate) => migrate(storageKey, migratedState),
    state,
  );
}
