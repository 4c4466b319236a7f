import type { ReactElement } from 'react';
import { MAX_OCCUPANCY_TIMEOUT_S, MIN_OCCUPANCY_TIMEOUT_S } from '../../domain/records/schemas';
import { Stepper } from '../../ui/values/Stepper';
import { DURATION_FORMAT } from '../common/formatting';

interface DurationStepperProps {
  label: string;
  description?: string;
  /** In seconds. */
  value: number;
  onChange: (value: number) => void;
}

/** For a timeout, or the length of a dimmed stage. */
export function DurationStepper(props: DurationStepperProps): ReactElement {
  return (
    <Stepper
      {...props}
      min={MIN_OCCUPANCY_TIMEOUT_S}
      max={MAX_OCCUPANCY_TIMEOUT_S}
      format={DURATION_FORMAT}
    />
  );
}
