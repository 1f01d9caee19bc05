import { selectScope } from '../../rules/listScopes.js';
import { listScopeSchema } from '../../rules/schemas/listScopes.js';

/** selectScope for a request's unparsed `query`. */
export const selectListScope = (records, query, options) =>
  selectScope(records, listScopeSchema.cast(query), options);
