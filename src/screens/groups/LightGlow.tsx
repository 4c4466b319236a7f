import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { LightTarget } from '../../commissioning/live/CommandDelivery';
import { ScreenGlow } from '../../ui/screen/ScreenGlow';
import { isLit } from '../../ui/theme/lightColor';
import { toLightAppearance } from '../common/lightAppearance';
import { useZoneSession } from '../common/storeHooks';

/** An observer of its own, so that a slider drag does not render the screen. */
export const LightGlow = observer(function LightGlow({
  target,
}: {
  target: LightTarget;
}): ReactElement | null {
  const light = toLightAppearance(useZoneSession().lights.getLight(target));
  return isLit(light) ? <ScreenGlow light={light} /> : null;
});
