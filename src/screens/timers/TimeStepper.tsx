import type { ReactElement } from 'react';
import { formatTimeOfDay, MINUTES_PER_DAY, parseTimeOfDay } from '../../domain/programs/localTime';
import { Stepper } from '../../ui/values/Stepper';
import { useClockTimeFormat } from '../common/formatting';

interface TimeStepperProps {
  label: string;
  description?: string;
  /** "HH:mm". */
  time: string;
  onChange: (time: string) => void;
}

export function TimeStepper({ time, onChange, ...texts }: TimeStepperProps): ReactElement {
  return (
    <Stepper
      {...texts}
      value={parseTimeOfDay(time)}
      min={0}
      max={MINUTES_PER_DAY - 1}
      format={useClockTimeFormat()}
      onChange={(minuteOfDay) => onChange(formatTimeOfDay(minuteOfDay))}
    />
  );
}
