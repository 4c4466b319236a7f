import type { AccessMessage } from '../../../../src/mesh/messages';
import { ModelId } from '../../../../src/mesh/models';
import { createModelKey } from '../nodeState';
import type { SimulatedNode } from '../SimulatedNode';
import { createCurrentFaultStatus } from './deviceServers';
import { createCtlStatus, createLightnessStatus } from './lightServers';
import { createSensorStatus } from './sensorServer';
import { createTimePublication } from './timeServer';

type StatusSource = (node: SimulatedNode, elementIndex: number) => AccessMessage | undefined;

const PERIODIC_STATUSES = new Map<number, StatusSource>([
  [ModelId.healthServer, createCurrentFaultStatus],
  [ModelId.lightnessServer, (node, index) => createLightnessStatus(node.getElementOutput(index))],
  [ModelId.ctlServer, (node, index) => createCtlStatus(node.getElementOutput(index))],
  [ModelId.sensorServer, createSensorStatus],
  [ModelId.timeServer, createTimePublication],
]);

/** Starts, restarts or stops the model's timer, to match its publication period. */
export function startPeriodicPublication(
  node: SimulatedNode,
  elementIndex: number,
  modelId: number,
): void {
  const timerName = createModelKey(elementIndex, modelId);
  const periodMs = node.getPublication(modelId, elementIndex)?.periodMs ?? 0;
  const createStatus = PERIODIC_STATUSES.get(modelId);
  if (periodMs === 0 || createStatus === undefined) {
    node.timers.clear(timerName);
    return;
  }
  node.timers.set(timerName, node.clock.getTimeMs() + periodMs, () => {
    const status = createStatus(node, elementIndex);
    if (status) node.publish(elementIndex, modelId, status);
    startPeriodicPublication(node, elementIndex, modelId);
  });
}
