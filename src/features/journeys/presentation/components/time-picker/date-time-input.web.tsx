import { formatUkIsoDate } from '@rightaway/contract';
import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { strings } from '@/core/i18n/strings';
import { LAYOUT, RADII, SPACING } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/theme-context';

import type { DateTimeInputProps } from './time-picker.types';

/** Without a maximum, browsers accept a year of six digits. */
const MAX_ISO_DATE = '9999-12-31';

function LabelledInput({
  label,
  ...inputProps
}: ComponentProps<'input'> & { readonly label: string }): ReactNode {
  const { colors, typography } = useAppTheme();
  return (
    <label
      style={{ display: 'flex', flexDirection: 'column', gap: SPACING.xs }}
    >
      <AppText variant="detail" color="secondaryText">
        {label}
      </AppText>
      <input
        required
        {...inputProps}
        style={{
          appearance: 'none',
          boxSizing: 'border-box',
          width: '100%',
          minHeight: LAYOUT.controlHeight,
          paddingInline: SPACING.m,
          border: `1px solid ${colors.inactive}`,
          borderRadius: RADII.l,
          backgroundColor: colors.background,
          color: colors.text,
          fontFamily: typography.headline.fontFamily,
          fontSize: typography.headline.fontSize,
        }}
      />
    </label>
  );
}

/** The browser's inputs have no time zone, so their text is read as UK time. */
export function DateTimeInput({
  value,
  minimumTime,
  onChange,
}: DateTimeInputProps): ReactNode {
  return (
    <>
      <LabelledInput
        type="date"
        label={strings.journeys.date}
        min={formatUkIsoDate(minimumTime)}
        max={MAX_ISO_DATE}
        value={value.isoDate}
        onChange={({ target }) => onChange({ ...value, isoDate: target.value })}
      />
      <LabelledInput
        type="time"
        label={strings.journeys.time}
        value={value.clockTime}
        onChange={({ target }) =>
          onChange({ ...value, clockTime: target.value })
        }
      />
    </>
  );
}
