import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { isLight } from '../../domain/devices/capabilities';
import { formatCount, formatList } from '../../domain/labels';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/rows/Row';
import { TONE_ICONS } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';

const MAX_NAME_COUNT = 2;

/** Leads to the group's lights that do not answer, which the member list shows only further down. */
export const OfflineLightsRow = observer(function OfflineLightsRow({
  groupId,
}: {
  groupId: string;
}): ReactElement | null {
  const { groups, live } = useZoneSession();
  const openScreen = useOpenScreen();
  const offlineLights = groups
    .getMembers(groupId)
    .filter((device) => isLight(device) && live.getDevice(device.id).isOnline === false);
  const [firstLight] = offlineLights;
  if (!firstLight) return null;

  const openLights = (): void =>
    offlineLights.length === 1 ? openScreen('devices', firstLight.id) : openScreen('check-devices');
  return (
    <Row
      position="only"
      leading={<IconTile icon={TONE_ICONS.danger} tone="danger" />}
      title={`${formatCount(offlineLights.length, 'light')} not responding`}
      subtitle={formatList(
        offlineLights.map(({ name }) => name),
        MAX_NAME_COUNT,
      )}
      onPress={openLights}
    />
  );
});
