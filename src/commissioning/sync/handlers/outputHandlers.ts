import { getModelAddress } from '../../../domain/devices/capabilities';
import { getAutomaticPowerUp } from '../../../domain/planning/powerUp';
import type { Setting, SettingKind, SettingSubject } from '../../../domain/settings/setting';
import { ModelId } from '../../../mesh/models';
import type { OnPowerUp } from '../../../mesh/tables/generic';
import { bindModel } from '../../clients/bindModel';
import { assertValue, type DeviceLink, type PlannedLink } from '../../clients/deviceLink';
import { lightClient } from '../../clients/lightClient';
import { getPlannedTrims, readTrim, writeTrims } from '../../clients/lightnessRange';
import { readIsAutomatic } from '../../lights/lightState';
import type { SettingHandlers } from './settingHandler';

type TrimKind = 'trim' | 'lowTrim';

const trimHandler = {
  phase: 'property',
  /** A new range applies from the next command. A controller gets new levels, which are its command. */
  async write(link: PlannedLink, { kind, value }: Setting<TrimKind>): Promise<void> {
    await writeTrims(link, { ...getPlannedTrims(link.plan), [kind]: value });
    const { level } = await lightClient.getOutput(link);
    const isOutside = kind === 'trim' ? level > value : level > 0 && level < value;
    if (!isOutside || (await readIsAutomatic(link))) return;
    await lightClient.setOutput(link, { level: value, cctK: null });
  },
  read: (link: PlannedLink, { kind }: SettingSubject<TrimKind>) => readTrim(link, kind),
  undo: (link: PlannedLink) => writeTrims(link, getPlannedTrims(link.plan)),
} as const;

async function writePowerUp({ device, request }: DeviceLink, onPowerUp: OnPowerUp): Promise<void> {
  const dst = getModelAddress(device, ModelId.powerOnOffSetupServer);
  const reply = await request({ dst, opcode: 'ON_POWER_UP_SET', params: { onPowerUp } });
  assertValue('onPowerUp', onPowerUp, reply.params.onPowerUp);
}

/** The settings that apply to a light's output, with or without a controller. */
export const OUTPUT_HANDLERS = {
  trim: trimHandler,
  lowTrim: trimHandler,

  powerUp: {
    phase: 'property',
    write: (link, { value }) => writePowerUp(link, value),
    /** Only this read needs the Power OnOff Server, so no light spends a message on it while it is added. */
    async read(link) {
      const dst = getModelAddress(link.device, ModelId.powerOnOffServer);
      await bindModel(link, dst, ModelId.powerOnOffServer);
      const reply = await link.request({ dst, opcode: 'ON_POWER_UP_GET', params: {} });
      return reply.params.onPowerUp;
    },
    /** The light's own value is unknown, and the former room's may end sensor control. */
    undo: (link) => writePowerUp(link, getAutomaticPowerUp(link.plan.holdLevels)),
  },
} satisfies Partial<SettingHandlers<SettingKind>>;
