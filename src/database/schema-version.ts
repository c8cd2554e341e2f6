/** The version of the database schema and of the backup format. Equals `MIGRATIONS.length`. */
export const SCHEMA_VERSION = 1;
