import type { AccessMessage } from '../../../../src/mesh/messages';
import type { MeshTime } from '../../../../src/mesh/tables/sceneAndTime';
import type { SimulatedNode } from '../SimulatedNode';
import type { ModelBehaviour } from './behaviour';
import { startScheduleTimer } from './schedulerServers';

const ZONE_CHANGE_TIMER = 'zoneChange';

/** Sets the timers that depend on the node's time: the zone change and the schedule. */
export function startTimeTimers(node: SimulatedNode): void {
  const { state } = node;
  const { time, zoneChange } = state;
  node.timers.clear(ZONE_CHANGE_TIMER);
  if (time && zoneChange && !node.isTelink) {
    node.timers.set(ZONE_CHANGE_TIMER, zoneChange.changeTimeMs - time.errorMs, () => {
      time.utcOffsetMinutes = zoneChange.newUtcOffsetMinutes;
      state.zoneChange = null;
      node.outputs.forEach(startScheduleTimer);
    });
  }
  node.outputs.forEach(startScheduleTimer);
}

function setTime(node: SimulatedNode, time: MeshTime): void {
  const { timeMs, isAuthority, taiUtcDeltaS, utcOffsetMinutes } = time;
  const errorMs = Math.round(timeMs - node.clock.getTimeMs());
  node.state.time = { errorMs, isAuthority, taiUtcDeltaS, utcOffsetMinutes };
  startTimeTimers(node);
}

function createTimeStatus({ state, clock }: SimulatedNode): AccessMessage {
  if (state.time === null) return { opcode: 'TIME_STATUS', params: { time: null } };
  const { errorMs, ...fields } = state.time;
  const time = { ...fields, timeMs: clock.getTimeMs() + errorMs, uncertaintyMs: 0 };
  return { opcode: 'TIME_STATUS', params: { time } };
}

export function createTimePublication(node: SimulatedNode): AccessMessage | undefined {
  const { time, timeRole } = node.state;
  const canPublish = node.isTelink || timeRole === 'authority' || timeRole === 'relay';
  return time && canPublish ? createTimeStatus(node) : undefined;
}

function acceptsTimeStatus({ state, isTelink }: SimulatedNode, time: MeshTime): boolean {
  // Simulated clocks do not drift, so a node that has a time gains nothing from a neighbour's.
  if (state.time !== null) return false;
  const hasReceivingRole = state.timeRole === 'relay' || state.timeRole === 'client';
  return isTelink || (hasReceivingRole && time.isAuthority);
}

function createZoneStatus({ state }: SimulatedNode): AccessMessage {
  const utcOffsetMinutes = state.time?.utcOffsetMinutes ?? 0;
  const change = state.zoneChange ?? { newUtcOffsetMinutes: 0, changeTimeMs: null };
  return { opcode: 'TIME_ZONE_STATUS', params: { utcOffsetMinutes, ...change } };
}

function createRoleStatus({ state }: SimulatedNode): AccessMessage {
  return { opcode: 'TIME_ROLE_STATUS', params: { role: state.timeRole } };
}

export const timeServer: ModelBehaviour = {
  TIME_GET: (_, { node }) => createTimeStatus(node),
  TIME_ZONE_GET: (_, { node }) => createZoneStatus(node),
  TIME_STATUS: ({ time }, { node }) => {
    if (time && acceptsTimeStatus(node, time)) setTime(node, { ...time, isAuthority: false });
    return undefined;
  },
};

export const timeSetupServer: ModelBehaviour = {
  TIME_SET: (time, { node }) => {
    setTime(node, time);
    return createTimeStatus(node);
  },
  TIME_ZONE_SET: ({ newUtcOffsetMinutes, changeTimeMs }, { node }) => {
    node.state.zoneChange = changeTimeMs === null ? null : { newUtcOffsetMinutes, changeTimeMs };
    const status = createZoneStatus(node);
    // Telink applies the new offset right after its reply, and never at `changeTimeMs`.
    if (node.isTelink && node.state.time) node.state.time.utcOffsetMinutes = newUtcOffsetMinutes;
    startTimeTimers(node);
    return status;
  },
  TIME_ROLE_GET: (_, { node }) => createRoleStatus(node),
  TIME_ROLE_SET: ({ role }, { node }) => {
    node.state.timeRole = role;
    return createRoleStatus(node);
  },
};
