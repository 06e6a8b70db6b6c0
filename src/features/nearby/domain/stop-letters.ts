import type { Location } from '@rightaway/contract';

const LETTERS_PATTERN =
  /^(?:stop|stand|stance|bay|gate|platform) ([a-z]{1,2}\d{0,2}|\d{1,3}[a-z]?)$/i;

/** Returns what is printed on top of the stop's sign: "G" for "Stop G". */
export function getStopLetters({
  indicator = '',
}: Pick<Location, 'indicator'>): string | undefined {
  return LETTERS_PATTERN.exec(indicator)?.[1]?.toUpperCase();
}
