import type { ButtonPress } from '../../../src/commissioning/buttons/buttonPress';
import type { ListeningPhase } from '../../../src/commissioning/buttons/ButtonListener';
import type { NodeKind, NodeOptions } from '../../fakes/mesh/nodeKinds';
import type { SimulatedNode } from '../../fakes/mesh/SimulatedNode';
import { createTestSite, findDevice, type TestSiteOptions } from '../../support/testSite';

const FADE_MS = 10_000;

/** A zone whose rooms each have one light and one keypad. */
export function createKeypadSite(transport: TestSiteOptions['transport'] = 'fake') {
  const site = createTestSite({ transport });
  const phone = site.createPhoneWithZone();

  async function addRoom(name: string, kind: NodeKind, options?: NodeOptions) {
    const light = site.mesh.addNode('fixture', { room: name });
    const keypad = site.mesh.addNode(kind, { room: name, ...options });
    const groupId = await site.commissionGroup(phone, name, [light, keypad]);
    return { light, keypad, groupId };
  }

  async function addKeypad(groupId: string): Promise<SimulatedNode> {
    const keypad = site.mesh.addNode('sceneKeypad');
    await site.addDevices(phone, [keypad], groupId);
    return keypad;
  }

  function createScene(level: number, ...groupIds: string[]): string {
    const entries = groupIds.map((groupId) => ({ groupId, level, cctK: 3000 }));
    return phone.session.scenes.create({ name: `Level ${level}`, entries });
  }

  function startListening(keypad: SimulatedNode, commands: 'scenes' | 'all' = 'scenes') {
    const controller = new AbortController();
    const phases: ListeningPhase[] = [];
    const result = phone.session.switches.listener.waitForPress(findDevice(phone, keypad).id, {
      commands,
      signal: controller.signal,
      onPhase: (phase) => phases.push(phase),
    });
    const waitUntilListening = () => site.clock.waitUntil(() => phases.includes('listening'));
    return { controller, phases, result, waitUntilListening };
  }

  async function hearPress(
    keypad: SimulatedNode,
    button: number,
    commands?: 'all',
  ): Promise<ButtonPress | null> {
    const { result, waitUntilListening } = startListening(keypad, commands);
    await waitUntilListening();
    keypad.pressButton(button);
    return site.clock.resolvePromise(result);
  }

  /** Binds the scene to what the next press of the button sends, as the user does. */
  async function learnScene(keypad: SimulatedNode, button: number, sceneId: string): Promise<void> {
    const press = await hearPress(keypad, button);
    if (!press?.sceneNumber) throw new Error(`No scene number was heard from button ${button}`);
    const switchDeviceId = findDevice(phone, keypad).id;
    const { sceneNumber } = press;
    phone.session.switches.bindScene({
      switchDeviceId,
      button: press.button,
      sceneNumber,
      sceneId,
    });
    await site.waitForSync(phone);
  }

  /** Returns the level of each of `lights` after the press. */
  async function pressButton(
    keypad: SimulatedNode,
    button: number,
    ...lights: SimulatedNode[]
  ): Promise<number[]> {
    keypad.pressButton(button);
    await site.clock.advanceTime(FADE_MS);
    return lights.map((light) => light.getLight().level);
  }

  return {
    site,
    phone,
    addRoom,
    addKeypad,
    createScene,
    startListening,
    hearPress,
    learnScene,
    pressButton,
  };
}

export function listSceneNumbers(light: SimulatedNode): number[] {
  return Object.keys(light.output.state.scenes).map(Number);
}

export async function createOffice(kind: NodeKind, options?: NodeOptions) {
  const keypads = createKeypadSite();
  return { ...keypads, ...(await keypads.addRoom('Office', kind, options)) };
}
