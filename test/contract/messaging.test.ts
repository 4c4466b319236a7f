import { ModelId } from '../../src/mesh/models';
import { ConfigStatus } from '../../src/mesh/tables/configuration';
import type { SimulatedNode } from '../fakes/mesh/SimulatedNode';
import { getModelAddress } from '../fakes/mesh/testBench';
import { TransportBench } from './TransportBench';

const GROUP_ADDRESS = 0xc001;
const LIGHT_MODEL_IDS = [
  ModelId.ctlServer,
  ModelId.levelServer,
  ModelId.lcServer,
  ModelId.lcSetupServer,
  ModelId.sensorServer,
];

describe.each(['fake', 'ios', 'android'] as const)('MeshTransport (%s)', (kind) => {
  let bench: TransportBench;
  let nearNode: SimulatedNode;
  let farNode: SimulatedNode;

  beforeEach(async () => {
    bench = new TransportBench(kind);
    nearNode = await bench.addNode('fixture', LIGHT_MODEL_IDS);
    farNode = await bench.addNode('fixture', LIGHT_MODEL_IDS, { hopCount: 3 });
    // After Node Identity has ended, only the near node can be the proxy.
    bench.transport.setForeground(false);
    await bench.clock.advanceTime(60_000);
    bench.transport.setForeground(true);
    await bench.waitUntilConnected();
  });

  const createCtlGet = (node: SimulatedNode) =>
    ({ dst: node.address, opcode: 'LIGHT_CTL_GET', params: {} }) as const;
  const createCtlSet = (dst: number) =>
    ({ dst, opcode: 'LIGHT_CTL_SET', params: { level: 60, cctK: 3000, transitionMs: 0 } }) as const;

  describe('request', () => {
    it('applies a Set and resolves with its status', async () => {
      const reply = await bench.request(createCtlSet(farNode.address));

      expect(reply).toMatchObject({
        src: farNode.address,
        opcode: 'LIGHT_CTL_STATUS',
        params: { level: 60, cctK: 3000 },
      });
      expect(farNode.getLight()).toMatchObject({ level: 60, cctK: 3000 });
    });

    it('resolves with a status that takes several segments', async () => {
      const reply = await bench.request({
        dst: farNode.address,
        opcode: 'CONFIG_COMPOSITION_GET',
        params: { page: 0 },
      });

      expect(reply.params.composition).toEqual(farNode.composition);
    });

    it('resolves with a status that refuses the request', async () => {
      const params = {
        elementAddress: farNode.address,
        modelId: ModelId.sceneClient,
        appKeyIndex: 0,
      };

      const reply = await bench.request({
        dst: farNode.address,
        opcode: 'CONFIG_MODEL_APP_BIND',
        params,
      });

      expect(reply.params.status).toBe(ConfigStatus.invalidModel);
    });

    it('retransmits when the request is lost', async () => {
      farNode.addFault({ effect: 'ignore', count: 2 });

      await expect(bench.request(createCtlGet(farNode))).resolves.toMatchObject({
        opcode: 'LIGHT_CTL_STATUS',
      });
    });

    it('applies a Set once when its status is lost', async () => {
      await bench.request(createCtlSet(farNode.address));
      farNode.addFault({ effect: 'dropReply', count: 1 });

      await bench.request({
        dst: farNode.address,
        opcode: 'LEVEL_DELTA_SET',
        params: { deltaLevel: 10, transitionMs: 0 },
      });

      expect(farNode.getLight().level).toBe(70);
    });

    it('rejects with timeout after 10 s without a status', async () => {
      farNode.cutPower();
      const startMs = bench.clock.getTimeMs();

      await expect(bench.request(createCtlGet(farNode))).rejects.toMatchObject({ code: 'timeout' });

      expect((bench.clock.getTimeMs() - startMs) / 1000).toBeCloseTo(10, 0);
    });

    it('rejects with timeout when the model is not bound', async () => {
      const request = bench.request(
        { dst: farNode.address, opcode: 'SCENE_GET', params: {} },
        { timeoutMs: 2000 },
      );

      await expect(request).rejects.toMatchObject({ code: 'timeout' });
    });

    it('rejects with cancelled when its signal aborts', async () => {
      farNode.cutPower();
      const controller = new AbortController();
      bench.clock.startTimer(500, () => controller.abort());

      await expect(
        bench.request(createCtlGet(farNode), { signal: controller.signal }),
      ).rejects.toMatchObject({ code: 'cancelled' });
    });

    it('answers a request to one node while another node does not respond', async () => {
      farNode.cutPower();
      const unansweredRequest = bench.transport
        .request(createCtlGet(farNode))
        .catch(() => 'unresponsive node');
      const answeredRequest = bench.transport
        .request(createCtlGet(nearNode))
        .then(() => 'live node');

      expect(
        await bench.clock.resolvePromise(Promise.race([unansweredRequest, answeredRequest])),
      ).toBe('live node');
    });

    it('answers each of 40 simultaneous requests with its own status, at 10% loss', async () => {
      bench.phone.setLossRate(0.1);
      const addresses = Array.from({ length: 20 }, (_, index) => GROUP_ADDRESS + index);
      const requests = [nearNode, farNode].flatMap(({ address: dst }) =>
        addresses.map((address) =>
          bench.transport.request({
            dst,
            opcode: 'CONFIG_SUBSCRIPTION_ADD',
            params: { elementAddress: dst, modelId: ModelId.ctlServer, address },
          }),
        ),
      );

      const replies = await bench.clock.resolvePromise(Promise.all(requests));

      expect(replies.map(({ params }) => params.address)).toEqual([...addresses, ...addresses]);
    });

    it('confirms SENSOR_CFG_SET with the values that the controller holds', async () => {
      const params = { timeoutS: 900, vacancyLevel: 10, disableMotion: true };

      const reply = await bench.request({
        dst: getModelAddress(farNode, ModelId.lcServer),
        opcode: 'SENSOR_CFG_SET',
        params,
      });

      expect(reply).toMatchObject({ opcode: 'SENSOR_CFG_STATUS', params });
      expect(farNode.output.state.lc).toMatchObject({
        isOccupancyModeOn: false,
        properties: { runTimeMs: 900_000, standbyLevel: 10 },
      });
    });

    it('leaves alone what SENSOR_CFG_SET leaves out', async () => {
      const dst = getModelAddress(farNode, ModelId.lcServer);
      await bench.request({ dst, opcode: 'SENSOR_CFG_SET', params: { disableMotion: false } });

      await bench.request({ dst, opcode: 'SENSOR_CFG_SET', params: { timeoutS: 60 } });

      expect(farNode.getLight().isOccupancyModeOn).toBe(true);
    });

    it('resolves a Node Reset of the proxy itself', async () => {
      const reply = await bench.request({
        dst: nearNode.address,
        opcode: 'CONFIG_NODE_RESET',
        params: {},
      });

      expect([reply.opcode, nearNode.isProvisioned]).toEqual(['CONFIG_NODE_RESET_STATUS', false]);
    });
  });

  describe('send', () => {
    async function sendToGroup() {
      await bench.clock.resolvePromise(bench.transport.send(createCtlSet(GROUP_ADDRESS)));
      await bench.clock.advanceTime(1000);
    }

    it('reaches the subscribers of a group and no other node', async () => {
      await bench.subscribe(farNode, ModelId.ctlServer, GROUP_ADDRESS);

      await sendToGroup();

      expect([farNode.getLight().level, nearNode.getLight().level]).toEqual([60, 0]);
    });

    it('asks for no status', async () => {
      await bench.subscribe(farNode, ModelId.ctlServer, GROUP_ADDRESS);
      const messages = bench.collectMessages();

      await sendToGroup();

      expect(messages).toEqual([]);
    });
  });

  describe('onMessage', () => {
    it('reports the reply to a request once', async () => {
      const messages = bench.collectMessages();

      await bench.request(createCtlGet(farNode));
      await bench.clock.advanceTime(3000);

      expect(messages).toMatchObject([{ src: farNode.address, opcode: 'LIGHT_CTL_STATUS' }]);
    });

    it('reports a publication to a group', async () => {
      const params = {
        elementAddress: farNode.address,
        modelId: ModelId.sensorServer,
        publishAddress: GROUP_ADDRESS,
        appKeyIndex: 0,
        ttl: 5,
        periodMs: 0,
        retransmitCount: 0,
        retransmitIntervalMs: 50,
      };
      await bench.request({ dst: farNode.address, opcode: 'CONFIG_PUBLICATION_SET', params });
      const messages = bench.collectMessages();

      farNode.triggerMotion();
      await bench.clock.advanceTime(1000);

      expect(messages).toMatchObject([
        { src: farNode.address, dst: GROUP_ADDRESS, opcode: 'SENSOR_STATUS' },
      ]);
    });

    it('reports another phone’s command', async () => {
      await bench.addNode('fixture');
      const otherTransport = await bench.connectOtherPhone();
      const messages = bench.collectMessages();

      await bench.clock.resolvePromise(otherTransport.send(createCtlSet(GROUP_ADDRESS)));
      await bench.clock.advanceTime(1000);

      expect(messages).toMatchObject([createCtlSet(GROUP_ADDRESS)]);
    });
  });
});
