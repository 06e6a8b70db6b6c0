/** The bytes are not a complete location index of a supported format version. */
export class IndexFormatError extends Error {
  override readonly name = 'IndexFormatError';
}

export function convertToFormatError(cause: unknown): IndexFormatError {
  return cause instanceof IndexFormatError
    ? cause
    : new IndexFormatError(`The index is malformed: ${cause}`, { cause });
}
