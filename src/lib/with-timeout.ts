export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation exceeded timeoutMs ${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** Settles as `operation` does, or rejects with `TimeoutError` after `timeoutMs`. */
export function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    void operation.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}
