import { useState } from 'react';
import { useToast } from '../../ui/overlays/overlayContext';
import { type ErrorSubject, getDeviceErrorMessage } from '../errors/deviceErrorMessages';
import { useServices } from './storeHooks';

interface ActionOptions {
  successMessage?: string;
  /** The one device that the action addresses. */
  subject?: ErrorSubject;
}

interface ActionRunner {
  /** Resolves to whether `action` succeeded. It never rejects. */
  runAction: (action: () => unknown, options?: ActionOptions) => Promise<boolean>;
  isRunning: boolean;
}

/** Logs an error, and returns it in the installer's words. */
export function useErrorReporter(): (error: unknown, subject?: ErrorSubject) => string {
  const { log } = useServices();
  return (error, subject = null) => {
    log.warn('Action failed', { error: String(error) });
    return getDeviceErrorMessage(error, subject);
  };
}

/** Runs what the user asked for, and shows a failure as a toast. */
export function useAction(): ActionRunner {
  const showToast = useToast();
  const reportError = useErrorReporter();
  const [runningCount, setRunningCount] = useState(0);

  const runAction: ActionRunner['runAction'] = async (action, { successMessage, subject } = {}) => {
    setRunningCount((count) => count + 1);
    try {
      await action();
      if (successMessage !== undefined) showToast({ message: successMessage, tone: 'success' });
      return true;
    } catch (error) {
      showToast({ message: reportError(error, subject), tone: 'danger' });
      return false;
    } finally {
      setRunningCount((count) => count - 1);
    }
  };
  return { runAction, isRunning: runningCount > 0 };
}
