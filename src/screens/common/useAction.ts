import { useState } from 'react';
import { useToast } from '../../ui/overlays/overlayContext';
import { getErrorMessage } from '../errors/errorMessages';
import { useServices } from './storeHooks';

interface ActionRunner {
  /** Resolves to whether `action` succeeded. It never rejects. */
  runAction: (action: () => unknown, options?: { successMessage?: string }) => Promise<boolean>;
  isRunning: boolean;
}

/** Logs an error, and returns it in the installer's words. */
export function useErrorReporter(): (error: unknown) => string {
  const { log } = useServices();
  return (error) => {
    log.warn('Action failed', { error: String(error) });
    return getErrorMessage(error);
  };
}

/** Runs what the user asked for, and shows a failure as a toast. */
export function useAction(): ActionRunner {
  const showToast = useToast();
  const reportError = useErrorReporter();
  const [runningCount, setRunningCount] = useState(0);

  const runAction: ActionRunner['runAction'] = async (action, { successMessage } = {}) => {
    setRunningCount((count) => count + 1);
    try {
      await action();
      if (successMessage !== undefined) showToast({ message: successMessage, tone: 'success' });
      return true;
    } catch (error) {
      showToast({ message: reportError(error), tone: 'danger' });
      return false;
    } finally {
      setRunningCount((count) => count - 1);
    }
  };
  return { runAction, isRunning: runningCount > 0 };
}
