import type { ZoneContext } from '../commissioning/zoneContext';
import { listButtons } from '../domain/devices/capabilities';
import {
  bindButton,
  type BindingDraft,
  type ButtonAction,
  getBindingId,
  listButtonActions,
} from '../domain/edits/bindingEdits';
import { findTargetName } from '../domain/edits/targetUsage';
import { deleteRecord } from '../domain/records/references';
import type { SwitchBinding } from '../domain/records/schemas';

export interface SwitchButton {
  number: number;
  /** The actions that this button can be given. */
  actions: ButtonAction[];
  binding: SwitchBinding | null;
  /** Null without a binding, and when its target has been removed. */
  targetName: string | null;
}

export class SwitchStore {
  constructor(private readonly context: ZoneContext) {}

  listButtons(switchDeviceId: string): SwitchButton[] {
    const { data } = this.context.document;
    const device = data.devices.get(switchDeviceId);
    if (!device) return [];
    return listButtons(device).map((button) => {
      const binding = data.bindings.get(getBindingId(device.id, button.number)) ?? null;
      return {
        number: button.number,
        actions: listButtonActions(device, button),
        binding,
        targetName: (binding && findTargetName(data, binding)) ?? null,
      };
    });
  }

  bind(draft: BindingDraft): void {
    const { document } = this.context;
    document.commit(bindButton(document.data, draft));
  }

  unbind(switchDeviceId: string, button: number): void {
    const { document } = this.context;
    document.commit(deleteRecord(document.data, 'bindings', getBindingId(switchDeviceId, button)));
  }
}
