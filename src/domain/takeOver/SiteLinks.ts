import { isVendorModelId, ModelId } from '../../mesh/models';
import { mapInSteps, type Steps } from '../../runtime/steps';
import { isLight, listButtons } from '../devices/capabilities';
import type { Device } from '../records/schemas';
import type { Setting } from '../settings/setting';
import type { SettingSet } from '../settings/SettingSet';

/** The clients of the Generic, Sensor, Scene and Lighting models (Bluetooth Assigned Numbers, 4.1). */
const CLIENT_MODEL_IDS = [
  0x1001, 0x1003, 0x1008, 0x100b, 0x1102, 0x1205, 0x1302, 0x1305, 0x1309, 0x130e, 0x1311,
];
const SENSOR_INPUT_MODEL_IDS: number[] = [ModelId.lcServer, ModelId.sensorClient];

type LinkKind = 'subscription' | 'publication';

/** A model that publishes or subscribes to `address`. */
export interface Endpoint {
  device: Device;
  elementAddress: number;
  modelId: number;
  address: number;
}

export function isClientModel(modelId: number): boolean {
  return CLIENT_MODEL_IDS.includes(modelId);
}

export function toEndpoint(device: Device, link: Setting<LinkKind>): Endpoint {
  const address = link.kind === 'subscription' ? link.address : link.value.address;
  return { device, elementAddress: link.elementAddress, modelId: link.modelId, address };
}

export function findButtonNumber({ device, elementAddress, modelId }: Endpoint): number | null {
  const button = listButtons(device).find((each) => each.elementAddress === elementAddress);
  return button && isClientModel(modelId) ? button.number : null;
}

/** Whether the model `receiverId` may act on what the model `senderId` publishes. */
export function canReceive(senderId: number, receiverId: number): boolean {
  if (isVendorModelId(senderId) || isVendorModelId(receiverId)) return true;
  if (senderId === ModelId.sensorServer) return SENSOR_INPUT_MODEL_IDS.includes(receiverId);
  if (senderId === ModelId.timeServer) return receiverId === ModelId.timeServer;
  if (receiverId === ModelId.timeServer || receiverId === ModelId.sensorClient) return false;
  return isClientModel(senderId) !== isClientModel(receiverId);
}

/** Which model of a site sends to which. */
export class SiteLinks {
  private readonly endpointsByDevice = new Map<string, Record<LinkKind, Endpoint[]>>();
  private readonly subscribersByAddress = new Map<number, Endpoint[]>();
  private readonly devicesByAddress = new Map<number, Device>();

  static *index(devices: Device[], getSettings: (device: Device) => SettingSet): Steps<SiteLinks> {
    const links = new SiteLinks();
    yield* mapInSteps(devices, (device) => links.addDevice(device, getSettings(device)));
    return links;
  }

  listEndpoints({ id }: Device, kind: LinkKind): Endpoint[] {
    return this.endpointsByDevice.get(id)?.[kind] ?? [];
  }

  /** The publications of the device's sensors of `kind`. */
  listSensorSenders(device: Device, kind: 'motion' | 'lux'): Endpoint[] {
    return this.listEndpoints(device, 'publication').filter(
      ({ elementAddress, modelId }) =>
        modelId === ModelId.sensorServer &&
        device.sensors.some(
          (sensor) =>
            sensor.kind === kind &&
            device.node.unicastAddress + sensor.elementIndex === elementAddress,
        ),
    );
  }

  /** A vendor model counts only with `includesVendorModels`, since what it acts on is unknown. */
  listReceivers(
    { address, modelId }: Endpoint,
    { includesVendorModels = false } = {},
  ): Pick<Endpoint, 'device' | 'elementAddress'>[] {
    const device = this.devicesByAddress.get(address);
    if (device) return [{ device, elementAddress: address }];
    return (this.subscribersByAddress.get(address) ?? []).filter(
      (subscriber) =>
        canReceive(modelId, subscriber.modelId) &&
        (includesVendorModels || !isVendorModelId(subscriber.modelId)),
    );
  }

  listReceivingDevices(sender: Endpoint): Device[] {
    return [...new Set(this.listReceivers(sender).map(({ device }) => device))];
  }

  listDrivenLights(sender: Endpoint): Device[] {
    return this.listReceivingDevices(sender).filter(isLight);
  }

  private addDevice(device: Device, settings: SettingSet): void {
    const subscription = settings.list('subscription').map((link) => toEndpoint(device, link));
    const publication = settings.list('publication').map((link) => toEndpoint(device, link));
    this.endpointsByDevice.set(device.id, { subscription, publication });
    for (const subscriber of subscription) {
      const others = this.subscribersByAddress.get(subscriber.address) ?? [];
      this.subscribersByAddress.set(subscriber.address, [...others, subscriber]);
    }
    for (const index of device.elementIndexes)
      this.devicesByAddress.set(device.node.unicastAddress + index, device);
  }
}
