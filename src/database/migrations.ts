import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

/** Needs one entry for each schema version after 1; see docs/data.md. */
export const migrations = schemaMigrations({ migrations: [] });
