import initialSchema from '../../drizzle/0000_initial_schema.sql';

/** `MIGRATIONS[n]` upgrades schema version n to n + 1. Append only: never edit a released entry. */
export const MIGRATIONS: readonly string[] = [initialSchema];
