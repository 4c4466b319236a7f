import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';

export const STORING_WARNING = 'Saving changes the lights for a moment.';

/** Shown while storing a scene, timer or curve drives the lights. */
export const StoringNotice = observer(function StoringNotice(): ReactElement | null {
  if (useZoneSession().scenes.storingLightCount === 0) return null;
  return (
    <Banner
      icon={RefreshCw}
      title="Saving in the lights"
      message="Each light changes for a moment, then goes back to how it was."
    />
  );
});
