import { compareStructural } from 'mobx';

import type { DevicePlan } from '../../domain/planning/DevicePlan';
import type { Device } from '../../domain/records/schemas';
import { MeshError } from '../../mesh/errors';
import type { Opcode, ReplyTo } from '../../mesh/messages';
import type { MeshTransport, RequestOptions } from '../../mesh/transport';
import type { ZoneContext } from '../zoneContext';

/** A device, and the way to it. Every request rejects with a `MeshError` when it gets no answer. */
export interface DeviceLink {
  readonly context: ZoneContext;
  readonly device: Device;
  /** `transport.request` with the priority and the abort signal of the caller. */
  readonly request: MeshTransport['request'];
}

export interface PlannedLink extends DeviceLink {
  readonly plan: DevicePlan;
}

export function createDeviceLink(
  context: ZoneContext,
  device: Device,
  options?: RequestOptions,
): DeviceLink {
  return {
    context,
    device,
    request: (message, overrides) =>
      context.transport.request(message, { ...options, ...overrides }),
  };
}

/** The link to the models of one element, for a model that the device has more than once. */
export function narrowToElement(link: DeviceLink, elementAddress: number): DeviceLink {
  const elementIndexes = [elementAddress - link.device.node.unicastAddress];
  return { ...link, device: { ...link.device, elementIndexes } };
}

/** Sends each distinct request once. For a series of reads, several of which one status answers. */
export function cacheReplies<Link extends DeviceLink>(link: Link): Link {
  const replies = new Map<string, Promise<unknown>>();
  const request: DeviceLink['request'] = (message, options) => {
    const key = JSON.stringify(message);
    if (!replies.has(key)) replies.set(key, link.request(message, options));
    return replies.get(key) as Promise<ReplyTo<typeof message>>;
  };
  return { ...link, request };
}

export function assertSuccess({
  opcode,
  params,
}: {
  opcode: Opcode;
  params: { status: number };
}): void {
  if (params.status !== 0) throw new MeshError('refused', `${opcode} has status=${params.status}`);
}

export function assertValue<Value>(name: string, expected: Value, actual: Value): void {
  if (compareStructural(actual, expected)) return;
  const values = `expected=${JSON.stringify(expected)}, actual=${JSON.stringify(actual)}`;
  throw new MeshError('refused', `Device holds another ${name}: ${values}`);
}
