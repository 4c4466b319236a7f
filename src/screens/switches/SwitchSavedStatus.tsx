import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { isDimAction } from '../../domain/edits/bindingEdits';
import type { Device } from '../../domain/records/schemas';
import type { SwitchButton } from '../../stores/SwitchStore';
import { VStack } from '../../ui/Stack';
import { StatusLine } from '../../ui/status/StatusLine';
import { spacing } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';
import { getDeviceNoun } from './buttonTexts';
import { describeUndimmedLights } from './describeUndimmedLights';

/** A standard keypad's scenes are stored in the lights, so those have a line of their own. */
export const SwitchSavedStatus = observer(function SwitchSavedStatus({
  device,
  buttons,
}: {
  device: Device;
  buttons: SwitchButton[];
}): ReactElement {
  const { switches, sync, live } = useZoneSession();
  const noun = device.kinetic ? 'receiving light' : getDeviceNoun(device);
  const counts = buttons.flatMap(({ recalls }) =>
    recalls.map((each) => switches.getSavedCounts(each)),
  );
  const undimmedTexts = buttons.flatMap(({ binding }) => {
    const dimsGroup = binding?.targetType === 'group' && isDimAction(binding.action);
    return dimsGroup ? (describeUndimmedLights(live.getIndex(), binding.targetId) ?? []) : [];
  });
  return (
    <VStack gap="xs" style={{ paddingHorizontal: spacing.xs }}>
      {sync.getProgress(device.id).status === 'saved' ? (
        <StatusLine tone="success" text={`Saved in the ${noun}`} />
      ) : (
        <StatusLine icon={RefreshCw} tone="warning" text={`Not saved in the ${noun} yet`} />
      )}
      {counts.some(({ saved, total }) => saved < total) && (
        <StatusLine icon={RefreshCw} tone="warning" text="Scenes not saved in all lights yet" />
      )}
      {counts.some(({ total }) => total === 0) && (
        <StatusLine tone="warning" text="One of these scenes has no light that can store it" />
      )}
      {[...new Set(undimmedTexts)].map((text) => (
        <StatusLine key={text} tone="warning" text={`Can’t dim ${text}`} />
      ))}
    </VStack>
  );
});
