import { getModelAddress } from '../../../domain/devices/capabilities';
import { getTimeAddress } from '../../../domain/devices/timeServer';
import type { HoldLevels } from '../../../domain/planning/holdLevels';
import { USUAL_FADE_MS } from '../../../domain/sensorBehaviour';
import type { LcProperties, Setting, SettingKind } from '../../../domain/settings/setting';
import { VENDOR_MODEL_ID } from '../../../mesh/models';
import { restartController } from '../../clients/controllerRestart';
import { assertValue, type DeviceLink } from '../../clients/deviceLink';
import { lcClient } from '../../clients/lcClient';
import { lightClient } from '../../clients/lightClient';
import { applyLuxTarget, leaveProlong, resetRegulator } from '../../lights/controllerChanges';
import { getAfterHoursLcLevels, getPresentLcLevels } from '../../lights/presentSettings';
import type { SettingHandlers } from './settingHandler';

/** What a property returns to when it is no longer planned; 0 for those that are not listed. */
const UNPLANNED_LC_VALUES: LcProperties = {
  fadeOnMs: USUAL_FADE_MS,
  fadeStandbyManualMs: USUAL_FADE_MS,
  fadeProlongMs: 2000,
  fadeStandbyAutoMs: 3000,
  // The specification's defaults. With 0, the regulator would keep its last output in every state.
  regulatorKiu: 250,
  regulatorKid: 25,
  regulatorKpu: 80,
  regulatorKpd: 80,
};

/** The light is lit, as opposed to in Standby, by the Standby level that it holds now. */
async function readIsAboveStandby(link: DeviceLink): Promise<boolean> {
  const { level } = await lightClient.getOutput(link);
  return level > (await lcClient.getProperty(link, 'standbyLevel'));
}

/** Such a controller reads a level only when it enters the state, and may have stalled at the old one. */
async function writeHoldLevel(
  link: DeviceLink,
  levels: HoldLevels,
  { property, value }: Setting<'lcProperty'>,
): Promise<void> {
  const isAutomatic = await lcClient.getMode(link);
  const isOn = isAutomatic && (await readIsAboveStandby(link));
  await lcClient.setProperties(link, { [property]: value });
  if (isAutomatic) await restartController(link, levels, isOn);
}

async function setButtonAction(
  { device, request }: DeviceLink,
  { button, value }: Setting<'buttonAction'>,
): Promise<void> {
  const dst = getModelAddress(device, VENDOR_MODEL_ID);
  const params = { button, ...value };
  const reply = await request({ dst, opcode: 'BUTTON_ACTION_SET', params });
  assertValue('action', params, reply.params);
}

/** The settings of the Light LC models, the Time Server and the vendor model. */
export const MODEL_HANDLERS = {
  lcProperty: {
    phase: 'property',
    async write(link, setting) {
      const { property } = setting;
      const value = getPresentLcLevels(link)[property] ?? setting.value;
      const { holdLevels } = link.plan;
      if (holdLevels && property in holdLevels) return writeHoldLevel(link, holdLevels, setting);
      // Without motion input, a light in a lit Standby would drop to the new `standbyLevel` and stay.
      if (property === 'standbyLevel' && link.plan.needsButtonToLeaveStandby) {
        const isLitInStandby =
          (await lcClient.getProperty(link, property)) > 0 && (await lightClient.isLit(link));
        if (isLitInStandby) await lcClient.setOnOff(link, true, { priority: 'live' });
      }
      await lcClient.setProperties(link, { [property]: value });
      if (value > 0) await applyLuxTarget(link, property);
    },
    /** The after-hours value reads as the planned one. */
    async read(link, { property }) {
      const planned = link.plan.getLcProperty(property);
      const value = await lcClient.getProperty(link, property, planned);
      return value === getAfterHoursLcLevels(link.plan)[property] ? (planned ?? value) : value;
    },
    /** A controller that stays in use must not keep a level or target of a stage that was removed. */
    async undo(link, { property }) {
      if (!link.plan.isAutomatic) return;
      await leaveProlong(link);
      await lcClient.setProperties(link, { [property]: UNPLANNED_LC_VALUES[property] ?? 0 });
      if (property === 'regulatorKiu') await resetRegulator(link);
    },
  },

  occupancyMode: {
    phase: 'property',
    write: async (link, { kind, value }) =>
      assertValue(kind, value, await lcClient.setOccupancyMode(link, value)),
    read: (link) => lcClient.getOccupancyMode(link),
  },

  lcMode: {
    phase: 'mode',
    /** LC Mode Set 1 enters Standby, so Light OnOff Set 1 follows it for a light that is on. */
    async write(link, { kind, value }) {
      const { holdLevels } = link.plan;
      if (holdLevels) return restartController(link, holdLevels, await readIsAboveStandby(link));
      const mustStayLit = value && (await lightClient.isLit(link));
      assertValue(kind, value, await lcClient.setMode(link, value));
      if (!mustStayLit) return;
      await lcClient.setOnOff(link, true, { priority: 'live', transitionMs: USUAL_FADE_MS });
    },
    read: (link) => lcClient.getMode(link),
  },

  buttonAction: {
    phase: 'property',
    write: setButtonAction,
    async read({ device, request }, { button }) {
      const dst = getModelAddress(device, VENDOR_MODEL_ID);
      const { params } = await request({ dst, opcode: 'BUTTON_ACTION_GET', params: { button } });
      return { action: params.action, sceneNumber: params.sceneNumber };
    },
    undo: (link, subject) =>
      setButtonAction(link, { ...subject, value: { action: 'none', sceneNumber: 0 } }),
  },

  timeRole: {
    phase: 'time',
    async write({ device, request }, { value: role }) {
      const dst = getTimeAddress(device);
      const reply = await request({ dst, opcode: 'TIME_ROLE_SET', params: { role } });
      assertValue('role', role, reply.params.role);
    },
    async read({ device, request }) {
      const dst = getTimeAddress(device);
      return (await request({ dst, opcode: 'TIME_ROLE_GET', params: {} })).params.role;
    },
  },
} satisfies Partial<SettingHandlers<SettingKind>>;
