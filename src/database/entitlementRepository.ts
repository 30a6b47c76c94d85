import { Q, type Database } from '@nozbe/watermelondb';

import { DEFAULT_ENTITLEMENT, entitlementSchema, type Entitlement } from '../domain/entitlement';
import type { Change } from './commitChanges';
import { EntitlementModel } from './models';
import { defineTable } from './Table';
import { buildUpsert, upsertValue } from './writeOperations';

const ENTITLEMENT_ID = 'entitlement';

const entitlementTable = defineTable({
  name: EntitlementModel.table,
  valueSchema: entitlementSchema,
});

export async function loadEntitlement(database: Database): Promise<Entitlement> {
  const [entitlement] = await entitlementTable.fetchValues(database, Q.where('id', ENTITLEMENT_ID));
  return entitlement ?? DEFAULT_ENTITLEMENT;
}

export function updateEntitlement(
  database: Database,
  patch: Partial<Entitlement>,
): Promise<Entitlement> {
  return upsertValue(database, entitlementTable, ENTITLEMENT_ID, async () =>
    entitlementSchema.parse({ ...(await loadEntitlement(database)), ...patch }),
  );
}

/** For a transaction that also changes another table. */
export function buildEntitlementUpsert(
  database: Database,
  entitlement: Entitlement,
): Promise<Change> {
  return buildUpsert(database, entitlementTable, ENTITLEMENT_ID, entitlement);
}
