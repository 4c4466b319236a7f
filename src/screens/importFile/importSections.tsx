import Building from 'lucide-react-native/icons/building';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import GitMerge from 'lucide-react-native/icons/git-merge';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Link from 'lucide-react-native/icons/link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { joinDetails } from '../../domain/labels';
import type { MergeChanges, MergeItem } from '../../domain/merge/describeChanges';
import type { MergeConflict } from '../../domain/merge/repairConflicts';
import { getCollection } from '../../domain/records/collections';
import type { CdbSkippedItem, CdbSkipReason } from '../../files/cdb/parseCdb';
import type { IconSource } from '../../ui/Icon';
import type { Count } from '../../ui/rows/CountRow';
import { Row } from '../../ui/rows/Row';
import { createSection, type ListSection } from '../../ui/screen/SectionListScreen';
import { TONE_ICONS } from '../../ui/status/Banner';
import { Text } from '../../ui/Text';
import { describeViolation, getErrorMessage } from '../errors/errorMessages';
import {
  describeContent,
  describeRecordTitle,
  identifyRecord,
  listChangeTexts,
  type Wording,
} from './describeValues';

const RECORD_ICONS: Partial<Record<MergeItem['kind'], IconSource>> = {
  zone: Building,
  nodes: Lightbulb,
  devices: Lightbulb,
  groups: LayoutGrid,
  scenes: Sparkles,
  timers: Clock,
  bindings: ToggleLeft,
  circadian: Sunrise,
  profiles: Link,
  walkTests: Footprints,
  tunings: Waypoints,
};

export function describeRecordKind(kind: MergeItem['kind']): { label: string; icon: IconSource } {
  const label = kind === 'zone' ? 'Zone' : getCollection(kind).label;
  return { label, icon: RECORD_ICONS[kind] ?? GitMerge };
}

const SKIP_REASONS: Record<CdbSkipReason, string> = {
  provisioner: 'A phone or tool, not a device.',
  excluded: 'The other app was removing it.',
  noDeviceKey: 'The file lacks its key. Reset it and add it again.',
  otherSubnet: 'It is on another network key than this zone.',
  unsupportedAddress: 'This app can’t use this kind of group address.',
  elementGroups: 'The other app lists them as groups, but they aren’t rooms. They keep working.',
  sceneWithoutLevels: 'The file has no levels for this scene. The lights keep it.',
  buttonAssignments: 'Its buttons keep working, but aren’t shown in this app.',
  extraNetworkKey: 'A zone has only one network key.',
  extraApplicationKey: 'A zone has only one application key.',
};

function describeConflict(conflict: MergeConflict): string {
  switch (conflict.kind) {
    case 'unicastAddress':
      return `Has the same address as “${conflict.otherName}”. Add it again from Sync status. It keeps its name and groups.`;
    case 'sameDevice':
      return `Two phones added this device. It replaces “${conflict.otherName}”.`;
    case 'groupAddress':
      return 'Shared an address with another group, and gets a new one automatically.';
    case 'groupName':
      return `Two groups had this name. The newer one becomes “${conflict.newName}”.`;
    case 'profileName':
      return `Two profiles had this name. The newer one becomes “${conflict.newName}”.`;
    case 'sceneNumber':
      return `Shared a scene number with “${conflict.otherName}”, and gets a new one automatically.`;
    case 'keypadAddress':
      return 'Its scene buttons shared an address, and get a new one automatically.';
    case 'keypadNumber':
      return `Its button for “${conflict.sceneName}” is cleared: “${conflict.otherName}” sends the same scene number to those lights.`;
    case 'rule':
      return describeViolation(conflict.violation);
    case 'profileRoom':
      return `Can’t take a change of its profile, and stays as it is. ${getErrorMessage(conflict.error)}`;
    case 'sourceAddress':
      return 'Shared an address with another phone, and gets a new one automatically.';
  }
}

function createChangeSection(
  title: string,
  items: readonly MergeItem[],
  wording: Wording,
): ListSection {
  return createSection({
    title,
    items,
    renderRow: (item, position) => {
      const { icon, label } = describeRecordKind(item.kind);
      const changeTexts = listChangeTexts(item, wording);
      const describeDetails = item.fields.length > 0 ? identifyRecord : describeContent;
      const name = describeRecordTitle(item, wording);
      const subtitle = joinDetails(label, describeDetails(item, wording));
      return (
        <Row
          icon={icon}
          title={name}
          subtitle={subtitle}
          accessibilityLabel={[name, subtitle, ...changeTexts].join(', ')}
          footer={
            changeTexts.length > 0 &&
            changeTexts.map((text) => (
              <Text key={text} variant="secondary" color="textPrimary">
                {text}
              </Text>
            ))
          }
          position={position}
        />
      );
    },
  });
}

export function createChangeSections(
  { added, changed, removed }: MergeChanges,
  wording: Wording,
): ListSection[] {
  return [
    createChangeSection('Removed', removed, wording),
    createChangeSection('Changed', changed, wording),
    createChangeSection('Added', added, wording),
  ];
}

export function listChangeCounts({ added, changed, removed }: MergeChanges): Count[] {
  return [
    { label: 'added', count: added.length, tone: 'success' },
    { label: 'changed', count: changed.length, tone: 'warning' },
    { label: 'removed', count: removed.length, tone: 'danger' },
  ];
}

export function createNewZoneSection(addedItems: readonly MergeItem[]): ListSection {
  return createSection({
    title: 'Groups',
    items: addedItems.filter(({ kind }) => kind === 'groups'),
    renderRow: ({ name }, position) => <Row icon={LayoutGrid} title={name} position={position} />,
  });
}

export function createConflictSection(conflicts: readonly MergeConflict[]): ListSection {
  return createSection({
    title: 'Conflicts',
    items: conflicts,
    renderRow: (conflict, position) => {
      const needsUser = ['unicastAddress', 'rule', 'profileRoom'].includes(conflict.kind);
      return (
        <Row
          icon={needsUser ? TONE_ICONS.danger : GitMerge}
          title={conflict.kind === 'sourceAddress' ? 'This phone' : conflict.name}
          subtitle={describeConflict(conflict)}
          subtitleTone={needsUser ? 'danger' : 'neutral'}
          position={position}
        />
      );
    },
  });
}

export function createSkippedSection(items: readonly CdbSkippedItem[]): ListSection {
  return createSection({
    title: `Skipped · ${items.length}`,
    items,
    renderRow: ({ name, reason }, position) => (
      <Row icon={CircleMinus} title={name} subtitle={SKIP_REASONS[reason]} position={position} />
    ),
  });
}
