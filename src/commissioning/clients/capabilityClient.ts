import { listModelAddresses } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { hasMeshErrorCode, MeshError } from '../../mesh/errors';
import { type Composition, ModelId } from '../../mesh/models';
import type { CompositionPage } from '../../mesh/tables/configuration';
import type { SensorProperty, SensorStatus } from '../../mesh/tables/sensor';
import { createPingRequest } from '../live/stateRequests';
import type { DeviceLink } from './deviceLink';

const PROFILES_PAGE = 2;

async function getPage({ device, request }: DeviceLink, page: number): Promise<CompositionPage> {
  const dst = device.node.unicastAddress;
  return (await request({ dst, opcode: 'CONFIG_COMPOSITION_GET', params: { page } })).params;
}

/** Returns undefined when the node answers a ping, but not the request. */
export async function catchIgnored<Reply>(
  link: DeviceLink,
  reply: Promise<Reply>,
): Promise<Reply | undefined> {
  try {
    return await reply;
  } catch (error) {
    if (!hasMeshErrorCode(error, 'timeout')) throw error;
    await link.request(createPingRequest(link.device));
    return undefined;
  }
}

/** A server that ignores Descriptor Get still lists its properties with its readings. */
async function getSensorProperties(link: DeviceLink, dst: number): Promise<SensorProperty[]> {
  const descriptorGet = { dst, opcode: 'SENSOR_DESCRIPTOR_GET', params: {} } as const;
  const descriptors = await catchIgnored(link, link.request(descriptorGet));
  if (descriptors) return descriptors.params.properties;
  const readings = await catchIgnored(
    link,
    link.request({ dst, opcode: 'SENSOR_GET', params: {} }),
  );
  const keys = Object.keys(readings?.params ?? {}) as (keyof SensorStatus)[];
  return keys.filter((key) => key !== 'isMotionInFormatB');
}

/** What a node says of itself. */
export const capabilityClient = {
  /** Most nodes have only page 0 and answer with it, so asking for page 2 first costs them nothing. */
  async getComposition(link: DeviceLink): Promise<Composition> {
    const highestPage = await getPage(link, PROFILES_PAGE);
    const { composition } = highestPage.page === 0 ? highestPage : await getPage(link, 0);
    const { elementCount } = link.device.node;
    if (composition?.elements.length !== elementCount) {
      const message = `Composition has ${composition?.elements.length} elements, expected ${elementCount}`;
      throw new MeshError('refused', message);
    }
    const { profiles } = highestPage;
    return profiles ? { ...composition, profiles } : composition;
  },

  /** The Sensor Servers must be bound. */
  async getSensors(link: DeviceLink): Promise<Device['sensors']> {
    const sensors: Device['sensors'] = [];
    for (const dst of listModelAddresses(link.device, ModelId.sensorServer)) {
      const properties = await getSensorProperties(link, dst);
      const elementIndex = dst - link.device.node.unicastAddress;
      const hasMotion = properties.some((property) => property !== 'lux');
      if (hasMotion) sensors.push({ elementIndex, kind: 'motion' });
      if (properties.includes('lux')) sensors.push({ elementIndex, kind: 'lux' });
    }
    return sensors;
  },
};
