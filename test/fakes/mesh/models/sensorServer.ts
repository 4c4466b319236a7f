import type { AccessMessage } from '../../../../src/mesh/messages';
import { ModelId } from '../../../../src/mesh/models';
import type { SensorProperty, SensorReadings } from '../../../../src/mesh/tables/sensor';
import { listSensorKinds } from '../nodeKinds';
import type { SimulatedNode } from '../SimulatedNode';
import type { ModelBehaviour } from './behaviour';

/** Every kind of node has its motion sensor on the primary element. */
const MOTION_ELEMENT_INDEX = 0;
const MOTION_HOLD_MS = 5000;

function listProperties(node: SimulatedNode, elementIndex: number): SensorProperty[] {
  return listSensorKinds(node.kind, elementIndex).map((kind) =>
    kind === 'motion' ? 'motionPct' : 'lux',
  );
}

function readMotion({ room, state, clock }: SimulatedNode): number {
  return room.isOccupied || clock.getTimeMs() < state.motionUntilMs ? 100 : 0;
}

function readSensors(node: SimulatedNode, properties: SensorProperty[]): AccessMessage {
  const params: SensorReadings = {};
  if (properties.includes('motionPct')) params.motionPct = readMotion(node);
  if (properties.includes('lux')) params.lux = node.room.measureLux();
  return { opcode: 'SENSOR_STATUS', params };
}

export function createSensorStatus(node: SimulatedNode, elementIndex: number): AccessMessage {
  return readSensors(node, listProperties(node, elementIndex));
}

/** Publishes the motion reading. A sensor that acts as a switch sends On for motion. */
export function publishMotion(node: SimulatedNode): void {
  const motionPct = readMotion(node);
  const status: AccessMessage = { opcode: 'SENSOR_STATUS', params: { motionPct } };
  node.publish(MOTION_ELEMENT_INDEX, ModelId.sensorServer, status);
  if (motionPct > 0 && node.kind === 'batteryCeilingSensor') {
    const command: AccessMessage = { opcode: 'ON_OFF_SET', params: { isOn: true } };
    node.publish(MOTION_ELEMENT_INDEX, ModelId.onOffClient, command);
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
