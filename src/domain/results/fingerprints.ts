// A result stores fingerprints of what it tested. It is current while the zone gives the same ones,
// so no edit or merge has to invalidate it. No name is part of a fingerprint.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { findActiveCalibration } from '../planning/daylightLimitations';
import { listGroupLights, listOwnLights } from '../planning/lightProfiles';
import { listRoomLinks } from '../planning/roomLinks';
import type { ZoneIndex } from '../planning/zoneIndex';
import { findSceneEntry } from '../programs/sceneProgram';
import {
  type Calibration,
  type Device,
  type Group,
  sensorSettingsSchema,
  type WalkTest,
} from '../records/schemas';
import { findPrimaryGroup, findRow } from '../records/selectors';

const FINGERPRINT_BYTE_COUNT = 8;
const TESTED_FIELDS = sensorSettingsSchema.omit({ powerUp: true }).keyof().options;

export type WalkTestFingerprints = NonNullable<WalkTest['fingerprints']>;

/** The order of `items` does not count, since it differs between phones. */
function createFingerprint(items: unknown[]): string {
  const lines = items.map((item) => JSON.stringify(item)).sort();
  return bytesToHex(sha256(utf8ToBytes(lines.join('\n'))).subarray(0, FINGERPRINT_BYTE_COUNT));
}

export function createWalkTestFingerprints(index: ZoneIndex, group: Group): WalkTestFingerprints {
  const { data } = index;
  const members = index.membersByGroup.get(group.id) ?? [];
  const devices = members.map((device) => [
    device.id,
    findPrimaryGroup(data, device)?.id === group.id,
  ]);
  const settings = [
    // An absent field is left out, so that the results of earlier releases stay current.
    ...TESTED_FIELDS.flatMap((field) =>
      group[field] === undefined ? [] : [[field, group[field]]],
    ),
    ...members.filter((device) => device.disableMotion).map(({ id }) => ['disableMotion', id]),
    ...members.filter((device) => device.switchMode).map(({ id }) => ['switchMode', id]),
    ...members.filter(({ node }) => node.needsRenewal).map(({ id }) => ['needsRenewal', id]),
    ['targetLux', group.calibration?.targetLux],
    // A row's light sensor reports its motion to another address.
    ...(index.sensorsByGroup.get(group.id)?.rowSensors ?? []).map(({ rowId, deviceId }) => [
      rowId,
      deviceId,
    ]),
  ];
  const buttons = listButtonTargetIds(index, group)
    .flatMap((targetId) => index.bindingsByTarget.get(targetId) ?? [])
    .map(({ id, action, targetId, switchDeviceId }) => [
      id,
      action,
      targetId,
      // A kinetic switch keeps its ID when another light becomes its receiver.
      data.devices.get(switchDeviceId)?.nodeId,
    ]);
  // A link also changes the address to which the linked room's own sensor reports.
  const ownLinkSensor = index.linkSensors.get(group.id);
  const links = [
    ...listRoomLinks(index, group).map(({ room, sensor }) => [room.id, sensor?.id]),
    ...(ownLinkSensor ? [[group.id, ownLinkSensor.id]] : []),
  ];
  return {
    devices: createFingerprint(devices),
    settings: createFingerprint(settings),
    buttons: createFingerprint(buttons),
    ...(links.length > 0 && { links: createFingerprint(links) }),
  };
}

/** The group's lights, every group that they are in, and the scenes of those groups. */
function listButtonTargetIds(index: ZoneIndex, group: Group): string[] {
  const lights = listOwnLights(index, group.id);
  const groupIds = [...new Set(lights.flatMap((light) => light.groupIds))];
  const scenes = [...index.data.scenes.values()].filter((scene) =>
    findSceneEntry(index.data, scene, groupIds),
  );
  return [...groupIds, ...[...lights, ...scenes].map(({ id }) => id)];
}

/**
 * By hardware, since a device that was reset and added again measures and shines as before. A row's
 * sensor sees the whole room, so its calibration covers the row of each light there.
 */
export function createCalibrationFingerprint(
  index: ZoneIndex,
  groupId: string,
  calibration: Calibration,
): string {
  const roomId = index.data.groups.get(groupId)?.roomId;
  const items = listCalibratedDevices(index, roomId ?? groupId, calibration).map((device) => [
    device.node.macOrUuid,
    device.outputIndex,
    ...(roomId ? [findRow(index.data, device)?.id] : []),
  ]);
  return createFingerprint(items);
}

/** Whether the lights still follow a calibration that was measured with other lights or another sensor. */
export function hasCalibrationLapsed(index: ZoneIndex, groupId: string): boolean {
  const calibration = findActiveCalibration(index, groupId);
  if (!calibration) return false;
  const { fingerprint, measuredAt } = calibration;
  return fingerprint === undefined
    ? listCalibratedDevices(index, groupId, calibration).some(
        ({ createdAt }) => createdAt > measuredAt,
      )
    : fingerprint !== createCalibrationFingerprint(index, groupId, calibration);
}

function listCalibratedDevices(
  index: ZoneIndex,
  groupId: string,
  { sensorDeviceId }: Calibration,
): Device[] {
  const sensor = index.data.devices.get(sensorDeviceId);
  return [...listGroupLights(index, [groupId]), ...(sensor ? [sensor] : [])];
}
