import { SECOND_MS } from '@rightaway/contract';

export interface ServerTimeSample {
  readonly dateHeader: string;
  /** The device's uncorrected time when the request was sent. */
  readonly sentAtMs: number;
}

/** The device's time, corrected by the server's `Date` header. */
export interface Clock {
  readonly getNow: () => Date;
  readonly correctOffset: (sample: ServerTimeSample) => void;
  /** Calls `listener` on each whole second. Returns the unsubscribe function. */
  readonly subscribeToTicks: (listener: () => void) => () => void;
}

export function createClock(): Clock {
  const listeners = new Set<() => void>();
  let offsetMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const getNow = (): Date => new Date(Date.now() + offsetMs);

  function scheduleTick(): void {
    timer = setTimeout(() => {
      scheduleTick();
      listeners.forEach((listener) => listener());
    }, SECOND_MS - getNow().getMilliseconds());
  }

  return {
    getNow,
    correctOffset({ dateHeader, sentAtMs }) {
      const serverMs = Date.parse(dateHeader);
      if (Number.isNaN(serverMs)) return;
      // The header is truncated to seconds and was written during the request,
      // so it bounds the offset. An offset within those bounds is kept.
      const minOffsetMs = serverMs - Date.now();
      const maxOffsetMs = serverMs + SECOND_MS - sentAtMs;
      offsetMs = Math.max(minOffsetMs, Math.min(offsetMs, maxOffsetMs));
    },
    subscribeToTicks(listener) {
      if (listeners.size === 0) scheduleTick();
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearTimeout(timer);
      };
    },
  };
}
