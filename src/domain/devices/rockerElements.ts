import { type Composition, type CompositionElement, ModelId } from '../../mesh/models';
import { ENOCEAN_PROXY_MODEL_ID } from '../../mesh/tables/enOcean';

export const ROCKER_MODEL_IDS: number[] = [ModelId.onOffClient, ModelId.levelClient];

function hasProxyModel({ vendorModelIds }: CompositionElement): boolean {
  return vendorModelIds.includes(ENOCEAN_PROXY_MODEL_ID);
}

function isSecondRocker(element: CompositionElement | undefined): boolean {
  if (element === undefined || hasProxyModel(element)) return false;
  return ROCKER_MODEL_IDS.every((modelId) => element.sigModelIds.includes(modelId));
}

/**
 * The element indexes of each EnOcean proxy model: its own element, which publishes for rocker B,
 * and the next one if that publishes for rocker A.
 */
export function listRockerElements({ elements }: Composition): [number, ...number[]][] {
  return elements.flatMap((element, index): [number, ...number[]][] => {
    if (!hasProxyModel(element)) return [];
    return [isSecondRocker(elements[index + 1]) ? [index, index + 1] : [index]];
  });
}

/** The composition without the clients that publish for a kinetic switch, and not for the node. */
export function omitRockerClients(composition: Composition): Composition {
  const rockerIndexes = listRockerElements(composition).flat();
  const elements = composition.elements.map((element, index) => {
    if (!rockerIndexes.includes(index)) return element;
    const sigModelIds = element.sigModelIds.filter((id) => !ROCKER_MODEL_IDS.includes(id));
    return { ...element, sigModelIds };
  });
  return { ...composition, elements };
}
