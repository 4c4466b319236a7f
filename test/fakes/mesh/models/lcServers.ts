import type { AccessMessage } from '../../../../src/mesh/messages';
import type { LcProperty } from '../../../../src/mesh/tables/lighting';
import type { SimulatedNode } from '../SimulatedNode';
import type { ModelBehaviour } from './behaviour';
import {
  applySensorReadings,
  disableController,
  isControllerLightOn,
  restartController,
  switchControllerOff,
  switchControllerOn,
  updateControllerOutput,
} from './lightController';

function createModeStatus({ state }: SimulatedNode): AccessMessage {
  return { opcode: 'LIGHT_LC_MODE_STATUS', params: { isEnabled: state.lc.isEnabled } };
}

function createOccupancyModeStatus({ state }: SimulatedNode): AccessMessage {
  const params = { isEnabled: state.lc.isOccupancyModeOn };
  return { opcode: 'LIGHT_LC_OCCUPANCY_MODE_STATUS', params };
}

function createLightOnOffStatus(node: SimulatedNode): AccessMessage {
  return { opcode: 'LIGHT_LC_ON_OFF_STATUS', params: { isOn: isControllerLightOn(node) } };
}

function createPropertyStatus({ state }: SimulatedNode, property: LcProperty): AccessMessage {
  const params = { property, value: state.lc.properties[property] };
  return { opcode: 'LIGHT_LC_PROPERTY_STATUS', params };
}

export const lcServer: ModelBehaviour = {
  LIGHT_LC_MODE_GET: (_, { node }) => createModeStatus(node),
  LIGHT_LC_MODE_SET: ({ isEnabled }, { node }) => {
    if (isEnabled !== node.state.lc.isEnabled) {
      node.state.activeScene.sceneNumber = 0;
      if (isEnabled) restartController(node, false, 0);
      else disableController(node);
    }
    return createModeStatus(node);
  },
  LIGHT_LC_OCCUPANCY_MODE_GET: (_, { node }) => createOccupancyModeStatus(node),
  LIGHT_LC_OCCUPANCY_MODE_SET: ({ isEnabled }, { node }) => {
    node.state.lc.isOccupancyModeOn = isEnabled;
    return createOccupancyModeStatus(node);
  },
  LIGHT_LC_ON_OFF_GET: (_, { node }) => createLightOnOffStatus(node),
  LIGHT_LC_ON_OFF_SET: ({ isOn, transitionMs }, { node, isRepeat }) => {
    if (isRepeat) return createLightOnOffStatus(node);
    if (isOn) switchControllerOn(node, transitionMs);
    else switchControllerOff(node, transitionMs);
    return createLightOnOffStatus(node);
  },
  SENSOR_STATUS: (readings, { node }) => {
    if (!node.isTelink) applySensorReadings(node, readings);
    return undefined;
  },
};

export const lcSetupServer: ModelBehaviour = {
  LIGHT_LC_PROPERTY_GET: ({ property }, { node }) => createPropertyStatus(node, property),
  LIGHT_LC_PROPERTY_SET: ({ property, value }, { node }) => {
    node.state.lc.properties[property] = value;
    node.state.activeScene.sceneNumber = 0;
    updateControllerOutput(node);
    return createPropertyStatus(node, property);
  },
};

/** Telink's controller takes its sensor input from the Sensor Client. */
export const sensorClient: ModelBehaviour = {
  SENSOR_STATUS: (readings, { node }) => {
    if (node.isTelink) applySensorReadings(node, readings);
    return undefined;
  },
};
