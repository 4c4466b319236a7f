import { ModelId, VENDOR_MODEL_ID } from '../../../../src/mesh/models';
import type { ButtonCommand, SimulatedButton } from '../buttonFirmware';
import type { SimulatedNode } from '../SimulatedNode';
import type { ModelBehaviour } from './behaviour';

const VENDOR_STEP_LEVEL = 10;
/** 1,000 of 65,535 in each `MOVE_STEP_MS`. */
const MOVE_STEP_LEVEL = 1.53;
const MOVE_STEP_MS = 500;

function getButton(node: SimulatedNode, button: number): SimulatedButton {
  const found = node.buttons[button - 1];
  if (found !== undefined) return found;
  throw new RangeError(`button must be 1..${node.buttonCount}, got ${button}`);
}

function findVendorCommand(node: SimulatedNode, button: number): ButtonCommand | undefined {
  const { action = 'none', sceneNumber = 0 } = node.state.buttonActions[button] ?? {};
  switch (action) {
    case 'toggle':
    case 'on':
    case 'off':
      return { type: action };
    case 'dimUp':
      return { type: 'delta', deltaLevel: VENDOR_STEP_LEVEL };
    case 'dimDown':
      return { type: 'delta', deltaLevel: -VENDOR_STEP_LEVEL };
    case 'recall':
      return { type: 'recall', sceneNumbers: [sceneNumber] };
    case 'none':
      return undefined;
  }
}

/** A press if `holdMs` is 0. A button that has no command for a hold takes it as a press. */
export function runButtonAction(node: SimulatedNode, button: number, holdMs = 0): void {
  const { elementIndex, onPress, onHold = onPress } = getButton(node, button);
  const fixedCommand = holdMs > 0 ? onHold : onPress;
  const command = node.hasModel(VENDOR_MODEL_ID) ? findVendorCommand(node, button) : fixedCommand;
  if (command === undefined) return;
  const { buttonTargetsOn, buttonScenes, buttonMovedUp } = node.state;

  switch (command.type) {
    case 'toggle':
    case 'on':
    case 'off': {
      // The replies update buttonTargetsOn before publish returns.
      if (command.type === 'toggle') {
        node.publish(elementIndex, ModelId.onOffClient, { opcode: 'ON_OFF_GET', params: {} });
      }
      const isOn =
        command.type === 'toggle' ? !buttonTargetsOn[elementIndex] : command.type === 'on';
      buttonTargetsOn[elementIndex] = isOn;
      node.publish(elementIndex, ModelId.onOffClient, { opcode: 'ON_OFF_SET', params: { isOn } });
      break;
    }
    case 'alternate': {
      const isOn = !buttonMovedUp[button];
      buttonMovedUp[button] = isOn;
      node.publish(elementIndex, ModelId.onOffClient, { opcode: 'ON_OFF_SET', params: { isOn } });
      break;
    }
    case 'delta': {
      const params = { deltaLevel: command.deltaLevel };
      node.publish(elementIndex, ModelId.levelClient, { opcode: 'LEVEL_DELTA_SET', params });
      break;
    }
    case 'move': {
      const publishMove = (deltaLevel: number): void => {
        const params = { deltaLevel, transitionMs: MOVE_STEP_MS };
        node.publish(elementIndex, ModelId.levelClient, { opcode: 'LEVEL_MOVE_SET', params });
      };
      buttonMovedUp[button] = buttonMovedUp[button] === false;
      publishMove(buttonMovedUp[button] ? MOVE_STEP_LEVEL : -MOVE_STEP_LEVEL);
      node.timers.set(`release:${button}`, node.clock.getTimeMs() + holdMs, () => publishMove(0));
      break;
    }
    case 'recall': {
      const { sceneNumbers } = command;
      const nextIndex = sceneNumbers.indexOf(buttonScenes[button] ?? 0) + 1;
      const params = { sceneNumber: sceneNumbers[nextIndex % sceneNumbers.length] ?? 0 };
      buttonScenes[button] = params.sceneNumber;
      node.publish(elementIndex, ModelId.sceneClient, { opcode: 'SCENE_RECALL', params });
      break;
    }
    case 'store': {
      const params = { sceneNumber: buttonScenes[button] ?? 1 };
      node.publish(elementIndex, ModelId.sceneClient, { opcode: 'SCENE_STORE', params });
      break;
    }
  }
}

export const onOffClient: ModelBehaviour = {
  ON_OFF_STATUS: ({ isOn, targetIsOn }, { node, elementIndex }) => {
    node.state.buttonTargetsOn[elementIndex] = targetIsOn ?? isOn;
    return undefined;
  },
};
