import { formatList } from '../../domain/labels';
import { parseSettingKey } from '../../domain/settingKeys';

const OTHER_TOPIC = 'basic setup';

/** The kinds of setting that stand behind each thing that the installer edits. */
const KIND_NAMES_BY_TOPIC: Record<string, string[]> = {
  'sensor settings': ['lcProperty', 'lcMode', 'occupancyMode', 'trim'],
  'group links': ['subscription', 'publication'],
  buttons: ['buttonAction'],
  scenes: ['scene', 'sceneNumbers', 'capturedCct', 'lightRestore'],
  schedule: ['schedule', 'timeRole', 'timePublication'],
};

const TOPICS_BY_KIND_NAME = new Map(
  Object.entries(KIND_NAMES_BY_TOPIC).flatMap(([topic, kindNames]) =>
    kindNames.map((kindName) => [kindName, topic]),
  ),
);

/** Such as "sensor settings and scenes". */
export function describePendingSettings(pendingKeys: readonly string[]): string {
  const topics = new Set(
    pendingKeys.map((key) => TOPICS_BY_KIND_NAME.get(parseSettingKey(key).kindName) ?? OTHER_TOPIC),
  );
  return formatList([...topics], topics.size);
}
