import type { AccessMessage } from '../../../../src/mesh/messages';
import type { LcProperty } from '../../../../src/mesh/tables/lighting';
import type { SimulatedOutput } from '../SimulatedOutput';
import type { ModelBehaviour } from './behaviour';
import {
  applySensorReadings,
  clearCurrentScene,
  disableController,
  getFadeRemainingMs,
  isControllerLightOn,
  restartController,
  setControllerProperty,
  switchControllerOff,
  switchControllerOn,
} from './lightController';
import {
  applyTelinkReadings,
  setTelinkMode,
  setTelinkOnOff,
  setTelinkProperty,
} from './telinkController';

function createModeStatus({ state }: SimulatedOutput): AccessMessage {
  return { opcode: 'LIGHT_LC_MODE_STATUS', params: { isEnabled: state.lc.isEnabled } };
}

function createOccupancyModeStatus({ state }: SimulatedOutput): AccessMessage {
  const params = { isEnabled: state.lc.isOccupancyModeOn };
  return { opcode: 'LIGHT_LC_OCCUPANCY_MODE_STATUS', params };
}

function createLightOnOffStatus(output: SimulatedOutput): AccessMessage {
  const isOn = isControllerLightOn(output);
  const remainingMs = output.isTelink ? 0 : getFadeRemainingMs(output);
  const params = remainingMs > 0 ? { isOn: true, targetIsOn: isOn, remainingMs } : { isOn };
  return { opcode: 'LIGHT_LC_ON_OFF_STATUS', params };
}

function createPropertyStatus({ state }: SimulatedOutput, property: LcProperty): AccessMessage {
  const params = { property, value: state.lc.properties[property] };
  return { opcode: 'LIGHT_LC_PROPERTY_STATUS', params };
}

export const lcServer: ModelBehaviour = {
  LIGHT_LC_MODE_GET: (_, { output }) => createModeStatus(output),
  LIGHT_LC_MODE_SET: ({ isEnabled }, { output }) => {
    if (isEnabled !== output.state.lc.isEnabled) {
      output.state.activeScene.sceneNumber = 0;
      if (output.isTelink) setTelinkMode(output, isEnabled);
      else if (isEnabled) restartController(output, false, 0);
      else disableController(output);
    }
    return createModeStatus(output);
  },
  LIGHT_LC_OCCUPANCY_MODE_GET: (_, { output }) => createOccupancyModeStatus(output),
  LIGHT_LC_OCCUPANCY_MODE_SET: ({ isEnabled }, { output }) => {
    output.state.lc.isOccupancyModeOn = isEnabled;
    clearCurrentScene(output);
    return createOccupancyModeStatus(output);
  },
  LIGHT_LC_ON_OFF_GET: (_, { output }) => createLightOnOffStatus(output),
  LIGHT_LC_ON_OFF_SET: ({ isOn, transitionMs }, { output, isRepeat }) => {
    if (isRepeat) return createLightOnOffStatus(output);
    clearCurrentScene(output);
    if (output.isTelink) setTelinkOnOff(output, isOn, transitionMs);
    else if (isOn) switchControllerOn(output, transitionMs);
    else switchControllerOff(output, transitionMs);
    return createLightOnOffStatus(output);
  },
  SENSOR_STATUS: (readings, { output }) => {
    if (!output.isTelink) applySensorReadings(output, readings);
    return undefined;
  },
};

export const lcSetupServer: ModelBehaviour = {
  LIGHT_LC_PROPERTY_GET: ({ property }, { output }) => createPropertyStatus(output, property),
  LIGHT_LC_PROPERTY_SET: ({ property, value }, { output }) => {
    output.state.activeScene.sceneNumber = 0;
    if (output.isTelink) setTelinkProperty(output, property, value);
    else setControllerProperty(output, property, value);
    return createPropertyStatus(output, property);
  },
};

/** Telink's controller takes its sensor input from the Sensor Client. */
export const sensorClient: ModelBehaviour = {
  SENSOR_STATUS: (readings, { output }) => {
    if (output.isTelink) applyTelinkReadings(output, readings);
    return undefined;
  },
};
