import { formatCount, joinDetails } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import { describeUnexpectedCount } from '../../domain/roomList/listDifferences';
import { getStageLevels } from '../../domain/sensorBehaviour';
import type { ZoneSession } from '../../stores/ZoneSession';
import type { LightAppearance } from '../../ui/theme/lightColor';
import { formatLight } from '../common/formatting';
import { toLightAppearance } from '../common/lightAppearance';
import { getLightSupport } from '../common/lightSupport';
import { useZoneSession } from '../common/storeHooks';
import { useUnsavedText } from '../syncStatus/useUnsavedText';

interface GroupProblem {
  tone: 'warning' | 'danger';
  /** Such as "1 not responding · Changes waiting for 2 devices". */
  text: string;
  /** Such as "Fault" or "2 waiting". */
  shortText: string;
}

/** What a group's tile shows. */
export interface GroupStatus {
  /** Null while the lights' state is unknown. */
  light: LightAppearance | null;
  hasLights: boolean;
  canDim: boolean;
  isManual: boolean;
  /** "Manual", the scene that the lights show, or "Auto". */
  modeText: string | null;
  /** Such as "9 of 12 lights". Null while the count is as expected. */
  countText: string | null;
  /** Such as "12 lights · 70% · 4000 K · Auto". */
  details: string;
  problem: GroupProblem | null;
  accessibilityLabel: string;
}

/** A scene that only repeats what the sensors do is not named. */
function describeMode({ groups, scenes, lights }: ZoneSession, group: Group): string | null {
  const controlMode = groups.getControlMode(group.id);
  if (controlMode === 'manual') return 'Manual';
  const isAutomatic = controlMode === 'automatic';
  const usualLevel = isAutomatic ? getStageLevels(group).occupied : 0;
  const isOn = Boolean(lights.getLight({ type: 'group', id: group.id }).level);
  const scene = scenes
    .listShownScenes(group.id)
    .find(({ entries }) => isOn && entries.some(({ level }) => level > 0 && level !== usualLevel));
  return scene?.name ?? (isAutomatic ? 'Auto' : null);
}

function useGroupProblem(groupId: string): GroupProblem | null {
  const { groups, live, devices } = useZoneSession();
  const { offlineCount } = live.getGroup(groupId);
  const savedCounts = groups.getSavedCounts(groupId);
  const unsavedText = useUnsavedText(savedCounts);
  const faultCount = groups
    .getMembers(groupId)
    .filter(({ id }) => devices.needsAttention(id)).length;
  const text = joinDetails(offlineCount > 0 && `${offlineCount} not responding`, unsavedText);
  if (offlineCount + savedCounts.failed > 0) return { tone: 'danger', text, shortText: 'Fault' };
  if (faultCount > 0) {
    const faultText = joinDetails(
      formatCount(faultCount, 'needs attention', 'need attention'),
      unsavedText,
    );
    return { tone: 'danger', text: faultText, shortText: 'Fault' };
  }
  return text === ''
    ? null
    : { tone: 'warning', text, shortText: `${savedCounts.waiting} waiting` };
}

/** Call it in an `observer`. */
export function useGroupStatus(group: Group): GroupStatus {
  const session = useZoneSession();
  const { groups, lights, live } = session;
  const target = { type: 'group', id: group.id } as const;
  const light = lights.getLight(target);
  const { lightCount } = live.getGroup(group.id);
  const { canDim } = getLightSupport(session, target);
  const modeText = describeMode(session, group);
  const problem = useGroupProblem(group.id);
  const countText = describeUnexpectedCount(group, lightCount);
  const details =
    lightCount === 0
      ? (countText ?? 'No lights yet')
      : joinDetails(
          countText ?? formatCount(lightCount, 'light'),
          formatLight(light, canDim),
          modeText,
        );
  return {
    light: toLightAppearance(light),
    hasLights: lightCount > 0,
    canDim,
    isManual: groups.getControlMode(group.id) === 'manual',
    modeText,
    countText,
    details,
    problem,
    accessibilityLabel: [group.name, details, problem?.text].filter(Boolean).join(', '),
  };
}
