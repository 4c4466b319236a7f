import { ModelId } from '../../src/mesh/models';
import { BleBench } from '../bluetooth/BleBench';

function bindModel(bench, node, modelId) {
  const params = { elementAddress: node.address, modelId, appKeyIndex: 0 };
  return bench.transport.request({ dst: node.address, opcode: 'CONFIG_MODEL_APP_BIND', params });
}

test("leaves a bind pending when another model's status arrives again", async () => {
  const bench = new BleBench();
  const node = bench.addFixture();
  await bench.connect();
  bench.radio.duplicateStatuses('CONFIG_MODEL_APP_STATUS', 300);
  await bench.resolvePromise(bindModel(bench, node, ModelId.onOffServer));
  node.addFault({ effect: 'ignore', opcode: 'CONFIG_MODEL_APP_BIND' });

  const secondBind = bindModel(bench, node, ModelId.ctlServer);

  await expect(bench.resolvePromise(secondBind)).rejects.toMatchObject({ code: 'timeout' });
  expect(bench.messages.map(({ params }) => params.modelId)).toEqual([
    ModelId.onOffServer,
    ModelId.onOffServer,
  ]);
});

test('does not take a publication for the reply to a request', async () => {
  const bench = new BleBench();
  const node = bench.addFixture();
  bench.nodes.setPublication(node, ModelId.sensorServer, 0xc000);
  await bench.connect();
  node.addFault({ effect: 'ignore', opcode: 'SENSOR_GET' });

  const request = bench.transport.request({ dst: node.address, opcode: 'SENSOR_GET', params: {} });
  node.triggerMotion();

  await expect(bench.resolvePromise(request)).rejects.toMatchObject({ code: 'timeout' });
  expect(bench.messages[0]).toMatchObject({ opcode: 'SENSOR_STATUS', dst: 0xc000 });
});
