// The defaults that depend on what a room contains. They are applied after an edit or a merge, so
// the order in which lights, sensors and switches join a room does not matter.
import { compareStructural } from 'mobx';

import { getLightCapabilities } from '../devices/lightCapabilities';
import { findCityLocation } from '../location';
import { isStoppedByButtons } from '../planning/lightInputs';
import { listGroupLights } from '../planning/lightProfiles';
import { findSensorControl } from '../planning/sensorControl';
import { createZoneIndex, type ZoneIndex } from '../planning/zoneIndex';
import { findTimeZone } from '../programs/timeZone';
import type { Device } from '../records/schemas';
import {
  type ChangeFilter,
  includesChange,
  type ZoneChange,
  type ZoneData,
} from '../records/zoneData';
import { deleteBindings, isDimAction, omitDimming, reduceBindings } from './bindingEdits';
import { adaptCurvePoints } from './circadianEdits';
import { updateGroup } from './groupEdits';
import { updateLinkVacancyLevels } from './linkEdits';
import { applyTurnOnRule, canSwitchOn, requestTurnOnMode } from './turnOnMode';

const DEFAULT_INPUTS: ChangeFilter = {
  zone: ['timeZone'],
  nodes: ['state', 'composition', 'observedProfile'],
  devices: ['groupIds', 'sensors', 'disableMotion', 'switchMode', 'nodeId'],
  groups: [
    'roomType',
    'mode',
    'turnOnRule',
    'turnOnLevel',
    'highEndTrim',
    'linkedRoomIds',
    'duskToDawn',
  ],
  scenes: ['entries'],
  bindings: 'all',
};

export function affectsRoomDefaults(changes: ZoneChange[]): boolean {
  const hasPutOrDelete = changes.some(({ type }) => type === 'put' || type === 'delete');
  return hasPutOrDelete || includesChange(changes, DEFAULT_INPUTS);
}

/** The changes that must follow a change of the zone from `before` to `after`. */
export function updateRoomDefaults(before: ZoneData, after: ZoneData): ZoneChange[] {
  const index = createZoneIndex(after);
  return [
    ...unbindDefaultDimming(before, index),
    ...unbindDefaultOn(index),
    ...applyTurnOnRules(index),
    ...suspendManualOn(before, index),
    ...adaptCurves(before, index),
    ...setDefaultLocation(after),
    ...updateLinkVacancyLevels(index),
  ];
}

/**
 * Dimming stops the timeout, so only the user may bind it to a light with motion input. A button that
 * joins a group whose lights only switch gets none, but one that is already there loses nothing.
 */
function unbindDefaultDimming(before: ZoneData, index: ZoneIndex): ZoneChange[] {
  const onlySwitches = (light: Device): boolean =>
    light.node.composition !== null && !getLightCapabilities(light).canDim;
  const bindings = [...index.data.bindings.values()].filter(
    ({ id, isDefault, action, targetId }) => {
      const lights = isDefault && isDimAction(action) ? listGroupLights(index, [targetId]) : [];
      const isJoining = before.bindings.get(id)?.targetId !== targetId;
      return (
        lights.some((light) => findSensorControl(index, light)?.hasMotionInput) ||
        (isJoining && lights.length > 0 && lights.every(onlySwitches))
      );
    },
  );
  return reduceBindings(bindings, omitDimming);
}

/** Where motion switches on every light, a separate On button would only stop the timeout of some. */
function unbindDefaultOn(index: ZoneIndex): ZoneChange[] {
  const turnsOnByMotion = (light: Device): boolean => {
    const sensorControl = findSensorControl(index, light);
    return (
      sensorControl?.hasMotionInput === true &&
      sensorControl.group.turnOnMode === 'automatic' &&
      !light.disableMotion
    );
  };
  const bindings = [...index.data.bindings.values()].filter(({ isDefault, action, targetId }) => {
    const lights = isDefault && action === 'on' ? listGroupLights(index, [targetId]) : [];
    return (
      lights.some((light) => isStoppedByButtons(index, light)) && lights.every(turnsOnByMotion)
    );
  });
  return deleteBindings(bindings);
}

function applyTurnOnRules(index: ZoneIndex): ZoneChange[] {
  return [...index.data.groups.values()].flatMap((group) => {
    const fields = applyTurnOnRule(index, group);
    return fields.turnOnMode === group.turnOnMode ? [] : updateGroup(group.id, fields);
  });
}

/** Only for a group that has lost its On button: one that never had any may have a wired switch. */
function suspendManualOn(before: ZoneData, index: ZoneIndex): ZoneChange[] {
  const groups = [...index.data.groups.values()].filter(
    ({ id, turnOnMode, turnOnRule }) =>
      turnOnMode === 'manual' && turnOnRule === undefined && !canSwitchOn(index, id),
  );
  if (groups.length === 0) return [];
  const previousIndex = createZoneIndex(before);
  return groups
    .filter(({ id }) => canSwitchOn(previousIndex, id))
    .map(({ id }) => updateGroup(id, requestTurnOnMode(index, id, 'manual')));
}

/** Without a location, a room that follows the sun would never switch. */
function setDefaultLocation({ zone, groups }: ZoneData): ZoneChange[] {
  const followsSun = [...groups.values()].some(({ duskToDawn }) => duskToDawn?.method === 'sun');
  const timeZone = followsSun && !zone.location ? findTimeZone(zone.timeZone) : undefined;
  const location = timeZone && findCityLocation(timeZone);
  return location ? [{ type: 'updateZone', fields: { location } }] : [];
}

function adaptCurves(before: ZoneData, { data, sensorsByGroup }: ZoneIndex): ZoneChange[] {
  return [...data.circadian.values()].flatMap((curve): ZoneChange[] => {
    if (!sensorsByGroup.get(curve.id)?.hasMotionSource) return [];
    const points = adaptCurvePoints(before, data, curve);
    if (compareStructural(points, curve.points)) return [];
    return [{ type: 'update', collection: 'circadian', id: curve.id, fields: { points } }];
  });
}
