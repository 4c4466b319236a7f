import type {
  HEARTBEAT_MESSAGES,
  HeartbeatCounts,
  HeartbeatPublication,
  HeartbeatSubscription,
} from '../../mesh/tables/heartbeat';
import {
  type Codecs,
  createUintLayout,
  emptyLayout,
  joinLayouts,
  type Layout,
  statusCodeLayout,
} from './codec';
import { netKeyIndexLayout } from './configFields';

const publicationLayout: Layout<HeartbeatPublication> = joinLayouts(
  joinLayouts(
    createUintLayout('destination', 16),
    createUintLayout('countLog', 8),
    createUintLayout('periodLog', 8),
  ),
  joinLayouts(createUintLayout('ttl', 8), createUintLayout('features', 16), netKeyIndexLayout),
);

const subscriptionLayout: Layout<HeartbeatSubscription> = joinLayouts(
  createUintLayout('source', 16),
  createUintLayout('destination', 16),
  createUintLayout('periodLog', 8),
);

const countsLayout: Layout<HeartbeatCounts> = joinLayouts(
  createUintLayout('countLog', 8),
  createUintLayout('minHops', 8),
  createUintLayout('maxHops', 8),
);

export const heartbeatCodecs: Codecs<keyof typeof HEARTBEAT_MESSAGES> = {
  CONFIG_HEARTBEAT_PUBLICATION_GET: { code: 0x8038, ...emptyLayout },
  CONFIG_HEARTBEAT_PUBLICATION_SET: { code: 0x8039, ...publicationLayout },
  CONFIG_HEARTBEAT_PUBLICATION_STATUS: {
    code: 0x06,
    ...joinLayouts(statusCodeLayout, publicationLayout),
  },
  CONFIG_HEARTBEAT_SUBSCRIPTION_GET: { code: 0x803a, ...emptyLayout },
  CONFIG_HEARTBEAT_SUBSCRIPTION_SET: { code: 0x803b, ...subscriptionLayout },
  CONFIG_HEARTBEAT_SUBSCRIPTION_STATUS: {
    code: 0x803c,
    ...joinLayouts(statusCodeLayout, subscriptionLayout, countsLayout),
  },
};
