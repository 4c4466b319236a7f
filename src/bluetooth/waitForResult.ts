import { MeshError } from '../mesh/errors';
import type { Clock } from '../runtime/clock';
import type { Unsubscribe } from '../runtime/Emitter';

interface WaitOptions<Result> {
  timeoutMs: number;
  createTimeoutError(): MeshError;
  /** Rejects the wait with `cancelled`. */
  signal?: AbortSignal;
  /** Must not call `resolve` or `reject` before it returns. */
  subscribe(resolve: (result: Result) => void, reject: (error: MeshError) => void): Unsubscribe;
}

export function createCancelledError(): MeshError {
  return new MeshError('cancelled', 'The operation was cancelled');
}

/** Waits for one event, and removes its listener and timer however the wait ends. */
export async function waitForResult<Result>(
  clock: Clock,
  { timeoutMs, createTimeoutError, signal, subscribe }: WaitOptions<Result>,
): Promise<Result> {
  if (signal?.aborted) throw createCancelledError();
  const cleanUps: Unsubscribe[] = [];
  try {
    return await new Promise<Result>((resolve, reject) => {
      const cancel = (): void => reject(createCancelledError());
      signal?.addEventListener('abort', cancel);
      cleanUps.push(
        () => signal?.removeEventListener('abort', cancel),
        clock.startTimer(timeoutMs, () => reject(createTimeoutError())),
        subscribe(resolve, reject),
      );
    });
  } finally {
    for (const cleanUp of cleanUps) cleanUp();
  }
}
