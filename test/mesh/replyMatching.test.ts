import type { IncomingMessage, Message, RequestMessage } from '../../src/mesh/messages';
import { isReplyTo } from '../../src/mesh/replyMatching';
import { FIRMWARE_EXCHANGES } from '../bluetooth/access/firmwareExchanges';

const NODE_ADDRESS = 1;
const PHONE_ADDRESS = 0x7fff;

function checkReply(request: Message, status: Message, src = NODE_ADDRESS) {
  const incoming: IncomingMessage = { ...status, src, dst: PHONE_ADDRESS };
  return isReplyTo({ ...request, dst: NODE_ADDRESS } as RequestMessage, incoming);
}

const binding = { elementAddress: 1, modelId: 0x1303, appKeyIndex: 0 };
const subscription = { elementAddress: 1, modelId: 0x1303, address: 0xc000 };

it.each(FIRMWARE_EXCHANGES)('accepts the recorded reply to $name', ({ request, reply }) => {
  expect(checkReply(request.message, reply.message)).toBe(true);
});

it('rejects the right status from another node', () => {
  const status = { opcode: 'ON_OFF_STATUS', params: { isOn: true } } as const;

  expect(checkReply({ opcode: 'ON_OFF_GET', params: {} }, status, NODE_ADDRESS + 1)).toBe(false);
});

it.each<[string, Message, Message]>([
  [
    'opcode',
    { opcode: 'LIGHT_LC_ON_OFF_GET', params: {} },
    { opcode: 'ON_OFF_STATUS', params: { isOn: true } },
  ],
  [
    'model',
    { opcode: 'CONFIG_MODEL_APP_BIND', params: binding },
    { opcode: 'CONFIG_MODEL_APP_STATUS', params: { ...binding, status: 0, modelId: 0x1300 } },
  ],
  [
    'element',
    { opcode: 'CONFIG_MODEL_APP_BIND', params: binding },
    { opcode: 'CONFIG_MODEL_APP_STATUS', params: { ...binding, status: 0, elementAddress: 2 } },
  ],
  [
    'application key',
    { opcode: 'CONFIG_MODEL_APP_BIND', params: binding },
    { opcode: 'CONFIG_MODEL_APP_STATUS', params: { ...binding, status: 0, appKeyIndex: 1 } },
  ],
  [
    'group address',
    { opcode: 'CONFIG_SUBSCRIPTION_ADD', params: subscription },
    {
      opcode: 'CONFIG_SUBSCRIPTION_STATUS',
      params: { ...subscription, status: 0, address: 0xc001 },
    },
  ],
  [
    'Light LC property',
    { opcode: 'LIGHT_LC_PROPERTY_GET', params: { property: 'runLevel' } },
    { opcode: 'LIGHT_LC_PROPERTY_STATUS', params: { property: 'standbyLevel', value: 0 } },
  ],
  [
    'sensor property',
    { opcode: 'SENSOR_GET', params: { property: 'lux' } },
    { opcode: 'SENSOR_STATUS', params: { motionPct: 100 } },
  ],
  [
    'stored scene',
    { opcode: 'SCENE_STORE', params: { sceneNumber: 2 } },
    { opcode: 'SCENE_REGISTER_STATUS', params: { status: 0, currentScene: 1, sceneNumbers: [1] } },
  ],
  [
    'deleted scene',
    { opcode: 'SCENE_DELETE', params: { sceneNumber: 2 } },
    { opcode: 'SCENE_REGISTER_STATUS', params: { status: 0, currentScene: 0, sceneNumbers: [2] } },
  ],
  [
    'button',
    { opcode: 'BUTTON_ACTION_GET', params: { button: 2 } },
    { opcode: 'BUTTON_ACTION_STATUS', params: { button: 1, action: 'on', sceneNumber: 0 } },
  ],
])('rejects a status for another %s', (_, request, status) => {
  expect(checkReply(request, status)).toBe(false);
});
