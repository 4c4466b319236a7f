import type { AccessMessage } from '../../../../src/mesh/messages';
import { ConfigStatus } from '../../../../src/mesh/tables/configuration';
import type { SimulatedNode } from '../SimulatedNode';
import type { ModelBehaviour } from './behaviour';

function createPublicationStatus({ state }: SimulatedNode): AccessMessage {
  const params = { status: ConfigStatus.success, ...state.heartbeatPublication };
  return { opcode: 'CONFIG_HEARTBEAT_PUBLICATION_STATUS', params };
}

function createSubscriptionStatus({ state }: SimulatedNode): AccessMessage {
  const counts = { countLog: 0, minHops: 0x7f, maxHops: 0 };
  const params = { status: ConfigStatus.success, ...state.heartbeatSubscription, ...counts };
  return { opcode: 'CONFIG_HEARTBEAT_SUBSCRIPTION_STATUS', params };
}

/** The Configuration Server's Heartbeat states. */
export const heartbeatServer: ModelBehaviour = {
  CONFIG_HEARTBEAT_PUBLICATION_GET: (_, { node }) => createPublicationStatus(node),
  CONFIG_HEARTBEAT_PUBLICATION_SET: (params, { node }) => {
    node.state.heartbeatPublication = params;
    return createPublicationStatus(node);
  },
  CONFIG_HEARTBEAT_SUBSCRIPTION_GET: (_, { node }) => createSubscriptionStatus(node),
  CONFIG_HEARTBEAT_SUBSCRIPTION_SET: (params, { node }) => {
    node.state.heartbeatSubscription = params;
    return createSubscriptionStatus(node);
  },
};
