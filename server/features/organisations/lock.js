/**
 * Serialises the organisation's rota and account writes until the transaction ends. Their
 * invariants (no double booking, at least one active admin) span multiple rows.
 */
export const lockOrganisation = ({ db, actor }) =>
  db('organisations').where({ id: actor.orgId }).forNoKeyUpdate().first('id');
