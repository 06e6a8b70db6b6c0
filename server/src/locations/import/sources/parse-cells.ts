import type { Location } from '@rightaway/contract';

import { createLocation } from '../../create-location';
import type { SkipReason } from '../csv/read-table';

/** The UK and Ireland, which Translink's cross-border routes reach. */
const SERVICE_AREA = { south: 49, west: -11, north: 61.5, east: 2.5 };

const MAX_NAME_LENGTH = 200;

const ANY_IRREGULAR_CHARACTER = /[^ -_a-~]| {2}/;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;

/** Returns NaN unless `text` is a number with a decimal point or comma. */
export function parseDecimal(text: string): number {
  return text === '' ? NaN : Number(text.replace(',', '.').replace('−', '-'));
}

/** For whole numbers, where "1,234" and "1.234" both mean 1234. */
export function removeDigitGrouping(text: string): string {
  return text.replace(/(?<=\b\d{1,3})[\s,.'’](?=\d{3}\b)/g, '');
}

export function parseGroupedNumber(text: string): number {
  return parseDecimal(removeDigitGrouping(text));
}

/** Throws for a code that a spreadsheet has rounded, since its digits are lost. */
export function isAtcoCode(code: string): boolean {
  if (SCIENTIFIC_NOTATION.test(code)) {
    throw new Error(
      `a spreadsheet has turned a stop code into ${code}; format the code column as text and export the file again`
    );
  }
  return /^\d{3}[A-Za-z0-9]{1,13}$/.test(code);
}

/** Unifies spacing, apostrophes and accents. Returns undefined for no text. */
export function normalizeText(text: string): string | undefined {
  if (!ANY_IRREGULAR_CHARACTER.test(text)) return text.trim() || undefined;
  const normalizedText = text
    .normalize()
    .replace(/[`‘’]/g, "'")
    .replace(/[\s\p{C}]+/gu, ' ');
  return normalizedText.trim() || undefined;
}

/** Turns "HIGH STREET" into "High Street", but keeps "IKEA" and "BMW UK". */
export function normalizeName(text: string): string {
  const name = normalizeText(text) ?? '';
  const isUpperCasePhrase =
    !/[a-z]/.test(name) && /[A-Z]{4}/.test(name) && /[A-Z] [A-Z]/.test(name);
  return isUpperCasePhrase
    ? name.replace(/(?<=\p{L}'?)\p{L}+(?![\p{L}\d])/gu, (letters) =>
        letters.toLowerCase()
      )
    : name.charAt(0).toUpperCase() + name.slice(1);
}

export function readNameAndPosition(
  getCell: (column: 'name' | 'lat' | 'lon') => string
): Pick<Location, 'name' | 'lat' | 'lon'> {
  return {
    name: getCell('name'),
    lat: parseDecimal(getCell('lat')),
    lon: parseDecimal(getCell('lon')),
  };
}

/** Applies the checks of name and position that every source shares. */
export function parseLocation(
  fields: Omit<Location, 'id'>
): Location | SkipReason {
  const { lat, lon } = fields;
  const { south, west, north, east } = SERVICE_AREA;
  if (!(lat >= south && lat <= north && lon >= west && lon <= east)) {
    return 'invalid position';
  }
  const name = normalizeName(fields.name);
  if (name === '' || name.length > MAX_NAME_LENGTH) return 'invalid name';
  return createLocation({ ...fields, name });
}
