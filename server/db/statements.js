import { computeSha256 } from '../hashing.js';

const BINDING_PATTERN = /(?<![:\w]):[a-z]\w*/g;

/**
 * Returns `(db, bindings) => rows` for `sql` with :named bindings. The statement is prepared once
 * per connection. Use it on hot paths, and where SQL reads better than the query builder.
 */
export function prepareStatement(sql) {
  const name = computeSha256(sql).slice(0, 32);
  // Resolved once here, because Knex would parse the named bindings on every call.
  const bindingNames = sql.match(BINDING_PATTERN)?.map((match) => match.slice(1)) ?? [];
  const positionalSql = sql.replace(BINDING_PATTERN, '?');
  return async (db, bindings) => {
    const values = bindingNames.map((bindingName) => bindings[bindingName]);
    return (await db.raw(positionalSql, values).options({ name })).rows;
  };
}

/** SQL that inserts `:rows`, a JSON array of objects, into `columns` of `table`. */
export function buildBulkInsertSql(table, columns) {
  const columnList = columns.map((column) => `"${column}"`).join(', ');
  return `
    insert into ${table} (${columnList})
    select ${columnList} from jsonb_populate_recordset(null::${table}, :rows)`;
}

/** Returns `(db, rows) => returnedRows`, which inserts any number of rows in one statement. */
export function prepareBulkInsert(table, columns, suffixSql = '') {
  const insertRows = prepareStatement(`${buildBulkInsertSql(table, columns)} ${suffixSql}`);
  return async (db, rows) =>
    rows.length > 0 ? insertRows(db, { rows: JSON.stringify(rows) }) : [];
}

/** Builds a `suffixSql` that updates `columns` when `conflictTarget` already exists. */
export function buildUpsertClause(conflictTarget, columns) {
  const assignments = columns.map((column) => `"${column}" = excluded."${column}"`);
  return `on conflict (${conflictTarget}) do update set ${assignments.join(', ')}`;
}
