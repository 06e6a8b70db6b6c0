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
import { isRide } from './journey-timeline';

const MINUTES_PER_HOUR = 60;

/** Returns a duration such as "2 hr 5 min". */
export function formatDuration(totalMinutes: number): string {
  const text = strings.journeys;
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours <= 0) return text.minutes(totalMinutes);
  return minutes === 0
    ? text.hours(hours)
    : `${text.hours(hours)} ${text.minutes(minutes)}`;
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
  /** Results do not poll, so a live leg's tag states the time of the request. */
  readonly liveTag: string;
  /** One per leg; undefined for a walk. */
  readonly legLabels: readonly (string | undefined)[];
  readonly hasDeparturePassed: boolean;
  /** The visible words in their order, so that voice control matches them. */
  readonly spokenText: string;
}

interface SearchTimes {
  readonly searchedTime: Instant;
  readonly requestedAt: Instant;
  readonly now: Instant;
}

export function describeOption(
  { departAt, arriveAt, durationMin, changes, legs }: JourneyOption,
  { searchedTime, requestedAt, now }: SearchTimes
): OptionDescription {
  const text = strings.journeys;
  const isOnAnotherDay = (instant: Instant): boolean =>
    getUkDayDifference(instant, departAt) !== 0;
  const days = [
    [now, searchedTime, arriveAt].some(isOnAnotherDay) &&
      formatDay(departAt, now),
    isOnAnotherDay(arriveAt) && text.arrivalDay(formatUkDate(arriveAt)),
  ];
  const liveTag = text.liveAt(formatUkTime(requestedAt));
  const legLabels = legs.map((leg) =>
    isRide(leg)
      ? joinDetails([
          leg.line ?? text.legModes[leg.mode],
          leg.isLive && liveTag,
        ])
      : undefined
  );
  const platform = legs[0]?.platform;
  const hasDeparturePassed = countMinutes(departAt, now) > 0;
  const details = [
    text.changeCount(changes),
    platform && text.platform(platform),
    hasDeparturePassed && text.departurePassed,
  ];
  return {
    days: joinDetails(days),
    details: joinDetails(details),
    liveTag,
    legLabels,
    hasDeparturePassed,
    spokenText: joinSpokenParts([
      ...days,
      `${formatUkTime(departAt)} ${text.timeSeparator} ${formatUkTime(arriveAt)}`,
      formatDuration(durationMin),
      ...details,
      ...legLabels,
    ]),
  };
}
