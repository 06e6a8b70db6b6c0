/**
 * The body of a character class for the printable characters of the bundled
 * glyph ranges. MapLibre Native draws nothing of a tile whose label needs a
 * missing range.
 */
export const LABEL_CHARACTERS = '\u0020-\u01FF\u1E00-\u1EFF\u2000-\u20FF';

const UNSUPPORTED_CHARACTER_PATTERN = new RegExp(`[^${LABEL_CHARACTERS}]`, 'g');

export function removeUnsupportedCharacters(text: string): string {
  return text.normalize().replace(UNSUPPORTED_CHARACTER_PATTERN, '');
}
