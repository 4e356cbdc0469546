import type { ZodError } from 'zod';

/** A failure that the operator can fix. Entry points print its message without a stack trace. */
export class OperatorError extends Error {}

/** Drizzle's wrapper error lists the bound parameters, so only the innermost cause is safe to log. */
export function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause !== undefined ? getRootCause(error.cause) : error;
}

export function getErrorMessage(error: unknown): string {
  const cause = getRootCause(error);
  if (!(cause instanceof Error)) return String(cause);
  // A refused connection to a host with several addresses has a code but no message.
  return cause.message || String((cause as NodeJS.ErrnoException).code);
}

/** Describes each issue with the path of its field, or with `rootName` if it has none. */
export function describeIssues(error: ZodError, rootName = 'value'): string[] {
  return error.issues.map((issue) => `${issue.path.join('.') || rootName}: ${issue.message}`);
}
