import { getModelAddress } from '../../domain/capabilities';
import { ModelId } from '../../mesh/models';
import type { TimeRole } from '../../mesh/tables/sceneAndTime';
import { assertSuccess, assertValue } from '../sync/confirmation';
import type { DeviceLink, SettingKind } from '../sync/settingKind';

export const TIME_ROLE_KEY = 'timeRole';
/** Its value is the publish address. */
export const TIME_PUBLICATION_KEY = 'timePublication';

const TIME_PUBLICATION_PERIOD_MS = 10 * 60_000;
/** Time Status is not relayed (Mesh Model 1.1, section 5.3.1.2.2), so it cannot flood the mesh. */
const SINGLE_HOP_TTL = 0;
const UNASSIGNED_ADDRESS = 0;

export const timeRoleKind: SettingKind = {
  name: TIME_ROLE_KEY,
  phase: 'time',
  async write({ device, request }, { key, value }) {
    const dst = getModelAddress(device, ModelId.timeSetupServer);
    const params = { role: value as TimeRole };
    assertValue(key, value, (await request({ dst, opcode: 'TIME_ROLE_SET', params })).params.role);
  },
  async read({ device, request }) {
    const dst = getModelAddress(device, ModelId.timeSetupServer);
    return (await request({ dst, opcode: 'TIME_ROLE_GET', params: {} })).params.role;
  },
};

function getTimeServer({ device }: DeviceLink): { elementAddress: number; modelId: number } {
  const modelId = ModelId.timeServer;
  return { elementAddress: getModelAddress(device, modelId), modelId };
}

async function setTimePublication(link: DeviceLink, publishAddress: number): Promise<void> {
  const params = {
    ...getTimeServer(link),
    publishAddress,
    appKeyIndex: link.context.document.data.zone.appKeyIndex,
    ttl: SINGLE_HOP_TTL,
    periodMs: publishAddress === UNASSIGNED_ADDRESS ? 0 : TIME_PUBLICATION_PERIOD_MS,
    retransmitCount: 0,
    retransmitIntervalMs: 50,
  };
  const dst = link.device.unicastAddress;
  const reply = await link.request({ dst, opcode: 'CONFIG_PUBLICATION_SET', params });
  assertSuccess(TIME_PUBLICATION_KEY, reply);
}

export const timePublicationKind: SettingKind = {
  name: TIME_PUBLICATION_KEY,
  phase: 'publication',
  undoneValue: UNASSIGNED_ADDRESS,
  write: (link, { value }) => setTimePublication(link, Number(value)),
  async read(link) {
    const dst = link.device.unicastAddress;
    const params = getTimeServer(link);
    const reply = await link.request({ dst, opcode: 'CONFIG_PUBLICATION_GET', params });
    return reply.params.publishAddress;
  },
  undo: (link) => setTimePublication(link, UNASSIGNED_ADDRESS),
};
