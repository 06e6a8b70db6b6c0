import {
  formatUkDate,
  formatUkIsoDate,
  formatUkTime,
  getUkDayDifference,
  type Instant,
  type JourneyOption,
} from '@rightaway/contract';

import { joinDetails, joinSpokenParts } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';

import { countMinutes } from './journey-time';

const MINUTES_PER_HOUR = 60;

/** Returns a duration such as "2 h 5 min" or "2 hours 5 minutes". */
export function formatDuration(
  totalMinutes: number,
  style: keyof typeof strings.journeys.durationUnits = 'short'
): string {
  const units = strings.journeys.durationUnits[style];
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours <= 0) return units.minutes(totalMinutes);
  return minutes === 0
    ? units.hours(hours)
    : `${units.hours(hours)} ${units.minutes(minutes)}`;
}

/** Returns "Today", "Tomorrow" or the UK date, with its year if that is not the current one. */
export function formatDay(instant: Instant, now: Instant): string {
  const dayDifference = getUkDayDifference(instant, now);
  if (dayDifference === 0) return strings.journeys.today;
  if (dayDifference === 1) return strings.journeys.tomorrow;
  const year = formatUkIsoDate(instant).slice(0, 4);
  return formatUkIsoDate(now).startsWith(year)
    ? formatUkDate(instant)
    : `${formatUkDate(instant)} ${year}`;
}

export interface OptionDescription {
  /** Empty when the search, the departure and the arrival are all today. */
  readonly days: string;
  readonly details: string;
  readonly hasDeparturePassed: boolean;
  readonly spokenText: string;
}

export function describeOption(
  { departAt, arriveAt, durationMin, changes, legs }: JourneyOption,
  {
    searchedTime,
    now,
  }: { readonly searchedTime: Instant; readonly now: Instant }
): OptionDescription {
  const text = strings.journeys;
  const departureDay =
    [now, searchedTime].some(
      (reference) => getUkDayDifference(departAt, reference) !== 0
    ) && formatDay(departAt, now);
  const arrivalDay =
    getUkDayDifference(arriveAt, departAt) !== 0 && formatUkDate(arriveAt);
  const platform = legs[0]?.platform;
  const hasDeparturePassed = countMinutes(departAt, now) > 0;
  const details = [
    text.changeCount(changes),
    platform && text.platform(platform),
    hasDeparturePassed && text.departurePassed,
  ];
  return {
    days: joinDetails([departureDay, arrivalDay && text.arrivesAt(arrivalDay)]),
    details: joinDetails(details),
    hasDeparturePassed,
    spokenText: joinSpokenParts([
      text.departsAt(formatUkTime(departAt)),
      departureDay,
      text.arrivesAt(formatUkTime(arriveAt)),
      arrivalDay,
      formatDuration(durationMin, 'spoken'),
      ...details,
      ...legs.map(({ mode, line = '' }) =>
        `${line} ${text.legModes[mode]}`.trim()
      ),
    ]),
  };
}
