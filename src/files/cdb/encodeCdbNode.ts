import { isBatteryPowered } from '../../domain/devices/capabilities';
import type { Device, Zone } from '../../domain/records/schemas';
import type { Setting } from '../../domain/settings/setting';
import { SettingSet } from '../../domain/settings/SettingSet';
import { listConfirmedSettings } from '../../domain/settings/settingState';
import type { StoredStatus } from '../../domain/settings/storedStatus';
import { FeatureState } from './cdbSchema';
import { formatHex, formatUuid } from './hex';

const MAX_PERIOD_STEP_COUNT = 63;
const PERIOD_RESOLUTIONS_MS = [100, 1000, 10_000, 600_000];
const VENDOR_MODEL_ID_DIGITS = 8;

/** Describes the device as it has confirmed itself to be, not as the zone plans it. */
export function encodeCdbNode(zone: Zone, device: Device, statuses: StoredStatus[]): object {
  const settings = new SettingSet(
    statuses.flatMap((status) => [
      ...(status.foreignSettings ?? []),
      ...listConfirmedSettings(status.settings),
    ]),
  );
  const { name, node } = device;
  const { composition } = node;
  const subscriptions = settings.list('subscription');

  const encodeModel = (elementAddress: number, modelId: number, digitCount?: number): object => {
    const publication = settings.getValue({ kind: 'publication', elementAddress, modelId });
    return {
      modelId: formatHex(modelId, digitCount),
      bind: settings.getValue({ kind: 'binding', elementAddress, modelId })
        ? [zone.appKeyIndex]
        : [],
      subscribe: subscriptions
        .filter((each) => each.elementAddress === elementAddress && each.modelId === modelId)
        .map(({ address }) => formatHex(address)),
      // The file has only the zone's application key.
      publish:
        publication && !publication.usesOtherKey
          ? encodePublication(publication, zone.appKeyIndex)
          : undefined,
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
      features: encodeFeatures(composition.features, settings, isBatteryPowered(device)),
    }),
    defaultTTL: settings.getValue({ kind: 'defaultTtl' }),
    netKeys: [{ index: zone.netKeyIndex, updated: false }],
    appKeys: settings.has({ kind: 'appKey' }) ? [{ index: zone.appKeyIndex, updated: false }] : [],
    elements,
  };
}

function encodeFeatures(
  supported: Record<string, boolean>,
  settings: SettingSet,
  isLowPowerEnabled: boolean,
): Record<string, number> {
  const entries = Object.entries(supported).map(([feature, isSupported]) => {
    if (!isSupported) return [feature, FeatureState.unsupported];
    const isEnabled =
      (feature === 'lowPower' && isLowPowerEnabled) ||
      settings.list('feature').some((each) => each.feature === feature && each.value);
    return [feature, isEnabled ? FeatureState.enabled : FeatureState.disabled];
  });
  return Object.fromEntries(entries);
}

function encodePublication(
  { address, periodS, ttl }: Setting<'publication'>['value'],
  appKeyIndex: number,
): object {
  const periodMs = periodS * 1000;
  const resolution =
    PERIOD_RESOLUTIONS_MS.find((stepMs) => periodMs <= stepMs * MAX_PERIOD_STEP_COUNT) ??
    Math.max(...PERIOD_RESOLUTIONS_MS);
  return {
    address: formatHex(address),
    index: appKeyIndex,
    ttl,
    period: { numberOfSteps: Math.round(periodMs / resolution), resolution },
    credentials: 0,
    retransmit: { count: periodS === 0 ? 1 : 0, interval: 50 },
  };
}
