/** Returns the message of a thrown value on one line. */
export function describeError(error: unknown): string {
  // A connection to a name with several addresses fails without a message.
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  const message = error instanceof Error ? error.message : String(error);
  return message.replace(/\s*\n\s*/g, ' ');
}
