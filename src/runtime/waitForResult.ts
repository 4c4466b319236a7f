import type { Clock } from './clock';
import type { Unsubscribe } from './Emitter';

/**
 * Settles as the callbacks of `subscribe` do, or resolves to null after `timeoutMs` or when `signal`
 * aborts. In every case it cancels its timer and calls the function that `subscribe` returned.
 */
export async function waitForResult<Result>(
  clock: Clock,
  { timeoutMs, signal }: { timeoutMs: number; signal?: AbortSignal },
  subscribe: (resolve: (result: Result) => void, reject: (error: unknown) => void) => Unsubscribe,
): Promise<Result | null> {
  if (signal?.aborted) return null;
  const cleanUps: Unsubscribe[] = [];
  try {
    return await new Promise<Result | null>((resolve, reject) => {
      const resolveToNull = (): void => resolve(null);
      signal?.addEventListener('abort', resolveToNull);
      cleanUps.push(() => signal?.removeEventListener('abort', resolveToNull));
      cleanUps.push(clock.startTimer(timeoutMs, resolveToNull));
      cleanUps.push(subscribe(resolve, reject));
    });
  } finally {
    for (const cleanUp of cleanUps) cleanUp();
  }
}
