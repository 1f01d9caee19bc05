const CONNECTION_CODE_PATTERN =
  /^(08|53|57P|3D000|55000|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/;
const CONNECTION_MESSAGE_PATTERN =
  /Connection (terminated|ended)|not queryable|timeout expired|pool after calling end/i;

export const isConnectionError = (error) =>
  error.name === 'KnexTimeoutError' ||
  CONNECTION_CODE_PATTERN.test(error.code) ||
  CONNECTION_MESSAGE_PATTERN.test(error.message);
