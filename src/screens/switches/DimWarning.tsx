import type { ReactElement } from 'react';
import { Banner } from '../../ui/status/Banner';

interface DimWarningProps {
  /** Absent for a button that cannot recall a scene. */
  onUseScene?: () => void;
}

/** For a button that dims lights with motion sensors. */
export function DimWarning({ onUseScene }: DimWarningProps): ReactElement {
  return (
    <Banner
      tone="warning"
      title="Dimming stops the timeout"
      message={`The lights then stay on in an empty room, and on and off presses do nothing, until they return to Auto. ${onUseScene ? 'A scene sets a level and keeps the timeout.' : 'The energy code check flags this.'}`}
      action={onUseScene && { label: 'Use a scene instead', onPress: onUseScene }}
    />
  );
}
