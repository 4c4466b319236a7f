import type { Device, DeviceStatus, Zone } from '../../domain/schemas';
import {
  createSettingKey,
  parsePublication,
  parseSettingKey,
  type SettingValue,
} from '../../domain/settingKeys';
import { formatHex, formatUuid } from './hex';

const FeatureState = { disabled: 0, enabled: 1, unsupported: 2 } as const;
const USE_DEFAULT_TTL = 255;
const MAX_PERIOD_STEP_COUNT = 63;
const PERIOD_RESOLUTIONS_MS = [100, 1000, 10_000, 600_000];
const VENDOR_MODEL_ID_DIGITS = 8;

type Settings = Record<string, SettingValue | null>;

/** Describes the device as it has confirmed itself to be, not as the zone plans it. */
export function encodeCdbNode(
  zone: Zone,
  { name, node }: Device,
  statuses: DeviceStatus[],
): object {
  const settings: Settings = Object.assign(
    {},
    ...statuses.flatMap((s) => [s.foreignSettings, s.confirmed]),
  );
  const { composition } = node;
  const subscriptions = indexSubscriptions(settings);

  const encodeModel = (elementAddress: number, modelId: number, digitCount?: number): object => {
    const publication = settings[createSettingKey('publication', elementAddress, modelId)];
    return {
      modelId: formatHex(modelId, digitCount),
      bind:
        settings[createSettingKey('binding', elementAddress, modelId)] === true
          ? [zone.appKeyIndex]
          : [],
      subscribe: subscriptions.get(`${elementAddress}:${modelId}`) ?? [],
      publish: publication ? encodePublication(publication, zone.appKeyIndex) : undefined,
    };
  };
  const elements = Array.from({ length: node.elementCount }, (_, index) => {
    const { sigModelIds = [], vendorModelIds = [] } = composition?.elements[index] ?? {};
    const address = node.unicastAddress + index;
    const models = [
      ...sigModelIds.map((modelId) => encodeModel(address, modelId)),
      ...vendorModelIds.map((modelId) => encodeModel(address, modelId, VENDOR_MODEL_ID_DIGITS)),
    ];
    return { index, location: '0000', models };
  });

  return {
    UUID: formatUuid(node.macOrUuid),
    name,
    unicastAddress: formatHex(node.unicastAddress),
    deviceKey: node.deviceKey.toUpperCase(),
    security: 'insecure',
    configComplete: node.state === 'active',
    excluded: false,
    ...(composition && {
      cid: formatHex(composition.companyId),
      pid: formatHex(composition.productId),
      vid: formatHex(composition.versionId),
      crpl: formatHex(composition.replayListSize),
      features: encodeFeatures(composition.features, settings),
    }),
    defaultTTL: settings.defaultTtl ?? undefined,
    netKeys: [{ index: zone.netKeyIndex, updated: false }],
    appKeys: settings.appKey === true ? [{ index: zone.appKeyIndex, updated: false }] : [],
    elements,
  };
}

function indexSubscriptions(settings: Settings): Map<string, string[]> {
  const subscriptions = new Map<string, string[]>();
  for (const [key, value] of Object.entries(settings)) {
    const { kindName, args } = parseSettingKey(key);
    if (kindName !== 'subscription' || value !== true) continue;
    const model = `${args[0]}:${args[1]}`;
    subscriptions.set(model, [...(subscriptions.get(model) ?? []), formatHex(Number(args[2]))]);
  }
  return subscriptions;
}

function encodeFeatures(
  supported: Record<string, boolean>,
  settings: Settings,
): Record<string, number> {
  const entries = Object.entries(supported).map(([feature, isSupported]) => {
    if (!isSupported) return [feature, FeatureState.unsupported];
    const isEnabled =
      feature === 'lowPower' || settings[createSettingKey('feature', feature)] === true;
    return [feature, isEnabled ? FeatureState.enabled : FeatureState.disabled];
  });
  return Object.fromEntries(entries);
}

function encodePublication(value: SettingValue, appKeyIndex: number): object | undefined {
  const { address, periodS } = parsePublication(value);
  if (address === 0) return undefined;
  const periodMs = periodS * 1000;
  const resolution =
    PERIOD_RESOLUTIONS_MS.find((stepMs) => periodMs <= stepMs * MAX_PERIOD_STEP_COUNT) ??
    Math.max(...PERIOD_RESOLUTIONS_MS);
  return {
    address: formatHex(address),
    index: appKeyIndex,
    ttl: USE_DEFAULT_TTL,
    period: { numberOfSteps: Math.round(periodMs / resolution), resolution },
    credentials: 0,
    retransmit: { count: periodS === 0 ? 1 : 0, interval: 50 },
  };
}
