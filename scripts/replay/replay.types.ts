import type { SendFeedRequest } from '@rightaway/server/feeds/adapter.types';

export interface Recording {
  readonly fileName: string;
  readonly body: string;
  /** The file's line in `SOURCES.tsv`, or an empty string. */
  readonly sourceLine: string;
  /** 200, or the status in a file name such as `error_500_details.json`. */
  readonly status: number;
  /** Answers every request with `status` and `body`. */
  readonly sendRequest: SendFeedRequest;
}

/**
 * Runs one recording through its adapter and returns a one-line summary, or
 * undefined for a file that no adapter reads. Throws if the result is wrong.
 */
export type ReplayRecording = (
  recording: Recording
) => Promise<string | undefined>;
