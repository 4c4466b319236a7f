import type { AccessMessage } from '../../../../src/mesh/messages';
import type { SimulatedNode } from '../SimulatedNode';
import type { ModelBehaviour } from './behaviour';

const LOW_BATTERY_PCT = 20;

function createFaultStatus(
  opcode: 'HEALTH_CURRENT_STATUS' | 'HEALTH_FAULT_STATUS',
  { composition }: SimulatedNode,
  faults: number[],
): AccessMessage {
  return { opcode, params: { testId: 0, companyId: composition.companyId, faults } };
}

export function createCurrentFaultStatus(node: SimulatedNode): AccessMessage {
  return createFaultStatus('HEALTH_CURRENT_STATUS', node, node.hardware.healthFaults);
}

export const healthServer: ModelBehaviour = {
  HEALTH_ATTENTION_SET: ({ durationS }, { node }) => {
    node.startAttention(durationS);
    return { opcode: 'HEALTH_ATTENTION_STATUS', params: { durationS } };
  },
  HEALTH_FAULT_GET: ({ companyId }, { node }) => {
    if (companyId !== node.composition.companyId) return undefined;
    return createFaultStatus('HEALTH_FAULT_STATUS', node, node.hardware.registeredFaults);
  },
  // As in the nRF5 SDK's health_server.c, a fault that is still present is not registered again.
  HEALTH_FAULT_CLEAR: ({ companyId }, { node }) => {
    if (companyId !== node.composition.companyId) return undefined;
    node.hardware.registeredFaults = [];
    return createFaultStatus('HEALTH_FAULT_STATUS', node, []);
  },
};

export const batteryServer: ModelBehaviour = {
  BATTERY_GET: (_, { node }) => {
    const { batteryPct } = node.hardware;
    const isLow = batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
    return { opcode: 'BATTERY_STATUS', params: { batteryPct, isLow } };
  },
};

function createButtonStatus(node: SimulatedNode, button: number): AccessMessage {
  const setting = node.state.buttonActions[button] ?? { action: 'none', sceneNumber: 0 };
  return { opcode: 'BUTTON_ACTION_STATUS', params: { button, ...setting } };
}

function hasButton(node: SimulatedNode, button: number): boolean {
  return button >= 1 && button <= node.buttonCount;
}

export const vendorServer: ModelBehaviour = {
  BRIDGE_INFO_GET: (_, { node }) => {
    const { bridgeInfo } = node.specification;
    return bridgeInfo ? { opcode: 'BRIDGE_INFO_STATUS', params: bridgeInfo } : undefined;
  },
  BUTTON_ACTION_GET: ({ button }, { node }) =>
    hasButton(node, button) ? createButtonStatus(node, button) : undefined,
  BUTTON_ACTION_SET: ({ button, action, sceneNumber }, { node }) => {
    if (!hasButton(node, button)) return undefined;
    node.state.buttonActions[button] = { action, sceneNumber };
    return createButtonStatus(node, button);
  },
};
