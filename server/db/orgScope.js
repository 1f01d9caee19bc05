import { getDistinctValues, indexById } from '../../rules/collections.js';
import { ApiError } from '../http/errors.js';
import { prepareStatement } from './statements.js';

// Every helper filters by `context.actor.orgId`, so another organisation's rows return 404.

function createNotFoundError(table) {
  const entityName = table.replace(/s$/, '').replace(/_/g, ' ');
  return new ApiError('not_found', `That ${entityName} can’t be found.`);
}

export const queryOrgRows = ({ db, actor }, table) =>
  db(table).where(`${table}.orgId`, actor.orgId);

// Most writes load several rows by id, so each table's statement is prepared once.
const statementsBySql = new Map();

/** With `lock`, holds a row lock until the transaction ends. `table` must be a literal. */
export async function getOrgRow({ db, actor }, table, id, { lock = false } = {}) {
  const lockSql = lock ? 'for no key update' : '';
  const sql = `select * from ${table} where id = :id and "orgId" = :orgId ${lockSql}`;
  if (!statementsBySql.has(sql)) statementsBySql.set(sql, prepareStatement(sql));
  const [row] = await statementsBySql.get(sql)(db, { id, orgId: actor.orgId });
  if (!row) throw createNotFoundError(table);
  return row;
}

/** Returns a Map by id. Null entries in `ids` are ignored; any other missing id is a 404. */
export async function getOrgRowsById(context, table, ids) {
  const distinctIds = getDistinctValues(ids);
  if (distinctIds.length === 0) return new Map();
  const rows = await queryOrgRows(context, table).whereRaw('id = any(?)', [distinctIds]);
  if (rows.length < distinctIds.length) throw createNotFoundError(table);
  return indexById(rows);
}

/** The new row's id defaults to `context.clientId`. */
export async function insertOrgRow({ db, actor, clientId }, table, values) {
  const [row] = await db(table).insert({ id: clientId, ...values, orgId: actor.orgId }, '*');
  return row;
}

export async function updateOrgRow(context, table, id, changes) {
  if (Object.keys(changes).length === 0) return getOrgRow(context, table, id);
  const [row] = await queryOrgRows(context, table).where({ id }).update(changes, '*');
  if (!row) throw createNotFoundError(table);
  return row;
}
