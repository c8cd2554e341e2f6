import { BackupError, type BackupErrorCode } from './backup-error';

export interface OperationOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Called when an import starts to commit, after which `signal` has no effect. */
  onCommit?: () => void;
}

export type BackupResult<Value> =
  | { status: 'success'; value: Value }
  | { status: 'cancelled' }
  | { status: 'failure'; code: BackupErrorCode; message: string };

class CancellationError extends Error {}

/** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError('The backup operation was aborted by signal');
}

/** Converts the outcome of `operation` to a result. A failure's message ends with `consequence`. */
export async function toBackupResult<Value>(
  operation: Promise<Value>,
  consequence: string,
): Promise<BackupResult<Value>> {
  try {
    return { status: 'success', value: await operation };
  } catch (error) {
    if (error instanceof CancellationError) return { status: 'cancelled' };
    const { code, description } =
      error instanceof BackupError ? error : new BackupError('storageFailure');
    return { status: 'failure', code, message: `${description} ${consequence}` };
  }
}
