import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ComponentType, ReactElement } from 'react';
import type { Device } from '../../domain/records/schemas';
import { listPrimaryDevices } from '../../domain/records/selectors';
import type { ZoneSession } from '../../stores/ZoneSession';
import { DeletedScreen } from '../common/DeletedScreen';
import { useZoneSession } from '../common/storeHooks';

/** Renders `content` with the device that the route names, or says that it was deleted. */
export const DeviceRoute = observer(function DeviceRoute({
  content: Content,
}: {
  content: ComponentType<{ device: Device }>;
}): ReactElement {
  const { deviceId } = useLocalSearchParams<{ deviceId: string }>();
  const session = useZoneSession();
  const device = session.data.devices.get(deviceId) ?? findSuccessor(session, deviceId);
  return device ? <Content key={device.id} device={device} /> : <DeletedScreen itemName="device" />;
});

/** A device that is replaced or added again gets a new record, and its screen then shows that one. */
function findSuccessor({ data, addQueue }: ZoneSession, deviceId: string): Device | undefined {
  const replacementUuid = addQueue.uuids.find(
    (uuid) => addQueue.getItem(uuid)?.replacedDeviceId === deviceId,
  );
  const removed = data.removedDevices.get(deviceId);
  if (removed?.kinetic) return undefined;
  const uuid = replacementUuid ?? removed?.node.macOrUuid;
  return listPrimaryDevices(data).find((device) => device.node.macOrUuid === uuid);
}
