import type { Setting, SettingKind } from '../../../domain/settings/setting';
import { MeshError } from '../../../mesh/errors';
import type { ParamsOf, ReplyTo, RequestMessage, RequestOpcode } from '../../../mesh/messages';
import {
  ConfigStatus,
  type ModelReference,
  USE_DEFAULT_TTL,
} from '../../../mesh/tables/configuration';
import { assertSuccess, assertValue, type DeviceLink } from '../../clients/deviceLink';
import { recordObservation } from '../../clients/observedProfile';
import type { SettingHandlers } from './settingHandler';

const NO_PUBLICATION = { address: 0, periodS: 0, ttl: USE_DEFAULT_TTL };
/** `retransmitCount` is 0 because every mains node relays, which already gives redundancy. */
const RELAY_RETRANSMISSION = { retransmitCount: 0, retransmitIntervalMs: 10 };
const FEATURE_OPCODES = {
  proxy: { get: 'CONFIG_GATT_PROXY_GET', set: 'CONFIG_GATT_PROXY_SET' },
  relay: { get: 'CONFIG_RELAY_GET', set: 'CONFIG_RELAY_SET' },
  friend: { get: 'CONFIG_FRIEND_GET', set: 'CONFIG_FRIEND_SET' },
} as const;

/** The device has no capacity for another subscription. */
export class SubscriptionListFullError extends MeshError {}

/** Sends a request to the node's Configuration Server. */
function requestConfiguration<Name extends RequestOpcode>(
  { device, request }: DeviceLink,
  opcode: Name,
  params: ParamsOf<Name>,
): Promise<ReplyTo<{ opcode: Name }>> {
  return request({ dst: device.node.unicastAddress, opcode, params } as RequestMessage & {
    opcode: Name;
  });
}

function getAppKeyIndex({ context }: DeviceLink): number {
  return context.document.data.zone.appKeyIndex;
}

export async function readSubscriptions(
  link: DeviceLink,
  { elementAddress, modelId }: ModelReference,
): Promise<number[]> {
  return (await requestConfiguration(link, 'CONFIG_SUBSCRIPTION_GET', { elementAddress, modelId }))
    .params.addresses;
}

async function setPublication(
  link: DeviceLink,
  { elementAddress, modelId, value: { address, periodS, ttl } }: Setting<'publication'>,
): Promise<void> {
  const reply = await requestConfiguration(link, 'CONFIG_PUBLICATION_SET', {
    elementAddress,
    modelId,
    publishAddress: address,
    appKeyIndex: getAppKeyIndex(link),
    ttl,
    periodMs: periodS * 1000,
    // With a `periodS` of 0, nothing repeats a lost message, so it is transmitted twice.
    retransmitCount: periodS === 0 ? 1 : 0,
    retransmitIntervalMs: 50,
  });
  assertSuccess(reply);
  assertValue('publishAddress', address, reply.params.publishAddress);
}

/** The settings of the Configuration Server. */
export const CONFIGURATION_HANDLERS = {
  appKey: {
    phase: 'key',
    async write(link) {
      const { netKeyIndex, appKeyIndex, appKey } = link.context.document.data.zone;
      const params = { netKeyIndex, appKeyIndex, appKey };
      assertSuccess(await requestConfiguration(link, 'CONFIG_APP_KEY_ADD', params));
    },
    async read(link) {
      const { netKeyIndex } = link.context.document.data.zone;
      const reply = await requestConfiguration(link, 'CONFIG_APP_KEY_GET', { netKeyIndex });
      return reply.params.appKeyIndexes.includes(getAppKeyIndex(link));
    },
  },

  defaultTtl: {
    phase: 'network',
    async write(link, { value: ttl }) {
      const reply = await requestConfiguration(link, 'CONFIG_DEFAULT_TTL_SET', { ttl });
      assertValue('ttl', ttl, reply.params.ttl);
    },
    read: async (link) =>
      (await requestConfiguration(link, 'CONFIG_DEFAULT_TTL_GET', {})).params.ttl,
  },

  feature: {
    phase: 'network',
    async write(link, { feature, value: isEnabled }) {
      const opcode = FEATURE_OPCODES[feature].set;
      const reply = await (opcode === 'CONFIG_RELAY_SET'
        ? requestConfiguration(link, opcode, { isEnabled, ...RELAY_RETRANSMISSION })
        : requestConfiguration(link, opcode, { isEnabled }));
      assertValue(feature, isEnabled, reply.params.isEnabled);
    },
    read: async (link, { feature }) =>
      (await requestConfiguration(link, FEATURE_OPCODES[feature].get, {})).params.isEnabled,
  },

  /** A binding that is no longer planned does nothing by itself, so it has no `undo`. */
  binding: {
    phase: 'binding',
    async write(link, { elementAddress, modelId, value }) {
      const params = { elementAddress, modelId, appKeyIndex: getAppKeyIndex(link) };
      const opcode = value ? 'CONFIG_MODEL_APP_BIND' : 'CONFIG_MODEL_APP_UNBIND';
      assertSuccess(await requestConfiguration(link, opcode, params));
    },
    async read(link, { elementAddress, modelId }) {
      const params = { elementAddress, modelId };
      const reply = await requestConfiguration(link, 'CONFIG_MODEL_APP_GET', params);
      return reply.params.appKeyIndexes.includes(getAppKeyIndex(link));
    },
  },

  subscription: {
    phase: 'subscription',
    async write(link, { elementAddress, modelId, address }) {
      const params = { elementAddress, modelId, address };
      const reply = await requestConfiguration(link, 'CONFIG_SUBSCRIPTION_ADD', params);
      if (reply.params.status !== ConfigStatus.insufficientResources) return assertSuccess(reply);
      const subscriptionCapacity = (await readSubscriptions(link, params)).length;
      recordObservation(link, { subscriptionCapacity });
      throw new SubscriptionListFullError(
        'refused',
        `Subscription list of model ${modelId} is full`,
      );
    },
    read: async (link, subject) =>
      (await readSubscriptions(link, subject)).includes(subject.address),
    async undo(link, { elementAddress, modelId, address }) {
      const params = { elementAddress, modelId, address };
      assertSuccess(await requestConfiguration(link, 'CONFIG_SUBSCRIPTION_DELETE', params));
    },
    /** Related models share one list, so deleting an address from one may delete it from the others. */
    listAffectedByUndo: ({ plan }, { address }) =>
      plan.list('subscription').filter((other) => other.address === address),
  },

  publication: {
    phase: 'publication',
    write: setPublication,
    async read(link, { elementAddress, modelId }) {
      const params = { elementAddress, modelId };
      const reply = await requestConfiguration(link, 'CONFIG_PUBLICATION_GET', params);
      const { publishAddress: address, periodMs, ttl, appKeyIndex } = reply.params;
      if (address === NO_PUBLICATION.address) return false;
      const usesOtherKey = appKeyIndex !== getAppKeyIndex(link);
      return { address, periodS: periodMs / 1000, ttl, ...(usesOtherKey && { usesOtherKey }) };
    },
    undo: (link, subject) => setPublication(link, { ...subject, value: NO_PUBLICATION }),
  },
} satisfies Partial<SettingHandlers<SettingKind>>;
