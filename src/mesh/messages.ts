import {
  type DefinedParams,
  defineMessages,
  type KeyKind,
  type MessageDefinition,
} from './messageTable';
import * as configuration from './tables/configuration';
import { ENOCEAN_MESSAGES } from './tables/enOcean';
import * as generic from './tables/generic';
import { HEARTBEAT_MESSAGES } from './tables/heartbeat';
import * as lighting from './tables/lighting';
import * as sceneAndTime from './tables/sceneAndTime';
import { SENSOR_MESSAGES } from './tables/sensor';
import { VENDOR_MESSAGES } from './tables/vendor';

const MESSAGES = {
  ...configuration.NODE_CONFIG_MESSAGES,
  ...configuration.MODEL_CONFIG_MESSAGES,
  ...HEARTBEAT_MESSAGES,
  ...generic.HEALTH_MESSAGES,
  ...generic.ON_OFF_MESSAGES,
  ...generic.POWER_ON_OFF_MESSAGES,
  ...generic.LEVEL_MESSAGES,
  ...generic.BATTERY_MESSAGES,
  ...lighting.LIGHTNESS_MESSAGES,
  ...lighting.CTL_MESSAGES,
  ...lighting.LC_MESSAGES,
  ...lighting.SENSOR_CONFIG_MESSAGES,
  ...sceneAndTime.SCENE_MESSAGES,
  ...sceneAndTime.SCHEDULER_MESSAGES,
  ...sceneAndTime.TIME_MESSAGES,
  ...SENSOR_MESSAGES,
  ...VENDOR_MESSAGES,
  ...ENOCEAN_MESSAGES,
  // A well-formed message that the app does not use. `pdu` is the whole access PDU as hex.
  ...defineMessages('application', { UNKNOWN: { params: {} as { pdu: string } } }),
};

type Definitions = typeof MESSAGES;
type MessageParams = { [Name in Opcode]: DefinedParams<Definitions[Name]> };

export type Opcode = keyof Definitions;
/** The messages that are one access PDU on the wire. */
export type AccessOpcode = Exclude<Opcode, keyof typeof lighting.SENSOR_CONFIG_MESSAGES>;
export type RequestOpcode = {
  [Name in Opcode]: Definitions[Name] extends { status: Opcode } ? Name : never;
}[Opcode];
export type ParamsOf<Name extends Opcode> = MessageParams[Name];

/** A message without its addresses, discriminated by `opcode`. */
export type Message<Name extends Opcode = Opcode> = {
  [Each in Name]: { opcode: Each; params: MessageParams[Each] };
}[Name];

export type AccessMessage = Message<AccessOpcode>;

/** Every Get and Set has an acknowledged form. Without `ttl`, the transport chooses it. */
export type RequestMessage<Name extends RequestOpcode = RequestOpcode> = Message<Name> & {
  dst: number;
  ttl?: number;
};

/** A request that is one access PDU, which is every request but `SENSOR_CFG_SET`. */
export type AccessRequest = RequestMessage<RequestOpcode & AccessOpcode>;

/** A message that the app sends without expecting a reply. It reports lux to check a regulator. */
export type OutgoingMessage<Request = RequestMessage> =
  Request | (Message<'SENSOR_STATUS'> & { dst: number; ttl?: number });

/** A reply, a publication, or another source's command. */
export type IncomingMessage<Name extends Opcode = Opcode> = Message<Name> & {
  src: number;
  dst: number;
  /** The transaction identifier of a command that has one. */
  tid?: number;
  /** The TTL that was left in its last PDU. */
  ttl?: number;
};

export type ReplyTo<Request extends { opcode: RequestOpcode }> = IncomingMessage<
  (typeof STATUS_OPCODES)[Request['opcode']]
>;

/** The `status` of each request. */
export const STATUS_OPCODES = Object.fromEntries(
  Object.entries(MESSAGES).flatMap(([name, entry]) =>
    'status' in entry ? [[name, entry.status]] : [],
  ),
) as { [Name in RequestOpcode]: Definitions[Name]['status'] };

export function getDefinition(opcode: Opcode): MessageDefinition & { key: KeyKind } {
  return MESSAGES[opcode];
}

export function usesDeviceKey(opcode: Opcode): boolean {
  return getDefinition(opcode).key === 'device';
}

export function hasTid(opcode: Opcode): boolean {
  return getDefinition(opcode).hasTid ?? false;
}
