import { pino, type DestinationStream, type Logger } from 'pino';

/** Errors are cut down to what they say of themselves: a database error's other fields quote the row. */
export function createLog(destination?: DestinationStream): Logger {
  const err = ({ name, message, code, stack }: NodeJS.ErrnoException): object => ({
    name,
    message,
    code,
    stack,
  });
  return pino({ serializers: { err } }, destination);
}
