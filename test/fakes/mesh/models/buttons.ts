import { ModelId, VENDOR_MODEL_ID } from '../../../../src/mesh/models';
import type { ButtonAction } from '../../../../src/mesh/tables/vendor';
import type { SimulatedNode } from '../SimulatedNode';
import type { ModelBehaviour } from './behaviour';

const DIM_STEP_LEVEL = 10;

function getButtonElementIndex(node: SimulatedNode, button: number): number {
  const elementIndex = node.buttonElementIndexes[button - 1];
  if (elementIndex !== undefined) return elementIndex;
  throw new RangeError(`button must be 1..${node.buttonCount}, got ${button}`);
}

/** Without the vendor model, a button toggles; if only its Level Client publishes, it dims. */
function getButtonAction(node: SimulatedNode, button: number): ButtonAction {
  if (node.hasModel(VENDOR_MODEL_ID)) return node.state.buttonActions[button]?.action ?? 'none';
  if (node.getPublication(ModelId.onOffClient, getButtonElementIndex(node, button)))
    return 'toggle';
  return button % 2 === 1 ? 'dimUp' : 'dimDown';
}

function publishOnOff(node: SimulatedNode, button: number, isOn: boolean): void {
  node.state.buttonTargetsOn[button] = isOn;
  node.publish(getButtonElementIndex(node, button), ModelId.onOffClient, {
    opcode: 'ON_OFF_SET',
    params: { isOn },
  });
}

export function runButtonAction(node: SimulatedNode, button: number): void {
  const elementIndex = getButtonElementIndex(node, button);
  const action = getButtonAction(node, button);
  switch (action) {
    case 'toggle':
      // The replies update buttonTargetsOn before publish returns.
      node.publish(elementIndex, ModelId.onOffClient, { opcode: 'ON_OFF_GET', params: {} });
      publishOnOff(node, button, !node.state.buttonTargetsOn[button]);
      break;
    case 'on':
    case 'off':
      publishOnOff(node, button, action === 'on');
      break;
    case 'dimUp':
    case 'dimDown': {
      const params = { deltaLevel: action === 'dimUp' ? DIM_STEP_LEVEL : -DIM_STEP_LEVEL };
      node.publish(elementIndex, ModelId.levelClient, { opcode: 'LEVEL_DELTA_SET', params });
      break;
    }
    case 'recall': {
      const params = { sceneNumber: node.state.buttonActions[button]?.sceneNumber ?? 0 };
      node.publish(elementIndex, ModelId.sceneClient, { opcode: 'SCENE_RECALL', params });
      break;
    }
    case 'none':
      break;
  }
}

export const onOffClient: ModelBehaviour = {
  ON_OFF_STATUS: ({ isOn, targetIsOn }, { node, elementIndex }) => {
    const button = node.buttonElementIndexes.indexOf(elementIndex) + 1;
    node.state.buttonTargetsOn[button] = targetIsOn ?? isOn;
    return undefined;
  },
};
