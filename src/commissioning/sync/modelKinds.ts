import { findVendorModelAddress, getModelAddress } from '../../domain/capabilities';
import type { Device } from '../../domain/schemas';
import { ModelId } from '../../mesh/models';
import type { LcProperty } from '../../mesh/tables/lighting';
import type { ButtonAction } from '../../mesh/tables/vendor';
import { formatButtonAction } from '../planner/buttons';
import { LC_MODE_KEY, OCCUPANCY_MODE_KEY, TRIM_KEY } from '../planner/lightControl';
import { assertSuccess, assertValue } from './confirmation';
import type { DeviceLink, Setting, SettingKind } from './settingKind';
import { writeLcProperty } from './writeLcProperty';

function getVendorModelAddress(device: Device): number {
  const address = findVendorModelAddress(device);
  if (address === undefined) throw new Error(`Device ${device.id} lacks the vendor model`);
  return address;
}

async function setMaxLevel({ device, request }: DeviceLink, maxLevel: number): Promise<void> {
  const dst = getModelAddress(device, ModelId.lightnessSetupServer);
  const params = { minLevel: 0, maxLevel };
  const reply = await request({ dst, opcode: 'LIGHT_LIGHTNESS_RANGE_SET', params });
  assertSuccess(TRIM_KEY, reply);
  assertValue(TRIM_KEY, maxLevel, reply.params.maxLevel);
}

const trim: SettingKind = {
  name: TRIM_KEY,
  phase: 'property',
  write: (link, { value }) => setMaxLevel(link, Number(value)),
  async read({ device, request }) {
    const dst = getModelAddress(device, ModelId.lightnessServer);
    const reply = await request({ dst, opcode: 'LIGHT_LIGHTNESS_RANGE_GET', params: {} });
    return reply.params.maxLevel;
  },
  undo: (link) => setMaxLevel(link, 100),
};

async function readIsLit({ device, request }: DeviceLink): Promise<boolean> {
  const dst = getModelAddress(device, ModelId.lightnessServer);
  const { params } = await request({ dst, opcode: 'LIGHT_LIGHTNESS_GET', params: {} });
  return (params.targetLevel ?? params.level) > 0;
}

async function switchControllerOn({ device, request }: DeviceLink): Promise<void> {
  const dst = getModelAddress(device, ModelId.lcServer);
  await request(
    { dst, opcode: 'LIGHT_LC_ON_OFF_SET', params: { isOn: true } },
    { priority: 'live' },
  );
}

/** A light that is lit in Standby would go dark with the new Standby level, and stay dark. */
async function leaveLitStandby(link: DeviceLink, standbyLevel: Setting): Promise<void> {
  const heldLevel = Number(await lcProperty.read(link, standbyLevel));
  if (heldLevel > 0 && (await readIsLit(link))) await switchControllerOn(link);
}

/** What a property returns to when it is no longer planned; 0 for those that are not listed. */
const UNPLANNED_LC_VALUES: Partial<Record<LcProperty, number>> = {
  fadeProlongMs: 2000,
  fadeStandbyAutoMs: 3000,
  // The specification's defaults. With 0, the regulator would keep its last output in every state.
  regulatorKiu: 250,
  regulatorKid: 25,
  regulatorKpu: 80,
  regulatorKpd: 80,
};

const lcProperty: SettingKind = {
  name: 'lcProperty',
  phase: 'property',
  async write(link, setting) {
    const params = { property: setting.args[0] as LcProperty, value: Number(setting.value) };
    if (params.property === 'standbyLevel' && link.plan.needsButtonToLeaveStandby) {
      await leaveLitStandby(link, setting);
    }
    await writeLcProperty(link, params);
  },
  async read({ device, request }, { args }) {
    const dst = getModelAddress(device, ModelId.lcServer);
    const params = { property: args[0] as LcProperty };
    return (await request({ dst, opcode: 'LIGHT_LC_PROPERTY_GET', params })).params.value;
  },
  /** A controller that stays in use must not keep a level or target of a stage that was removed. */
  async undo(link, setting) {
    if (link.plan.settings.get(LC_MODE_KEY) !== true) return;
    const value = UNPLANNED_LC_VALUES[setting.args[0] as LcProperty] ?? 0;
    await lcProperty.write(link, { ...setting, value });
  },
};

const occupancyMode: SettingKind = {
  name: OCCUPANCY_MODE_KEY,
  phase: 'property',
  async write({ device, request }, { key, value }) {
    const dst = getModelAddress(device, ModelId.lcServer);
    const params = { isEnabled: value === true };
    const reply = await request({ dst, opcode: 'LIGHT_LC_OCCUPANCY_MODE_SET', params });
    assertValue(key, value, reply.params.isEnabled);
  },
  async read({ device, request }) {
    const dst = getModelAddress(device, ModelId.lcServer);
    const reply = await request({ dst, opcode: 'LIGHT_LC_OCCUPANCY_MODE_GET', params: {} });
    return reply.params.isEnabled;
  },
};

const lcMode: SettingKind = {
  name: LC_MODE_KEY,
  phase: 'mode',
  /** LC mode starts in Standby, which would darken a lit room, so a lit light is switched on again. */
  async write(link, { key, value }) {
    const dst = getModelAddress(link.device, ModelId.lcServer);
    const isEnabled = value === true;
    const mustStayLit = isEnabled && (await readIsLit(link));
    const reply = await link.request({ dst, opcode: 'LIGHT_LC_MODE_SET', params: { isEnabled } });
    assertValue(key, value, reply.params.isEnabled);
    if (mustStayLit) await switchControllerOn(link);
  },
  async read({ device, request }) {
    const dst = getModelAddress(device, ModelId.lcServer);
    return (await request({ dst, opcode: 'LIGHT_LC_MODE_GET', params: {} })).params.isEnabled;
  },
};

const buttonAction: SettingKind = {
  name: 'buttonAction',
  phase: 'property',
  async write({ device, request }, { key, args, value }) {
    const dst = getVendorModelAddress(device);
    const [action, sceneNumber] = String(value).split('/');
    const params = {
      button: Number(args[0]),
      action: action as ButtonAction,
      sceneNumber: Number(sceneNumber),
    };
    const reply = await request({ dst, opcode: 'BUTTON_ACTION_SET', params });
    assertValue(key, value, formatButtonAction(reply.params.action, reply.params.sceneNumber));
  },
  async read({ device, request }, { args }) {
    const dst = getVendorModelAddress(device);
    const params = { button: Number(args[0]) };
    const reply = await request({ dst, opcode: 'BUTTON_ACTION_GET', params });
    return formatButtonAction(reply.params.action, reply.params.sceneNumber);
  },
  undo: (link, setting) =>
    buttonAction.write(link, { ...setting, value: formatButtonAction('none', 0) }),
};

/** The settings of the lighting models and the vendor model. */
export const MODEL_KINDS = [trim, lcProperty, occupancyMode, lcMode, buttonAction];
