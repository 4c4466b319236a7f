import type { AccessMessage } from '../../../../src/mesh/messages';
import { ModelId } from '../../../../src/mesh/models';
import type { SensorProperty, SensorStatus } from '../../../../src/mesh/tables/sensor';
import type { SimulatedNode } from '../SimulatedNode';
import type { ModelBehaviour } from './behaviour';

const MOTION_HOLD_MS = 5000;

function listProperties(node: SimulatedNode, elementIndex: number): SensorProperty[] {
  return node.specification.elements[elementIndex]?.sensorProperties ?? [];
}

/** Telink marshals its readings in format B (sensors_model.c). */
function readMotion({ room, state, clock, isTelink }: SimulatedNode): SensorStatus {
  const motionPct = room.isOccupied || clock.getTimeMs() < state.motionUntilMs ? 100 : 0;
  return isTelink ? { motionPct, isMotionInFormatB: true } : { motionPct };
}

function readLux(node: SimulatedNode): number | null {
  const isUnknown = node.specification.isLuxUnknownWhileLit && node.getLight().level > 0;
  return isUnknown ? null : node.room.measureLux(node);
}

function readSensors(node: SimulatedNode, properties: SensorProperty[]): AccessMessage {
  const params = properties.includes('motionPct') ? readMotion(node) : {};
  if (properties.includes('lux')) params.lux = readLux(node);
  return { opcode: 'SENSOR_STATUS', params };
}

export function createSensorStatus(node: SimulatedNode, elementIndex: number): AccessMessage {
  return readSensors(node, listProperties(node, elementIndex));
}

/** Publishes the motion reading. A sensor that acts as a switch sends On for motion. */
export function publishMotion(node: SimulatedNode): void {
  const params = readMotion(node);
  for (const elementIndex of node.motionElementIndexes) {
    const status: AccessMessage = { opcode: 'SENSOR_STATUS', params };
    node.publish(elementIndex, ModelId.sensorServer, status);
    if (params.motionPct && !node.buttons.some((each) => each.elementIndex === elementIndex)) {
      const command: AccessMessage = { opcode: 'ON_OFF_SET', params: { isOn: true } };
      node.publish(elementIndex, ModelId.onOffClient, command);
    }
  }
}

export function detectMotion(node: SimulatedNode): void {
  node.state.motionUntilMs = node.clock.getTimeMs() + MOTION_HOLD_MS;
  publishMotion(node);
  node.timers.set('motionEnd', node.state.motionUntilMs, () => {
    if (!node.room.isOccupied) publishMotion(node);
  });
}

export const sensorServer: ModelBehaviour = {
  SENSOR_DESCRIPTOR_GET: (_, { node, elementIndex }) => ({
    opcode: 'SENSOR_DESCRIPTOR_STATUS',
    params: { properties: listProperties(node, elementIndex) },
  }),
  SENSOR_GET: ({ property }, { node, elementIndex }) => {
    const properties = listProperties(node, elementIndex);
    if (property === undefined) return readSensors(node, properties);
    if (properties.includes(property)) return readSensors(node, [property]);
    return { opcode: 'SENSOR_STATUS', params: { [property]: null } };
  },
};
