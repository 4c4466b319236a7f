import { type Composition, ModelId } from '../../../src/mesh/models';
import { createComposition, type NodeKind, type NodeSpecification } from './nodeKinds';

/** The immutable properties of a node: its identity, firmware and models. */
export class NodeProduct {
  readonly uuid: string;
  readonly name: string;
  readonly kind: NodeKind;
  readonly isTelink: boolean;
  readonly composition: Composition;
  readonly isLight: boolean;
  readonly hasSensor: boolean;
  readonly buttonCount: number;

  constructor(readonly specification: NodeSpecification) {
    this.uuid = specification.uuid;
    this.name = specification.name;
    this.kind = specification.kind;
    this.isTelink = specification.firmware === 'telink';
    this.composition = createComposition(specification);
    this.isLight = this.hasModel(ModelId.onOffServer);
    this.hasSensor = this.hasModel(ModelId.sensorServer);
    this.buttonCount = this.composition.elements.filter(({ sigModelIds }) =>
      sigModelIds.includes(ModelId.onOffClient),
    ).length;
  }

  get requiresOob(): boolean {
    return this.specification.requiresOob;
  }

  /** Looks on every element when `elementIndex` is left out. */
  hasModel(modelId: number, elementIndex?: number): boolean {
    if (elementIndex === undefined) return this.findElementIndex(modelId) >= 0;
    const element = this.composition.elements[elementIndex];
    const modelIds = modelId > 0xffff ? element?.vendorModelIds : element?.sigModelIds;
    return modelIds?.includes(modelId) ?? false;
  }

  /** The first element that has the model; -1 for none. */
  findElementIndex(modelId: number): number {
    return this.composition.elements.findIndex((_, index) => this.hasModel(modelId, index));
  }
}
