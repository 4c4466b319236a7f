import {
  ConfigStatus,
  type ModelReference,
  type Publication,
} from '../../mesh/tables/configuration';
import { formatPublication, parsePublication, parseSettingKey } from '../../domain/settingKeys';
import { assertSuccess, assertValue, SubscriptionListFullError } from './confirmation';
import type { DeviceLink, SettingKind } from './settingKind';

const UNASSIGNED_ADDRESS = 0;
const USE_DEFAULT_TTL = 0xff;

function parseModel(args: string[]): ModelReference {
  return { elementAddress: Number(args[0]), modelId: Number(args[1]) };
}

const appKey: SettingKind = {
  name: 'appKey',
  phase: 'key',
  async write({ context, device, request }, { key }) {
    const { netKeyIndex, appKeyIndex, appKey } = context.document.data.zone;
    const params = { netKeyIndex, appKeyIndex, appKey };
    const dst = device.unicastAddress;
    assertSuccess(key, await request({ dst, opcode: 'CONFIG_APP_KEY_ADD', params }));
  },
  async read({ context, device, request }) {
    const { netKeyIndex, appKeyIndex } = context.document.data.zone;
    const dst = device.unicastAddress;
    const reply = await request({ dst, opcode: 'CONFIG_APP_KEY_GET', params: { netKeyIndex } });
    return reply.params.appKeyIndexes.includes(appKeyIndex);
  },
};

const defaultTtl: SettingKind = {
  name: 'defaultTtl',
  phase: 'reach',
  async write({ device, request }, { key, value }) {
    const params = { ttl: Number(value) };
    const dst = device.unicastAddress;
    const reply = await request({ dst, opcode: 'CONFIG_DEFAULT_TTL_SET', params });
    assertValue(key, value, reply.params.ttl);
  },
  async read({ device, request }) {
    const dst = device.unicastAddress;
    return (await request({ dst, opcode: 'CONFIG_DEFAULT_TTL_GET', params: {} })).params.ttl;
  },
};

const FEATURE_OPCODES = {
  proxy: { get: 'CONFIG_GATT_PROXY_GET', set: 'CONFIG_GATT_PROXY_SET' },
  relay: { get: 'CONFIG_RELAY_GET', set: 'CONFIG_RELAY_SET' },
  friend: { get: 'CONFIG_FRIEND_GET', set: 'CONFIG_FRIEND_SET' },
} as const;

type Feature = keyof typeof FEATURE_OPCODES;

const feature: SettingKind = {
  name: 'feature',
  phase: 'reach',
  async write({ device, request }, { key, args, value }) {
    const dst = device.unicastAddress;
    const opcode = FEATURE_OPCODES[args[0] as Feature].set;
    const isEnabled = value === true;
    // Where every luminaire relays, neighbours already repeat each message, so a relay sends it once.
    const relayParams = { isEnabled, retransmitCount: 0, retransmitIntervalMs: 10 };
    const reply = await (opcode === 'CONFIG_RELAY_SET'
      ? request({ dst, opcode, params: relayParams })
      : request({ dst, opcode, params: { isEnabled } }));
    assertValue(key, value, reply.params.isEnabled);
  },
  async read({ device, request }, { args }) {
    const opcode = FEATURE_OPCODES[args[0] as Feature].get;
    return (await request({ dst: device.unicastAddress, opcode, params: {} })).params.isEnabled;
  },
};

/** A binding that is no longer planned does nothing by itself, so it stays. */
const binding: SettingKind = {
  name: 'binding',
  phase: 'binding',
  async write({ context, device, request }, { key, args }) {
    const params = { ...parseModel(args), appKeyIndex: context.document.data.zone.appKeyIndex };
    const dst = device.unicastAddress;
    assertSuccess(key, await request({ dst, opcode: 'CONFIG_MODEL_APP_BIND', params }));
  },
  async read({ context, device, request }, { args }) {
    const dst = device.unicastAddress;
    const reply = await request({ dst, opcode: 'CONFIG_MODEL_APP_GET', params: parseModel(args) });
    return reply.params.appKeyIndexes.includes(context.document.data.zone.appKeyIndex);
  },
};

async function readSubscriptions(link: DeviceLink, args: string[]): Promise<number[]> {
  const dst = link.device.unicastAddress;
  const params = parseModel(args);
  return (await link.request({ dst, opcode: 'CONFIG_SUBSCRIPTION_GET', params })).params.addresses;
}

const subscription: SettingKind = {
  name: 'subscription',
  phase: 'subscription',
  undoneValue: false,
  async write(link, { key, args }) {
    const params = { ...parseModel(args), address: Number(args[2]) };
    const dst = link.device.unicastAddress;
    const reply = await link.request({ dst, opcode: 'CONFIG_SUBSCRIPTION_ADD', params });
    if (reply.params.status === ConfigStatus.insufficientResources) {
      const subscriptionCapacity = (await readSubscriptions(link, args)).length;
      link.context.statuses.update(link.device.id, { subscriptionCapacity });
      throw new SubscriptionListFullError(key);
    }
    assertSuccess(key, reply);
  },
  async read(link, { args }) {
    return (await readSubscriptions(link, args)).includes(Number(args[2]));
  },
  async undo({ device, request }, { key, args }) {
    const params = { ...parseModel(args), address: Number(args[2]) };
    const dst = device.unicastAddress;
    assertSuccess(key, await request({ dst, opcode: 'CONFIG_SUBSCRIPTION_DELETE', params }));
  },
  /** Related models share one list, so deleting an address from one may delete it from the others. */
  listAffectedKeys({ plan }, key, operation) {
    if (operation === 'write') return [];
    const address = parseSettingKey(key).args[2];
    return [...plan.settings.keys()].filter((otherKey) => {
      const other = parseSettingKey(otherKey);
      return other.kindName === 'subscription' && other.args[2] === address;
    });
  },
};

async function setPublication(
  { context, device, request }: DeviceLink,
  { key, args }: { key: string; args: string[] },
  { address, periodS }: { address: number; periodS: number },
): Promise<void> {
  const params: Publication = {
    ...parseModel(args),
    publishAddress: address,
    appKeyIndex: context.document.data.zone.appKeyIndex,
    ttl: USE_DEFAULT_TTL,
    periodMs: periodS * 1000,
    // A button press or a detection is unacknowledged and has no next period, so it is sent twice.
    retransmitCount: periodS === 0 ? 1 : 0,
    retransmitIntervalMs: 50,
  };
  const dst = device.unicastAddress;
  const reply = await request({ dst, opcode: 'CONFIG_PUBLICATION_SET', params });
  assertSuccess(key, reply);
  assertValue(key, address, reply.params.publishAddress);
}

const publication: SettingKind = {
  name: 'publication',
  phase: 'publication',
  undoneValue: formatPublication(UNASSIGNED_ADDRESS, 0),
  write: (link, setting) => setPublication(link, setting, parsePublication(setting.value)),
  async read({ device, request }, { args }) {
    const dst = device.unicastAddress;
    const params = parseModel(args);
    const reply = await request({ dst, opcode: 'CONFIG_PUBLICATION_GET', params });
    return formatPublication(reply.params.publishAddress, reply.params.periodMs / 1000);
  },
  undo: (link, setting) =>
    setPublication(link, setting, { address: UNASSIGNED_ADDRESS, periodS: 0 }),
};

/** The settings of the Configuration Server. */
export const CONFIGURATION_KINDS = [
  appKey,
  defaultTtl,
  feature,
  binding,
  subscription,
  publication,
];
