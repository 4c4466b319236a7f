import { type Composition, ModelId } from '../../../src/mesh/models';
import { type SimulatedButton, TOGGLING_DIMMER } from './buttonFirmware';
import { createComposition, type NodeSpecification, type ProductElement } from './product';

/** The immutable properties of a node: its identity, firmware and models. */
export class NodeProduct {
  readonly uuid: string;
  readonly name: string;
  readonly isTelink: boolean;
  readonly composition: Composition;
  readonly isLight: boolean;
  /** The element at which each output starts. A node without a load has one that nothing drives. */
  readonly outputElementIndexes: number[];
  readonly motionElementIndexes: number[];
  readonly buttons: SimulatedButton[];

  constructor(readonly specification: NodeSpecification) {
    this.uuid = specification.uuid;
    this.name = specification.name;
    this.isTelink = specification.firmware === 'telink';
    this.composition = createComposition(specification);
    const loadIndexes = this.listElementIndexes(hasLoad);
    this.isLight = loadIndexes.length > 0;
    this.outputElementIndexes = [0, ...loadIndexes.slice(1)];
    this.motionElementIndexes = this.listElementIndexes(({ sensorProperties = [] }) =>
      sensorProperties.some((property) => property !== 'lux'),
    );
    this.buttons = specification.elements.flatMap(({ hasButton, buttons }, elementIndex) =>
      (buttons ?? (hasButton ? [TOGGLING_DIMMER] : [])).map((each) => ({ ...each, elementIndex })),
    );
  }

  get hasSensor(): boolean {
    return this.motionElementIndexes.length > 0;
  }

  get buttonCount(): number {
    return this.buttons.length;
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

  private listElementIndexes(isMatch: (element: ProductElement) => boolean): number[] {
    return this.specification.elements.flatMap((element, index) => (isMatch(element) ? index : []));
  }
}

/** The OnOff Server beside a Light LC Server alone belongs to that controller. */
function hasLoad({ sigModelIds }: ProductElement): boolean {
  if (sigModelIds.includes(ModelId.lightnessServer)) return true;
  return sigModelIds.includes(ModelId.onOffServer) && !sigModelIds.includes(ModelId.lcServer);
}
