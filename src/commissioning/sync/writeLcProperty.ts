import { getModelAddress } from '../../domain/capabilities';
import { ModelId } from '../../mesh/models';
import type { LcProperty } from '../../mesh/tables/lighting';
import { createLcPropertyKey } from '../planner/lightControl';
import { assertValue } from './confirmation';
import type { DeviceLink } from './settingKind';

/**
 * A late status of the previous, retransmitted request for `property` looks like the reply, so a Set
 * counts as refused only when a second reply differs too.
 */
export async function writeLcProperty(
  { device, request }: DeviceLink,
  params: { property: LcProperty; value: number },
): Promise<void> {
  const dst = getModelAddress(device, ModelId.lcServer);
  const message = { dst, opcode: 'LIGHT_LC_PROPERTY_SET', params } as const;
  let reply = await request(message);
  if (reply.params.value !== params.value) reply = await request(message);
  assertValue(createLcPropertyKey(params.property), params.value, reply.params.value);
}
