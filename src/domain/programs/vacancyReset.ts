import type { LightProfile, LightProgram } from './lightProgram';
import { hasLitRecall } from './weeklySchedule';

const RECALL_DELAY_S = 2;

/**
 * A tunable-white light that rests in Standby does not move to the vacancy level of a recalled scene.
 * So an Off action, which disables its controller, precedes each timer's recall of a dark scene.
 */
export function addVacancyResets(light: LightProfile, program: LightProgram): LightProgram {
  // Without a lit recall, a dark scene keeps the vacancy level.
  if (!light.hasVacancyLevel || !light.canChangeCct || !hasLitRecall(program)) return program;
  const { scenes, entries } = program;
  const darkNumbers = scenes.filter(({ isOn }) => !isOn).map(({ sceneNumber }) => sceneNumber);
  return {
    scenes,
    entries: entries.flatMap((entry) => {
      if (entry.source !== 'timers' || !darkNumbers.includes(entry.sceneNumber)) return entry;
      return [
        { ...entry, action: 'off', sceneNumber: 0, fadeS: 0 },
        { ...entry, secondOfDay: entry.secondOfDay + RECALL_DELAY_S },
      ];
    }),
  };
}
