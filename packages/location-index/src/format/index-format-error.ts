/** The bytes are not a complete location index of a supported format version. */
export class IndexFormatError extends Error {
  override readonly name = 'IndexFormatError';
}
