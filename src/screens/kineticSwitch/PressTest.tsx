import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';

/** No message reads a switch's key or range, so only a press shows that they are right. */
export function PressTest({ deviceId }: { deviceId: string }): ReactElement {
  const { listener } = useZoneSession().switches;
  const [isHeard, setIsHeard] = useState(false);
  useEffect(() => listener.onPress(deviceId, () => setIsHeard(true)), [listener, deviceId]);

  if (isHeard) {
    return (
      <Banner
        tone="success"
        title="A press was received"
        message="Its key is right, and its light is in range."
      />
    );
  }
  return (
    <Banner
      title="Press a rocker to test it"
      message="If nothing happens, choose a nearer light. A typed key may be wrong: remove the switch and add it again."
    />
  );
}
