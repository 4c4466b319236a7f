import { listSwitchBindings } from '../../domain/edits/bindingEdits';
import { findTargetName } from '../../domain/edits/targetUsage';
import { formatSwitchAddress } from '../../domain/kinetic/label';
import { BUTTON_ACTION_LABELS, DEVICE_TYPE_LABELS } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import { listDeviceGroups } from '../../domain/records/selectors';
import type { ZoneData } from '../../domain/records/zoneData';
import { mapInSteps, type Steps } from '../../runtime/steps';
import { html, type Html } from './html';
import {
  formatDate,
  renderName,
  renderSection,
  renderStatus,
  renderTable,
  renderTableRow,
  type Tone,
  wrapTableRows,
} from './parts';
import type { ReportInput, Verification } from './reportInput';

export const VERIFICATION_STATUSES: Record<Verification, [Tone, string]> = {
  verified: ['success', 'Verified'],
  waiting: ['warning', 'Settings waiting'],
  outdated: ['warning', 'Needs update'],
  failed: ['danger', 'Settings failed'],
  differs: ['danger', 'Settings differ'],
  notResponding: ['danger', 'Not responding'],
  notReached: ['warning', 'Not reached'],
  wasReset: ['danger', 'Was reset'],
  ignoresCommands: ['danger', 'Ignores commands'],
  checkIncomplete: ['warning', 'Check unfinished'],
  fault: ['danger', 'Reports a fault'],
  stuckOn: ['danger', 'Stuck on'],
  replayListFull: ['warning', 'Memory is full'],
  lowBattery: ['warning', 'Battery low'],
  incomplete: ['danger', 'Setup unfinished'],
  removing: ['warning', 'Removal waiting'],
  unmanaged: ['neutral', 'Not managed'],
};

export function listDevicesByAddress(data: ZoneData): Device[] {
  return [...data.devices.values()].sort((a, b) => a.node.unicastAddress - b.node.unicastAddress);
}

export function* renderDevices(input: ReportInput): Steps<Html> {
  const rows = yield* mapInSteps(listDevicesByAddress(input.data), (device) => {
    const { verification, observedAt } = input.getDeviceResult(device);
    return renderTableRow([
      renderName(device.name),
      DEVICE_TYPE_LABELS[device.type],
      listDeviceGroups(input.data, device).map(({ name }) => html`<div dir="auto">${name}</div>`),
      device.kinetic ? formatSwitchAddress(device.kinetic.address) : device.node.unicastAddress,
      device.kinetic ? '' : device.node.firmware,
      renderStatus(...VERIFICATION_STATUSES[verification]),
      observedAt !== null && formatDate(input, observedAt, 'D MMM YYYY'),
    ]);
  });
  const columns = {
    Device: 19,
    Type: 13,
    Groups: 14,
    Address: 9,
    Firmware: 11,
    State: 21,
    'As of': 13,
  };
  return renderSection('Devices', wrapTableRows(columns, rows));
}

export function renderBindings({ data }: ReportInput): Html {
  const rows = listDevicesByAddress(data).flatMap((device) => {
    const buttons = listSwitchBindings(data, device).map(
      (binding) =>
        html`<div class="button">
          <b>${binding.button}</b> ${BUTTON_ACTION_LABELS[binding.action]}
          <bdi>${findTargetName(data, binding) ?? 'Removed'}</bdi>
        </div>`,
    );
    return buttons.length === 0 ? [] : [[renderName(device.name), buttons]];
  });
  return renderSection('Switch buttons', renderTable({ Switch: 22, Buttons: 78 }, rows));
}
