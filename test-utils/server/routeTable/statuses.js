// Each array holds the status for [another team's steward, another team's captain, another
// organisation's admin].

/** The route acts on the caller's own account or organisation. */
export const ANY_USER = [200, 200, 200];
export const ANY_LEADER = [403, 200, 200];
export const ANY_ADMIN = [403, 403, 200];

/** The request names a record of one organisation. */
export const OWN_USERS = [200, 200, 404];
export const OWN_LEADERS = [403, 200, 404];
export const OWN_ADMINS = [403, 403, 404];

/** The request names a record of one user or team. */
export const FORBIDDEN_TO_OTHERS = [403, 403, 404];
export const HIDDEN_FROM_OTHERS = [404, 404, 404];
