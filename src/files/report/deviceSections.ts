import { findBindingTargetName, listSwitchBindings } from '../../domain/bindingEdits';
import { BUTTON_ACTION_LABELS, DEVICE_TYPE_LABELS } from '../../domain/labels';
import type { Device } from '../../domain/schemas';
import { listDeviceGroups } from '../../domain/selectors';
import type { ZoneData } from '../../domain/zoneData';
import { html, type Html } from './html';
import { renderName, renderSection, renderStatus, renderTable, type Tone } from './parts';
import type { ReportInput, Verification } from './reportInput';

export const VERIFICATION_STATUSES: Record<Verification, [Tone, string]> = {
  verified: ['success', 'Verified'],
  waiting: ['warning', 'Settings waiting'],
  failed: ['danger', 'Settings failed'],
  differs: ['danger', 'Settings differ'],
  notResponding: ['danger', 'Not responding'],
  incomplete: ['danger', 'Setup unfinished'],
  unmanaged: ['neutral', 'Not managed'],
};

export function listDevicesByAddress(data: ZoneData): Device[] {
  return [...data.devices.values()].sort((a, b) => a.unicastAddress - b.unicastAddress);
}

export function renderDevices(input: ReportInput): Html {
  const rows = listDevicesByAddress(input.data).map((device) => [
    renderName(device.name),
    DEVICE_TYPE_LABELS[device.type],
    listDeviceGroups(input.data, device).map(({ name }) => html`<div dir="auto">${name}</div>`),
    device.unicastAddress,
    device.firmware,
    renderStatus(...VERIFICATION_STATUSES[input.getVerification(device)]),
  ]);
  const columns = { Device: 24, Type: 18, Groups: 21, Address: 9, Firmware: 11, State: 17 };
  return renderSection('Devices', renderTable(columns, rows));
}

export function renderBindings({ data }: ReportInput): Html {
  const rows = listDevicesByAddress(data).flatMap((device) =>
    listSwitchBindings(data, device).map((binding) => [
      renderName(device.name),
      binding.button,
      BUTTON_ACTION_LABELS[binding.action],
      html`<bdi>${findBindingTargetName(data, binding) ?? 'Removed'}</bdi>`,
    ]),
  );
  const columns = { Switch: 35, Button: 12, Action: 18, Target: 35 };
  return renderSection('Switch buttons', renderTable(columns, rows));
}
