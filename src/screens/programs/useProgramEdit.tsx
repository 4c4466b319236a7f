import { useState, type ReactNode } from 'react';
import { RuleError } from '../../domain/errors';
import { playFailureHaptic } from '../../ui/haptics';
import { useToast } from '../../ui/overlays/overlayContext';
import { useErrorReporter } from '../common/useAction';
import type { CapacityViolation } from '../errors/errorMessages';
import { CapacitySheet } from './CapacitySheet';

interface ProgramEdit {
  /** Returns whether `edit` was stored. */
  runEdit: (edit: () => void) => boolean;
  /** The screen must render it. */
  capacitySheet: ReactNode;
}

/** Runs an edit that takes capacity in the lights. A refusal opens a sheet, any other failure a toast. */
export function useProgramEdit(): ProgramEdit {
  const showToast = useToast();
  const reportError = useErrorReporter();
  const [violation, setViolation] = useState<CapacityViolation | null>(null);

  const runEdit = (edit: () => void): boolean => {
    try {
      edit();
      return true;
    } catch (error) {
      if (error instanceof RuleError && error.violation.code === 'capacityExceeded') {
        playFailureHaptic();
        setViolation(error.violation);
      } else {
        showToast({ message: reportError(error), tone: 'danger' });
      }
      return false;
    }
  };
  return {
    runEdit,
    capacitySheet: violation && (
      <CapacitySheet violation={violation} onClose={() => setViolation(null)} />
    ),
  };
}
