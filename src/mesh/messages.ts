import type {
  ConfigParams,
  GenericParams,
  LightingParams,
  SceneAndTimeParams,
  SensorConfig,
  SensorParams,
  VendorParams,
} from './messageParams';

/** The parameters of each message that is one access PDU on the wire. */
export interface AccessParams
  extends
    ConfigParams,
    GenericParams,
    LightingParams,
    SceneAndTimeParams,
    SensorParams,
    VendorParams {
  /** A well-formed message that the app does not use. `pdu` is the whole access PDU as hex. */
  UNKNOWN: { pdu: string };
}

interface MessageParams extends AccessParams {
  SENSOR_CFG_SET: SensorConfig;
  SENSOR_CFG_STATUS: SensorConfig;
}

export type Opcode = keyof MessageParams;
export type AccessOpcode = keyof AccessParams;
export type ParamsOf<Name extends Opcode> = MessageParams[Name];

/** A message without its addresses, discriminated by `opcode`. */
export type Message<Name extends Opcode = Opcode> = {
  [Each in Name]: { opcode: Each; params: MessageParams[Each] };
}[Name];

export type AccessMessage = Message<AccessOpcode>;

/** The status that answers each request. */
export const STATUS_OPCODES = {
  CONFIG_COMPOSITION_GET: 'CONFIG_COMPOSITION_STATUS',
  CONFIG_APP_KEY_ADD: 'CONFIG_APP_KEY_STATUS',
  CONFIG_APP_KEY_GET: 'CONFIG_APP_KEY_LIST',
  CONFIG_MODEL_APP_BIND: 'CONFIG_MODEL_APP_STATUS',
  CONFIG_MODEL_APP_GET: 'CONFIG_MODEL_APP_LIST',
  CONFIG_SUBSCRIPTION_ADD: 'CONFIG_SUBSCRIPTION_STATUS',
  CONFIG_SUBSCRIPTION_DELETE: 'CONFIG_SUBSCRIPTION_STATUS',
  CONFIG_SUBSCRIPTION_GET: 'CONFIG_SUBSCRIPTION_LIST',
  CONFIG_PUBLICATION_SET: 'CONFIG_PUBLICATION_STATUS',
  CONFIG_PUBLICATION_GET: 'CONFIG_PUBLICATION_STATUS',
  CONFIG_DEFAULT_TTL_GET: 'CONFIG_DEFAULT_TTL_STATUS',
  CONFIG_DEFAULT_TTL_SET: 'CONFIG_DEFAULT_TTL_STATUS',
  CONFIG_RELAY_GET: 'CONFIG_RELAY_STATUS',
  CONFIG_RELAY_SET: 'CONFIG_RELAY_STATUS',
  CONFIG_GATT_PROXY_GET: 'CONFIG_GATT_PROXY_STATUS',
  CONFIG_GATT_PROXY_SET: 'CONFIG_GATT_PROXY_STATUS',
  CONFIG_FRIEND_GET: 'CONFIG_FRIEND_STATUS',
  CONFIG_FRIEND_SET: 'CONFIG_FRIEND_STATUS',
  CONFIG_NETWORK_TRANSMIT_SET: 'CONFIG_NETWORK_TRANSMIT_STATUS',
  CONFIG_NODE_RESET: 'CONFIG_NODE_RESET_STATUS',
  HEALTH_ATTENTION_SET: 'HEALTH_ATTENTION_STATUS',
  HEALTH_FAULT_GET: 'HEALTH_FAULT_STATUS',
  ON_OFF_GET: 'ON_OFF_STATUS',
  ON_OFF_SET: 'ON_OFF_STATUS',
  LEVEL_DELTA_SET: 'LEVEL_STATUS',
  LEVEL_MOVE_SET: 'LEVEL_STATUS',
  BATTERY_GET: 'BATTERY_STATUS',
  LIGHT_LIGHTNESS_GET: 'LIGHT_LIGHTNESS_STATUS',
  LIGHT_LIGHTNESS_SET: 'LIGHT_LIGHTNESS_STATUS',
  LIGHT_LIGHTNESS_RANGE_GET: 'LIGHT_LIGHTNESS_RANGE_STATUS',
  LIGHT_LIGHTNESS_RANGE_SET: 'LIGHT_LIGHTNESS_RANGE_STATUS',
  LIGHT_CTL_GET: 'LIGHT_CTL_STATUS',
  LIGHT_CTL_SET: 'LIGHT_CTL_STATUS',
  LIGHT_CTL_TEMPERATURE_SET: 'LIGHT_CTL_TEMPERATURE_STATUS',
  LIGHT_LC_MODE_GET: 'LIGHT_LC_MODE_STATUS',
  LIGHT_LC_MODE_SET: 'LIGHT_LC_MODE_STATUS',
  LIGHT_LC_OCCUPANCY_MODE_GET: 'LIGHT_LC_OCCUPANCY_MODE_STATUS',
  LIGHT_LC_OCCUPANCY_MODE_SET: 'LIGHT_LC_OCCUPANCY_MODE_STATUS',
  LIGHT_LC_ON_OFF_GET: 'LIGHT_LC_ON_OFF_STATUS',
  LIGHT_LC_ON_OFF_SET: 'LIGHT_LC_ON_OFF_STATUS',
  LIGHT_LC_PROPERTY_GET: 'LIGHT_LC_PROPERTY_STATUS',
  LIGHT_LC_PROPERTY_SET: 'LIGHT_LC_PROPERTY_STATUS',
  SCENE_GET: 'SCENE_STATUS',
  SCENE_RECALL: 'SCENE_STATUS',
  SCENE_STORE: 'SCENE_REGISTER_STATUS',
  SCENE_DELETE: 'SCENE_REGISTER_STATUS',
  SCENE_REGISTER_GET: 'SCENE_REGISTER_STATUS',
  SCHEDULER_GET: 'SCHEDULER_STATUS',
  SCHEDULER_ACTION_GET: 'SCHEDULER_ACTION_STATUS',
  SCHEDULER_ACTION_SET: 'SCHEDULER_ACTION_STATUS',
  TIME_GET: 'TIME_STATUS',
  TIME_SET: 'TIME_STATUS',
  TIME_ZONE_SET: 'TIME_ZONE_STATUS',
  TIME_ROLE_GET: 'TIME_ROLE_STATUS',
  TIME_ROLE_SET: 'TIME_ROLE_STATUS',
  SENSOR_DESCRIPTOR_GET: 'SENSOR_DESCRIPTOR_STATUS',
  SENSOR_GET: 'SENSOR_STATUS',
  SENSOR_CFG_SET: 'SENSOR_CFG_STATUS',
  BRIDGE_INFO_GET: 'BRIDGE_INFO_STATUS',
  BUTTON_ACTION_GET: 'BUTTON_ACTION_STATUS',
  BUTTON_ACTION_SET: 'BUTTON_ACTION_STATUS',
} as const satisfies Partial<Record<Opcode, Opcode>>;

export type RequestOpcode = keyof typeof STATUS_OPCODES;

/** When `ttl` is left out, the transport chooses it. */
export type RequestMessage<Name extends RequestOpcode = RequestOpcode> = Message<Name> & {
  dst: number;
  ttl?: number;
};

/** A request that is one access PDU, which is every request but `SENSOR_CFG_SET`. */
export type AccessRequest = RequestMessage<RequestOpcode & AccessOpcode>;

/** Everything that the app sends has an acknowledged form, so any of it can be a request. */
export type OutgoingMessage = RequestMessage;

/** A reply, a publication, or another source's command. */
export type IncomingMessage<Name extends Opcode = Opcode> = Message<Name> & {
  src: number;
  dst: number;
  /** The transaction identifier of a command that has one. */
  tid?: number;
};

export type ReplyTo<Request extends { opcode: RequestOpcode }> = IncomingMessage<
  (typeof STATUS_OPCODES)[Request['opcode']]
>;

/** True for configuration messages; all others are encrypted with the application key. */
export function usesDeviceKey(opcode: Opcode): boolean {
  return opcode.startsWith('CONFIG_');
}

const TRANSACTION_OPCODES: ReadonlySet<Opcode> = new Set([
  'ON_OFF_SET',
  'LEVEL_DELTA_SET',
  'LEVEL_MOVE_SET',
  'LIGHT_LIGHTNESS_SET',
  'LIGHT_CTL_SET',
  'LIGHT_CTL_TEMPERATURE_SET',
  'LIGHT_LC_ON_OFF_SET',
  'SCENE_RECALL',
]);

/** True for the messages that carry a transaction identifier, which a retransmission repeats. */
export function hasTid(opcode: Opcode): boolean {
  return TRANSACTION_OPCODES.has(opcode);
}
