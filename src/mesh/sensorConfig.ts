import type { AccessRequest, IncomingMessage, OutgoingMessage, RequestMessage } from './messages';
import type { LcProperty, SensorConfig } from './tables/lighting';

interface PropertySetting {
  name: Exclude<keyof SensorConfig, 'disableMotion'>;
  property: LcProperty;
  /** The property's value for a setting of 1. */
  scale: number;
}

const PROPERTY_SETTINGS: PropertySetting[] = [
  { name: 'timeoutS', property: 'runTimeMs', scale: 1000 },
  { name: 'turnOnLevel', property: 'runLevel', scale: 1 },
  { name: 'dimmedLevel', property: 'prolongLevel', scale: 1 },
  { name: 'dimmedDurationS', property: 'prolongTimeMs', scale: 1000 },
  { name: 'vacancyLevel', property: 'standbyLevel', scale: 1 },
];

/** Returns the standard messages that `message` is sent as: itself, unless it is `SENSOR_CFG_SET`. */
export function expandMessage(message: OutgoingMessage): AccessRequest[] {
  if (message.opcode !== 'SENSOR_CFG_SET') return [message];
  const { dst, ttl, params: config } = message;
  const requests: AccessRequest[] = [];
  for (const { name, property, scale } of PROPERTY_SETTINGS) {
    const setting = config[name];
    if (setting === undefined) continue;
    const params = { property, value: setting * scale };
    requests.push({ dst, ttl, opcode: 'LIGHT_LC_PROPERTY_SET', params });
  }
  if (config.disableMotion !== undefined) {
    const params = { isEnabled: !config.disableMotion };
    requests.push({ dst, ttl, opcode: 'LIGHT_LC_OCCUPANCY_MODE_SET', params });
  }
  return requests;
}

/** Sends the parts of a `SENSOR_CFG_SET` in turn, and returns the values that the node confirmed. */
export async function requestSensorConfig(
  message: RequestMessage<'SENSOR_CFG_SET'>,
  sendRequest: (request: AccessRequest) => Promise<IncomingMessage>,
): Promise<IncomingMessage<'SENSOR_CFG_STATUS'>> {
  const params: SensorConfig = {};
  let dst = 0;
  for (const request of expandMessage(message)) {
    const reply = await sendRequest(request);
    dst = reply.dst;
    if (reply.opcode === 'LIGHT_LC_OCCUPANCY_MODE_STATUS') {
      params.disableMotion = !reply.params.isEnabled;
    } else if (reply.opcode === 'LIGHT_LC_PROPERTY_STATUS') {
      const setting = PROPERTY_SETTINGS.find(({ property }) => property === reply.params.property);
      if (setting) params[setting.name] = reply.params.value / setting.scale;
    }
  }
  return { src: message.dst, dst, opcode: 'SENSOR_CFG_STATUS', params };
}
