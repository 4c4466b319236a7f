import { defineMessages, type WithStatus } from '../messageTable';

/** A `countLog` or `periodLog` of n stands for 2^(n-1) messages or seconds, and 0 for none. */
export interface HeartbeatPublication {
  /** 0 disables the publication. */
  destination: number;
  /** 0xff publishes without end. A status rounds the remaining count up. */
  countLog: number;
  periodLog: number;
  ttl: number;
  /** The features whose change triggers a Heartbeat, as a bit field. */
  features: number;
  netKeyIndex: number;
}

/** A node counts the Heartbeats of one source at a time. A `source` or `destination` of 0 disables it. */
export interface HeartbeatSubscription {
  source: number;
  /** The node's own primary address, or a group address. */
  destination: number;
  /** A Set with a period restarts the count. A status rounds the remaining period down. */
  periodLog: number;
}

export interface HeartbeatCounts {
  /** n stands for 2^(n-1) to 2^n - 1 received Heartbeats. */
  countLog: number;
  /** 1 is a direct link. Both are meaningless while `countLog` is 0. */
  minHops: number;
  maxHops: number;
}

/** The Configuration Server's messages about Heartbeats (Mesh Protocol 1.1, section 4.3.2). */
export const HEARTBEAT_MESSAGES = defineMessages('device', {
  CONFIG_HEARTBEAT_PUBLICATION_GET: { status: 'CONFIG_HEARTBEAT_PUBLICATION_STATUS' },
  CONFIG_HEARTBEAT_PUBLICATION_SET: {
    params: {} as HeartbeatPublication,
    status: 'CONFIG_HEARTBEAT_PUBLICATION_STATUS',
  },
  CONFIG_HEARTBEAT_PUBLICATION_STATUS: { params: {} as WithStatus & HeartbeatPublication },
  CONFIG_HEARTBEAT_SUBSCRIPTION_GET: { status: 'CONFIG_HEARTBEAT_SUBSCRIPTION_STATUS' },
  CONFIG_HEARTBEAT_SUBSCRIPTION_SET: {
    params: {} as HeartbeatSubscription,
    status: 'CONFIG_HEARTBEAT_SUBSCRIPTION_STATUS',
    matchingFields: ['source'],
  },
  CONFIG_HEARTBEAT_SUBSCRIPTION_STATUS: {
    params: {} as WithStatus & HeartbeatSubscription & HeartbeatCounts,
  },
});
