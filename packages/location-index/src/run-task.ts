import { ResultAsync } from 'neverthrow';

import {
  convertToFormatError,
  type IndexFormatError,
} from './format/index-format-error';

const TIME_SLICE_MS = 8;

/** A long computation that yields wherever it can be suspended. */
export type Task<Value> = Generator<unknown, Value>;

export function runTask<Value>(task: Task<Value>): Value {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Returns to the event loop between slices, so that input stays responsive. */
export function runTaskInSlices<Value>(
  task: Task<Value>
): ResultAsync<Value, IndexFormatError> {
  return ResultAsync.fromThrowable(async () => {
    for (;;) {
      await new Promise((resolve) => setTimeout(resolve));
      const deadline = Date.now() + TIME_SLICE_MS;
      do {
        const step = task.next();
        if (step.done) return step.value;
      } while (Date.now() < deadline);
    }
  }, convertToFormatError)();
}
