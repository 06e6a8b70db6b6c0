import { hasUkOffset } from '@rightaway/contract';
import { useCalendars } from 'expo-localization';

/** Whether the device's own clock shows UK time at `instant`. */
export function useHasUkOffset(instant: Date): boolean {
  const [{ timeZone }] = useCalendars();
  return timeZone === null || hasUkOffset(timeZone, instant);
}
