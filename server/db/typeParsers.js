import pg from 'pg';

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;

/**
 * Converts "2027-07-10 17:00:00.5+00", or the same in PostgreSQL's JSON format, to
 * "2027-07-10T17:00:00.500Z". Requires the session time zone to be UTC. It avoids Date, which
 * dominated the time of a large board.
 */
export function parseUtcTimestamp(text) {
  const milliseconds = text.slice(20, text.indexOf('+')).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

// Rows use the API's formats: dates as YYYY-MM-DD, instants as ISO strings, bigints as numbers.
const PARSERS_BY_OID = { [DATE]: String, [INT8]: Number, [TIMESTAMPTZ]: parseUtcTimestamp };

/** Passed per connection. A global override would also change the job library's rows. */
export const typeParsers = {
  getTypeParser: (oid, format) => PARSERS_BY_OID[oid] ?? pg.types.getTypeParser(oid, format),
};
