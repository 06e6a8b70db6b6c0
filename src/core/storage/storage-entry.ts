import { err, fromThrowable, ok, ResultAsync } from 'neverthrow';
import * as z from 'zod';

import {
  AppError,
  type AppResult,
  type ErrorMessageKey,
} from '../errors/app-error';

const FORMAT_VERSION = 1;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** One versioned, validated value under one key. */
export interface StorageEntry<Value> {
  /**
   * Returns undefined when nothing is stored. An invalid value is moved to a
   * backup key and reported once, as `storageUnreadable`.
   */
  readonly readValue: () => Promise<AppResult<Value | undefined>>;
  readonly writeValue: (value: Value) => Promise<AppResult<void>>;
  readonly removeValue: () => Promise<AppResult<void>>;
}

interface StorageEntryOptions<Value> {
  readonly storage: KeyValueStorage;
  readonly name: string;
  readonly schema: z.ZodType<Value>;
  /** An invalid cached value is removed without a backup. */
  readonly isCache?: boolean;
}

async function runOperation<Value>(
  messageKey: ErrorMessageKey,
  operation: () => Promise<Value>
): Promise<AppResult<Value>> {
  return ResultAsync.fromThrowable(
    operation,
    (cause) => new AppError(messageKey, { cause })
  )();
}

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  value: z.unknown(),
});

export function createStorageEntry<Value>({
  storage,
  name,
  schema,
  isCache = false,
}: StorageEntryOptions<Value>): StorageEntry<Value> {
  const key = `rightaway:${name}`;
  const parseValue = fromThrowable((text: string) =>
    schema.parse(envelopeSchema.parse(JSON.parse(text)).value)
  );

  return {
    async readValue() {
      const read = await runOperation('storageReadFailed', () =>
        storage.getItem(key)
      );
      if (read.isErr()) return err(read.error);
      const text = read.value;
      if (text === null) return ok(undefined);

      const parsed = parseValue(text);
      if (parsed.isOk()) return ok(parsed.value);
      const backup = await runOperation('storageReadFailed', async () => {
        if (!isCache) {
          await storage.setItem(`${key}:backup:${Date.now()}`, text);
        }
        await storage.removeItem(key);
      });
      return backup.andThen(() =>
        err(new AppError('storageUnreadable', { cause: parsed.error }))
      );
    },
    writeValue: (value) =>
      runOperation('storageWriteFailed', () =>
        storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }))
      ),
    removeValue: () =>
      runOperation('storageWriteFailed', () => storage.removeItem(key)),
  };
}
