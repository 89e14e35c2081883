import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's message quotes the query's parameters: tokens and positions. Its cause does not. */
export function withoutQuery(error: unknown): Error & { code?: string } {
  if (error instanceof DrizzleQueryError) return withoutQuery(error.cause);
  return error instanceof Error ? error : new Error(String(error));
}

/** SQLSTATE class 08 and 57P, Node's socket errors, and pg's own messages for a lost connection. */
export function isDatabaseDown(error: unknown): boolean {
  const { code = '', message } = withoutQuery(error);
  return (
    /^(08|57P|53300|E(?!RR_)[A-Z_]+$)/.test(code) ||
    /connection (terminated|error)|trying to connect/i.test(message)
  );
}
