import {
  formatUkDate,
  formatUkIsoDate,
  formatUkTime,
  listUkInstants,
} from '@rightaway/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { ChipGroup } from '@/core/components/chip';
import { ListRow } from '@/core/components/list-row';
import { joinDetails, joinSpokenParts } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';
import { useHasUkOffset } from '@/core/time/use-has-uk-offset';

import { formatDay } from '../../../domain/describe-journey';
import {
  findSkippedClockTime,
  getUkDayStart,
} from '../../../domain/journey-time';
import { TimePicker } from '../../components/time-picker/time-picker';
import { useCurrentMinute } from '../../use-current-minute';

interface PlannerTimeProps {
  readonly title: string;
  /** Undefined means now. */
  readonly time: Date | undefined;
  readonly onChange: (time: Date | undefined) => void;
}

/** Explains a time at a clock change, and offers both occurrences of a repeated one. */
function ClockChangeNote({
  time,
  onChange,
}: {
  readonly time: Date;
  readonly onChange: (time: Date) => void;
}): ReactNode {
  const clockTime = formatUkTime(time);
  const skippedTime = findSkippedClockTime(time);
  const occurrences = listUkInstants(formatUkIsoDate(time), clockTime);
  const isRepeated = occurrences.length > 1;
  const note = isRepeated
    ? strings.journeys.clocksGoBack(clockTime)
    : skippedTime && strings.journeys.clocksGoForward(skippedTime, clockTime);
  if (!note) return null;
  return (
    <>
      <AppText variant="detail" color="secondaryText">
        {note}
      </AppText>
      {isRepeated && (
        <ChipGroup
          label={note}
          options={occurrences.map((occurrence, index) => ({
            value: occurrence.getTime(),
            label: strings.journeys.occurrence(clockTime, index),
          }))}
          value={time.getTime()}
          onChange={(epochMs) => onChange(new Date(epochMs))}
        />
      )}
    </>
  );
}

export function PlannerTime({
  title,
  time,
  onChange,
}: PlannerTimeProps): ReactNode {
  const now = useCurrentMinute();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const displayedTime = time ?? now;
  const hasUkOffset = useHasUkOffset(displayedTime);
  const valueText = time ? formatUkTime(time) : strings.journeys.now;
  const details = [
    time ? formatDay(time, now) : `${formatUkDate(now)}, ${formatUkTime(now)}`,
    !hasUkOffset && strings.journeys.ukTime,
  ];
  return (
    <>
      <ListRow
        icon={CalendarClock}
        title={valueText}
        subtitle={joinDetails(details)}
        aria-label={joinSpokenParts([
          strings.journeys.dateAndTime,
          valueText,
          ...details,
        ])}
        trailing={<AppIcon icon={ChevronDown} />}
        onPress={() => setIsPickerOpen(true)}
      />
      {time && <ClockChangeNote time={time} onChange={onChange} />}
      {isPickerOpen && (
        <TimePicker
          title={title}
          initialTime={displayedTime < getUkDayStart(now) ? now : displayedTime}
          onSelect={(selectedTime) => {
            setIsPickerOpen(false);
            onChange(selectedTime);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
