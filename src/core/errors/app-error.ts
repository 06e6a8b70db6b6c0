import type { Result } from 'neverthrow';

import { strings } from '../i18n/strings';

export type ErrorMessageKey = keyof typeof strings.errors;

interface AppErrorOptions {
  readonly status?: number;
  readonly cause?: unknown;
}

/** A failure that the app handles. It crosses layers as a value. */
export class AppError extends Error {
  override readonly name = 'AppError';
  /** The HTTP status, when a server answered. */
  readonly status: number | undefined;

  constructor(
    readonly messageKey: ErrorMessageKey,
    { status, cause }: AppErrorOptions = {}
  ) {
    super(messageKey, { cause });
    this.status = status;
  }
}

export type AppResult<Value> = Result<Value, AppError>;

export function getErrorText(error: AppError): string {
  return strings.errors[error.messageKey];
}
