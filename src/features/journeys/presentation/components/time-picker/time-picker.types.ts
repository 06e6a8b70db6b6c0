import type { UkLocalTime } from '../../../domain/journey-time';

/** A picker of a UK date and time, open while mounted. */
export interface TimePickerProps {
  readonly title: string;
  readonly initialTime: Date;
  /** Receives undefined for "Now". */
  readonly onSelect: (time: Date | undefined) => void;
  readonly onClose: () => void;
}

export interface DateTimeInputProps {
  readonly value: UkLocalTime;
  readonly minimumTime: Date;
  /** A browser reports an incomplete field as an empty string. */
  readonly onChange: (value: UkLocalTime) => void;
}
