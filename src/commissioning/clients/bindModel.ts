import { assertSuccess, type DeviceLink } from './deviceLink';

/** Binds the model to the zone's application key. It is safe to repeat. */
export async function bindModel(
  { context, device, request }: DeviceLink,
  elementAddress: number,
  modelId: number,
): Promise<void> {
  const params = { elementAddress, modelId, appKeyIndex: context.document.data.zone.appKeyIndex };
  const dst = device.node.unicastAddress;
  assertSuccess(await request({ dst, opcode: 'CONFIG_MODEL_APP_BIND', params }));
}
