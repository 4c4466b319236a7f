import type { ButtonListener } from '../commissioning/buttons/ButtonListener';
import type { SyncEngine } from '../commissioning/sync/SyncEngine';
import type { SyncCounts } from '../commissioning/sync/syncProgress';
import type { ZoneContext } from '../commissioning/zoneContext';
import { isLight, listButtons } from '../domain/devices/capabilities';
import {
  bindButton,
  type BindingDraft,
  type ButtonAction,
  getBindingId,
  hasFixedScenes,
  listButtonActions,
} from '../domain/edits/bindingEdits';
import { bindKeypadScene, type KeypadSceneDraft } from '../domain/edits/keypadEdits';
import { findTargetName } from '../domain/edits/targetUsage';
import { type KeypadRecall, listKeypadRecalls } from '../domain/programs/keypadScenes';
import { findSceneEntry } from '../domain/programs/sceneProgram';
import { deleteRecord } from '../domain/records/references';
import type { SwitchBinding } from '../domain/records/schemas';

export interface SwitchButton {
  number: number;
  /** The actions that `binding` can be given. */
  actions: ButtonAction[];
  binding: SwitchBinding | null;
  /** Null without a binding, and when its target has been removed. */
  targetName: string | null;
  /** Whether it can recall scenes by numbers that its firmware fixes, beside its `binding`. */
  hasFixedScenes: boolean;
  /** The bound ones of those numbers, lowest first. */
  recalls: KeypadRecall[];
}

export class SwitchStore {
  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
    readonly listener: ButtonListener,
  ) {}

  listButtons(switchDeviceId: string): SwitchButton[] {
    const { data } = this.context.document;
    const device = data.devices.get(switchDeviceId);
    if (!device) return [];
    const recalls = listKeypadRecalls(data)
      .filter(({ binding }) => binding.switchDeviceId === device.id)
      .sort((first, second) => first.sceneNumber - second.sceneNumber);
    return listButtons(device).map((button) => {
      const binding = data.bindings.get(getBindingId(device.id, button.number)) ?? null;
      return {
        number: button.number,
        actions: listButtonActions(device, button),
        binding,
        targetName: (binding && findTargetName(data, binding)) ?? null,
        hasFixedScenes: hasFixedScenes(device, button),
        recalls: recalls.filter((recall) => recall.binding.button === button.number),
      };
    });
  }

  /** Counts the scene's lights that subscribe to the button and hold the scene under its number. */
  getSavedCounts({ scene, sceneNumber, address }: KeypadRecall): SyncCounts {
    const { data } = this.context.document;
    const lightIds = [...data.devices.values()]
      .filter((device) => isLight(device) && findSceneEntry(data, scene, device.groupIds))
      .map(({ id }) => id)
      .filter((id) => this.sync.getPlan(id)?.has({ kind: 'scene', sceneNumber }));
    return this.sync.countDevices(
      lightIds,
      ({ setting }) =>
        (setting?.kind === 'scene' && setting.sceneNumber === sceneNumber) ||
        (setting?.kind === 'subscription' && setting.address === address),
    );
  }

  bind(draft: BindingDraft): void {
    const { document } = this.context;
    document.commit(bindButton(document.data, draft));
  }

  /** `draft.sceneNumber` is what `listener` has heard from the button. */
  bindScene(draft: KeypadSceneDraft): void {
    const { document, random } = this.context;
    document.commit(bindKeypadScene(document.data, draft, document.installationId, random));
  }

  /** With `sceneNumber`, clears that one of the button's `recalls`. */
  unbind(switchDeviceId: string, button: number, sceneNumber?: number): void {
    const { document } = this.context;
    const id = getBindingId(switchDeviceId, button, sceneNumber);
    document.commit(deleteRecord(document.data, 'bindings', id));
  }
}
