import { type LightProgram, planLightProgram } from '../programs/lightProgram';
import type { Group } from '../records/schemas';
import type { SensorBehaviour } from '../sensorBehaviour';
import { createGroupProfile, listLightProfiles, memoizeByProfile } from './lightProfiles';
import { listLuxTargets } from './luxTargets';
import type { ZoneIndex } from './zoneIndex';

/** Whether a recall can change the level of a lit light, which then counts its timeout in Prolong. */
export function hasSceneLevel({ scenes }: LightProgram): boolean {
  return scenes.some(({ isOn, level, isAfterHours }) => isAfterHours || (isOn && level !== null));
}

/** What the group's lights do. In a group without lights, what one that joined it would do. */
export function getSensorBehaviour(index: ZoneIndex, group: Group): SensorBehaviour {
  const lights = listLightProfiles(index, [group.id]);
  const profiles = lights.length > 0 ? lights : [createGroupProfile(index, group.id)];
  const getProgram = memoizeByProfile((profile) => planLightProgram(index, profile));
  const [luxTarget] = listLuxTargets(index.data, group, []);
  const holdsTarget = luxTarget?.problem === null && lights.some((light) => light.isCalibrated);
  return {
    ...group,
    // `group` may be a draft with after-hours settings that `index` lacks.
    fadesOut:
      (group.afterHours && !index.data.groups.get(group.id)?.afterHours) ||
      profiles.some((profile) => hasSceneLevel(getProgram(profile))),
    heldLux: holdsTarget && group.calibration ? luxTarget.target.lux : undefined,
  };
}
