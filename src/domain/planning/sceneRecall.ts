import { ModelId } from '../../mesh/models';
import { findModelAddress, listButtons } from '../devices/capabilities';
import { getRecallNumber } from '../programs/keypadScenes';
import type { ProgramScene } from '../programs/lightProgram';
import { findSceneEntry } from '../programs/sceneProgram';
import type { Device, Group, Scene } from '../records/schemas';
import { isRow, listDeviceGroups } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { planButtonAction } from './buttons';
import type { DevicePlan } from './DevicePlan';
import { getButtonTtl } from './networkSettings';
import type { ZoneIndex } from './zoneIndex';

/** Carries the shared time, and programmable buttons' recalls of scenes that span several groups. */
export const ZONE_ADDRESS = 0xfeff;

/** The groups to which a recall is sent. A room's address also reaches its rows. */
export function listRecallGroups(data: ZoneData, { entries }: Scene): Group[] {
  const groupIds = new Set(entries.map(({ groupId }) => groupId));
  return [...groupIds]
    .flatMap((id) => data.groups.get(id) ?? [])
    .filter(({ roomId }) => roomId === undefined || !groupIds.has(roomId));
}

function getButtonAddress(index: ZoneIndex, scene: Scene): number {
  const [group, ...otherGroups] = listRecallGroups(index.data, scene);
  return group && otherGroups.length === 0 ? group.groupAddress : ZONE_ADDRESS;
}

export function planSceneButtons(plan: DevicePlan, index: ZoneIndex, device: Device): void {
  for (const binding of index.bindingsBySwitch.get(device.id) ?? []) {
    const scene = binding.targetType === 'scene' && index.data.scenes.get(binding.targetId);
    const button = listButtons(device)[binding.button - 1];
    if (!scene || !button) continue;
    const recall = index.keypads.recalls.find((each) => each.binding.id === binding.id);
    const address = recall?.address ?? getButtonAddress(index, scene);
    const ttl = getButtonTtl(index, device, binding);
    plan.publish(button.elementAddress, ModelId.sceneClient, address, { ttl });
    const sceneNumber = getRecallNumber(index.keypads, scene.sceneNumber);
    planButtonAction(plan, device, button.number, 'recall', sceneNumber);
  }
}

/** Only the user's scenes are recalled by a message; the scheduler needs no subscription. */
export function planUserSceneRecall(
  plan: DevicePlan,
  index: ZoneIndex,
  light: Device,
  scenes: ProgramScene[],
): void {
  const numbers = scenes
    .filter(({ source }) => source === 'scenes')
    .map((each) => each.sceneNumber);
  if (numbers.length === 0) return;
  const serverAddress = findModelAddress(light, ModelId.sceneServer);
  const subscribe = (address: number): void =>
    plan.subscribe(serverAddress, ModelId.sceneServer, address);
  // A keypad's number may stand for another scene in another room.
  const holdsScene = (scene: Scene): boolean =>
    numbers.includes(getRecallNumber(index.keypads, scene.sceneNumber)) &&
    findSceneEntry(index.data, scene, light.groupIds) !== undefined;

  const isAddressed = (group: Group): boolean =>
    !isRow(group) ||
    [...index.data.scenes.values()].some((scene) =>
      listRecallGroups(index.data, scene).includes(group),
    );

  for (const group of listDeviceGroups(index.data, light).filter(isAddressed))
    subscribe(group.groupAddress);
  for (const { scene, address } of index.keypads.recalls) {
    if (!holdsScene(scene)) continue;
    subscribe(address);
    // A hold on some keypads sends Scene Store, and the Setup Server shares the subscription.
    plan.unbind(findModelAddress(light, ModelId.sceneSetupServer), ModelId.sceneSetupServer);
  }
  for (const scene of index.data.scenes.values()) {
    const isProgrammed = index.bindingsByTarget.get(scene.id)?.some((each) => !each.fixedRecall);
    if (isProgrammed && holdsScene(scene) && getButtonAddress(index, scene) === ZONE_ADDRESS) {
      subscribe(ZONE_ADDRESS);
    }
  }
}
