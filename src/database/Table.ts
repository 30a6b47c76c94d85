import { Q, type ColumnSchema, type Database } from '@nozbe/watermelondb';
import type { z } from 'zod';

import { schema } from './schema';
import { waitUntilOpen } from './waitUntilOpen';

/** Values by column name. */
export type Row = Record<string, Q.Value>;

type Fields = Record<string, unknown>;

interface TableOptions<Value> {
  name: string;
  valueSchema: z.ZodType<Value>;
  /** Needed only when a value has a nested field, which a column cannot hold. */
  flattenValue?: (value: Value) => Fields;
  nestFields?: (fields: Fields) => Fields;
}

/** Converts between the rows of one table and validated domain objects. */
export interface Table<Value> {
  name: string;
  /** Throws a ZodError when `value` is invalid. */
  encodeValue: (value: Value) => Row;
  /** Omits each row that fails validation. */
  decodeRows: (rows: Row[]) => Value[];
  /** Reads from the file and bypasses the record cache, which holds sanitised values. */
  fetchRows: (database: Database, ...clauses: Q.Clause[]) => Promise<Row[]>;
  fetchValues: (database: Database, ...clauses: Q.Clause[]) => Promise<Value[]>;
  /** Rejects when the row is missing or invalid. */
  fetchValueById: (database: Database, id: string) => Promise<Value>;
}

function toFieldName(columnName: string): string {
  return columnName.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

function isTimestamp(column: ColumnSchema): boolean {
  return column.name.endsWith('_at');
}

function encodeColumn(column: ColumnSchema, fieldValue: unknown): Q.Value {
  if (isTimestamp(column) && typeof fieldValue === 'string') return Date.parse(fieldValue);
  return fieldValue as Q.Value;
}

/** Passes a value of the wrong type through, so that validation rejects it. */
function decodeColumn(column: ColumnSchema, storedValue: Q.Value): unknown {
  if (column.type === 'boolean' && (storedValue === 0 || storedValue === 1)) {
    return storedValue === 1;
  }
  if (isTimestamp(column) && typeof storedValue === 'number') return new Date(storedValue).toJSON();
  return storedValue;
}

export function defineTable<Value extends Fields>({
  name,
  valueSchema,
  flattenValue = (value) => value,
  nestFields = (fields) => fields,
}: TableOptions<Value>): Table<Value> {
  const tableSchema = schema.tables[name];
  if (!tableSchema) throw new Error(`The schema has no table named "${name}"`);
  const idColumn: ColumnSchema = { name: 'id', type: 'string' };
  const columns = [idColumn, ...tableSchema.columnArray].map((column) => ({
    column,
    fieldName: toFieldName(column.name),
  }));

  function encodeValue(value: Value): Row {
    const fields = flattenValue(valueSchema.parse(value));
    return Object.fromEntries(
      columns.map(({ column, fieldName }) => [
        column.name,
        encodeColumn(column, fields[fieldName]),
      ]),
    );
  }

  function decodeRows(rows: Row[]): Value[] {
    return rows.flatMap((row) => {
      const fields: Fields = {};
      for (const { column, fieldName } of columns) {
        fields[fieldName] = decodeColumn(column, row[column.name] ?? null);
      }
      const result = valueSchema.safeParse(nestFields(fields));
      return result.success ? [result.data] : [];
    });
  }

  async function fetchRows(database: Database, ...clauses: Q.Clause[]): Promise<Row[]> {
    await waitUntilOpen(database);
    return database.get(name).query(clauses).unsafeFetchRaw() as Promise<Row[]>;
  }

  async function fetchValues(database: Database, ...clauses: Q.Clause[]): Promise<Value[]> {
    return decodeRows(await fetchRows(database, ...clauses));
  }

  async function fetchValueById(database: Database, id: string): Promise<Value> {
    const [value] = await fetchValues(database, Q.where('id', id));
    if (!value) throw new Error(`Table "${name}" has no valid row with id "${id}"`);
    return value;
  }

  return { name, encodeValue, decodeRows, fetchRows, fetchValues, fetchValueById };
}
