const APOSTROPHES = /[`´ʼ‘’′]/g;
/** Apostrophes, combining accents, the soft hyphen and zero-width characters. */
const IGNORED_CHARACTERS = /['\u0300-\u036f\u00ad\u200b-\u200d]/g;

/**
 * Returns the words of `text` in lower-case ASCII, without accents,
 * apostrophes or punctuation. "St James's & Co." gives st, james, and, co.
 */
export function splitWords(text: string): string[] {
  return (
    text
      .replace(APOSTROPHES, "'")
      .normalize('NFKD')
      .toLowerCase()
      .replace(/s's\b/g, 's')
      .replace(IGNORED_CHARACTERS, '')
      .replace(/&/g, ' and ')
      .match(/[a-z0-9]+/g) ?? []
  );
}

/** Returns the form in which codes are sorted and compared. */
export function normalizeCode(code: string): string {
  return code.toLowerCase().replace(/[^a-z0-9]/g, '');
}
