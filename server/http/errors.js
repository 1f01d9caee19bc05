// HTTP status and default message by error code. The app shows `message` to the user.
const ERROR_CATALOGUE = {
  invalid: [400, 'Some of that isn’t valid.'],
  wrong_code: [400, 'That code isn’t right. Check the e-mail and try again.'],
  code_expired: [400, 'That code can no longer be used. Ask for a new one.'],
  unreadable_file: [400, 'That file can’t be read.'],
  signed_out: [401, 'You have been signed out. Sign in again to carry on.'],
  account_deactivated: [401, 'Your account has been deactivated. Ask your overseer for access.'],
  forbidden: [403, 'Your account isn’t allowed to do that.'],
  no_account: [404, 'No account found. Ask your overseer for access.'],
  not_found: [404, 'That can’t be found.'],
  file_pending: [404, 'Photo on its way'],
  rule_violation: [409, 'That isn’t allowed.'],
  already_exists: [409, 'That exists already.'],
  client_id_reused: [409, 'This clientId was already used for a different request.'],
  file_conflict: [409, 'This file id is already in use.'],
  last_admin: [409, 'This is the last active admin. Make someone else an admin first.'],
  rota_locked: [409, 'The rota for this event is locked.'],
  shift_overlap: [409, 'That would give someone two shifts at once.'],
  stale_version: [409, 'Someone else has changed this since you opened it.'],
  too_large: [413, 'That is too large.'],
  rate_limited: [429, 'Too many tries. Wait a few minutes, then try again.'],
  internal_error: [500, 'Something went wrong on the server. Try again.'],
  database_unavailable: [503, 'The server can’t reach its database. Try again shortly.'],
  mail_unavailable: [503, 'The server can’t send e-mail just now. Try again shortly.'],
};

export class ApiError extends Error {
  /**
   * `details` may hold `fields` (message by field path), `retryAfterSeconds`, `cause` and
   * `afterRollback(context)`, which runs in a new transaction once the write has rolled back.
   */
  constructor(code, message, details) {
    const [status, defaultMessage] = ERROR_CATALOGUE[code];
    super(message ?? defaultMessage);
    Object.assign(this, { code, status }, details);
  }
}

/** An ApiError that a form displays next to `fieldName`. */
export const createFieldError = (fieldName, message, code = 'invalid') =>
  new ApiError(code, message, { fields: { [fieldName]: message } });
