/** Returns the message of `error` followed by those of its causes, on one line. */
export function formatError(error: unknown): string {
  if (error instanceof AggregateError) return formatError(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  const message = error.message.replace(/\s+/g, ' ').trim();
  return error.cause ? `${message}: ${formatError(error.cause)}` : message;
}

/** Returns the `code` of a Node.js, PostgreSQL, Fastify or Valhalla error. */
export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

/** Ends a command: prints `error` on one line and exits with status 1. */
export function exitWithError(error: unknown): never {
  console.error(formatError(error));
  process.exit(1);
}
