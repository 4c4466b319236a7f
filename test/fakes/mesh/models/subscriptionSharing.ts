import { ModelId } from '../../../../src/mesh/models';
import { createModelKey } from '../nodeState';
import type { SimulatedNode } from '../SimulatedNode';

type ModelFamilies = number[][];

const LIGHT_MODELS = [
  ModelId.onOffServer,
  ModelId.levelServer,
  ModelId.lightnessServer,
  ModelId.ctlServer,
  ModelId.ctlTemperatureServer,
];

const NORDIC_FAMILIES: ModelFamilies = [
  [
    ...LIGHT_MODELS,
    ModelId.defaultTransitionTimeServer,
    ModelId.powerOnOffServer,
    ModelId.powerOnOffSetupServer,
    ModelId.lightnessSetupServer,
    ModelId.ctlSetupServer,
    ModelId.sceneServer,
    ModelId.sceneSetupServer,
  ],
  [ModelId.lcServer, ModelId.lcSetupServer],
  [ModelId.timeServer, ModelId.timeSetupServer],
  [ModelId.schedulerServer, ModelId.schedulerSetupServer],
  [ModelId.sensorServer, ModelId.sensorSetupServer],
];

function mapToFirstMember(families: ModelFamilies): Map<number, number | undefined> {
  return new Map(families.flatMap((family) => family.map((modelId) => [modelId, family[0]])));
}

const LIST_OWNERS = {
  nordic: mapToFirstMember(NORDIC_FAMILIES),
  telink: mapToFirstMember([LIGHT_MODELS]),
};

/** True for an element whose Generic OnOff Server belongs to the Light LC Server. */
export function isControllerElement(node: SimulatedNode, elementIndex: number): boolean {
  return (
    node.hasModel(ModelId.lcServer, elementIndex) &&
    !node.hasModel(ModelId.lightnessServer, elementIndex)
  );
}

/** The key of the model's subscription list, which related models on one element share. */
export function findSubscriptionKey(
  node: SimulatedNode,
  elementIndex: number,
  modelId: number,
): string {
  const { firmware, sharesSubscriptions } = node.specification;
  if (!sharesSubscriptions) return createModelKey(elementIndex, modelId);
  if (modelId === ModelId.onOffServer && firmware === 'nordic') {
    if (isControllerElement(node, elementIndex)) {
      return createModelKey(elementIndex, ModelId.lcServer);
    }
  }
  return createModelKey(elementIndex, LIST_OWNERS[firmware].get(modelId) ?? modelId);
}
