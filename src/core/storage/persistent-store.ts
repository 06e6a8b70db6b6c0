import { err, ok } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError, AppResult } from '../errors/app-error';
import type { StorageEntry } from './storage-entry';

/** `value` is the default until the first successful read. */
export type PersistentState<Value> = { readonly value: Value } & (
  | { readonly status: 'loading' | 'ready' }
  | { readonly status: 'failed'; readonly error: AppError }
);

export interface PersistentStore<Value> extends StoreApi<
  PersistentState<Value>
> {
  readonly loadValue: () => Promise<void>;
  /**
   * Reads the stored value, applies `transform` and writes the result. So a
   * failed read never leads to a write, and another browser tab's changes are
   * kept. The state changes only once the write has succeeded. Every error, a
   * refusal by `transform` included, also goes to `reportError`.
   */
  readonly updateValue: (
    transform: (value: Value) => AppResult<Value>
  ) => Promise<AppResult<Value>>;
}

export interface PersistentStoreOptions<Value> {
  readonly entry: StorageEntry<Value>;
  readonly defaultValue: Value;
  readonly reportError: (error: AppError) => void;
}

export function createPersistentStore<Value>({
  entry,
  defaultValue,
  reportError,
}: PersistentStoreOptions<Value>): PersistentStore<Value> {
  const store = createStore<PersistentState<Value>>(() => ({
    status: 'loading',
    value: defaultValue,
  }));
  let queue: Promise<unknown> = Promise.resolve();

  function enqueueTask<Output>(task: () => Promise<Output>): Promise<Output> {
    const output = queue.then(task, task);
    queue = output;
    return output;
  }

  async function readValue(): Promise<AppResult<Value>> {
    const result = await entry.readValue();
    if (result.isOk()) return ok(result.value ?? defaultValue);
    if (result.error.messageKey !== 'storageUnreadable')
      return err(result.error);
    reportError(result.error);
    return writeValue(store.getState().value);
  }

  async function writeValue(value: Value): Promise<AppResult<Value>> {
    return (await entry.writeValue(value)).map(() => value);
  }

  function publishValue(value: Value): void {
    store.setState({ status: 'ready', value }, true);
  }

  return {
    ...store,
    loadValue: () =>
      enqueueTask(async () =>
        (await readValue()).match(publishValue, (error) =>
          store.setState({ status: 'failed', error })
        )
      ),
    updateValue: (transform) =>
      enqueueTask(async () => {
        const next = (await readValue()).andThen(transform);
        const result = next.isOk() ? await writeValue(next.value) : next;
        result.match(publishValue, reportError);
        return result;
      }),
  };
}
