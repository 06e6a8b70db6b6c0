/** Resolves to undefined if `promise` has not settled after `timeoutMs`. */
export function waitWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number
): Promise<Value | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
