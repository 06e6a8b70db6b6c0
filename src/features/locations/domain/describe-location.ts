import { isTranslinkLocation, type Location } from '@rightaway/contract';

import { strings } from '@/core/i18n/strings';

/**
 * Returns what tells a location from others of its name: a bus stop's
 * indicator, locality and direction, else the code.
 */
export function listLocationDetails(location: Location): string[] {
  if (location.mode !== 'bus') {
    return [
      isTranslinkLocation(location)
        ? strings.common.northernIreland
        : location.code,
    ];
  }
  const { indicator, locality, parentLocality, bearing } = location;
  const hasDirectionIndicator = /bound$/i.test(indicator ?? '');
  return [
    indicator,
    [...new Set([locality, parentLocality])].filter(Boolean).join(', '),
    bearing && !hasDirectionIndicator
      ? strings.common.bearings[bearing]
      : undefined,
  ].filter((part): part is string => Boolean(part));
}
