import pino, { type DestinationStream } from 'pino';
import { getErrorCode } from './error-message';
import type { Settings } from './settings';

/** Omits the message and custom properties of `error`: both can quote a request. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const messageLineCount = error.message.split('\n').length;
  const frames = error.stack?.split('\n').slice(messageLineCount);
  return { type: error.name, code: getErrorCode(error), stack: frames?.join('\n') };
}

export function createLogger(
  level: Settings['logLevel'],
  destination: DestinationStream = pino.destination({ sync: false }),
) {
  return pino({ level, base: null, serializers: { err: serializeError } }, destination);
}
