import pino from 'pino';

// Database and SMTP errors carry query values and credentials in their other properties.
const serialiseError = (error) => ({
  type: error?.name,
  code: error?.code,
  message: error?.message,
  stack: error?.stack,
});

export const createLogger = (level = 'info', destination = undefined) =>
  pino({ level, serializers: { err: serialiseError } }, destination);
