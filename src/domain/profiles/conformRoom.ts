// Brings a room to a description. Profiles and templates both use it.
import type { RandomSource } from '../../runtime/random';
import { allocateGroupAddresses } from '../addresses/allocation';
import { saveCircadianProfile } from '../edits/circadianEdits';
import { deriveId, markPredefined } from '../edits/derivedRecords';
import { DraftEdit } from '../edits/DraftEdit';
import {
  assertReachableLuxTargets,
  renameGroup,
  type SensorFields,
  updateGroup,
} from '../edits/groupEdits';
import { createRow } from '../edits/rowEdits';
import { createNumberedScene, editScene } from '../edits/sceneEdits';
import { deleteRecord } from '../records/references';
import type { DescribedRow, DescribedScene, Group, RoomDescription } from '../records/schemas';
import { getRecord } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { compareRoom, type RoomItems } from './describeRoom';
import { layOutKeypad } from './keypadLayouts';
import { isSettingKey, type PartKey } from './parts';

export interface EditContext {
  installationId: string;
  random: RandomSource;
  timeMs: number;
}

export interface RoomRequest {
  roomId: string;
  description: RoomDescription;
  /** Whether the room takes the description's part, where it differs in it. */
  takesPart(key: PartKey): boolean;
  /** Gives the IDs of the room's items, if `description` lacks some. */
  reference?: RoomDescription;
}

/** Throws a `RuleError` for a part that the room cannot take. */
export function conformRoom(
  data: ZoneData,
  request: RoomRequest,
  context: EditContext,
): ZoneChange[] {
  const writer = new RoomWriter(new DraftEdit(data), request, context);
  // Scenes refer to rows, and buttons to both.
  writer.writeSettings();
  writer.writeRows();
  writer.writeScenes();
  writer.writeKeypads();
  return writer.edit.changes;
}

/** `updateRoomDefaults` applies the rule in the same commit. */
function getTurnOnFields({ turnOnMode, turnOnRule }: RoomDescription): SensorFields {
  if (turnOnRule) return { turnOnRule };
  return {
    turnOnMode: 'automatic',
    ...(turnOnMode === 'manual' && { turnOnRule: 'manualOncePossible' }),
  };
}

class RoomWriter {
  constructor(
    readonly edit: DraftEdit,
    private readonly request: RoomRequest,
    private readonly context: EditContext,
  ) {}

  writeSettings(): void {
    const { roomId, description } = this.request;
    const { keys } = this.compare();
    const fields: SensorFields = {};
    for (const key of keys.filter(isSettingKey)) {
      Object.assign(
        fields,
        key === 'turnOnMode' ? getTurnOnFields(description) : { [key]: description[key] },
      );
    }
    this.editGroup(roomId, fields);
    if (keys.includes('curve')) this.writeCurve();
  }

  writeRows(): void {
    const { keys, expected, items } = this.compare();
    for (const [itemId, { id }] of items.rows) {
      const isRemoved = keys.includes(`rows/${itemId}`) && !hasItem(expected.rows, itemId);
      if (isRemoved) this.edit.add(deleteRecord(this.edit.data, 'groups', id));
    }
    expected.rows.forEach((item, index) => {
      if (!keys.includes(`rows/${item.id}`)) return;
      const row = items.rows.get(item.id);
      if (row) this.updateRow(row.id, item);
      else this.edit.add(this.createRow(item, index));
    });
  }

  writeScenes(): void {
    const { keys, expected, items } = this.compare();
    for (const [itemId, { id }] of items.scenes) {
      const isRemoved = keys.includes(`scenes/${itemId}`) && !hasItem(expected.scenes, itemId);
      if (isRemoved) this.edit.add(deleteRecord(this.edit.data, 'scenes', id));
    }
    expected.scenes.forEach((item, index) => {
      if (keys.includes(`scenes/${item.id}`)) this.edit.add(this.saveScene(item, index, items));
    });
  }

  writeKeypads(): void {
    const { keys, expected, items } = this.compare();
    for (const [layoutId, keypad] of items.keypads) {
      if (!keys.includes(`keypads/${layoutId}`)) continue;
      const layout = expected.keypads.find(({ id }) => id === layoutId);
      layOutKeypad(this.edit, { roomId: this.request.roomId, items, keypad, layout }, this.context);
    }
  }

  /** `keys` are the parts that are still to be written. */
  private compare(): { keys: PartKey[]; expected: RoomDescription; items: RoomItems } {
    const { roomId, description, reference = description, takesPart } = this.request;
    const { differences, expected, items } = compareRoom(
      this.edit.data,
      roomId,
      description,
      reference,
    );
    return { keys: differences.filter(takesPart), expected, items };
  }

  /** A curve that is switched off keeps its points. */
  private writeCurve(): void {
    const { roomId, description } = this.request;
    const points = description.curve ?? this.edit.data.circadian.get(roomId)?.points ?? [];
    const draft = { enabled: description.curve !== undefined, points };
    this.edit.add(markPredefined(saveCircadianProfile(this.edit.data, roomId, draft), roomId));
  }

  private editGroup(groupId: string, fields: SensorFields & Pick<Group, 'isDaylightZone'>): void {
    assertReachableLuxTargets(this.edit.data, getRecord(this.edit.data, 'groups', groupId), fields);
    this.edit.add([updateGroup(groupId, fields)]);
  }

  private updateRow(rowId: string, { name, isDaylightZone, luxTarget }: DescribedRow): void {
    this.edit.add(renameGroup(this.edit.data, rowId, name));
    this.editGroup(rowId, { isDaylightZone, luxTarget });
  }

  private createRow({ id: profileItemId, ...fields }: DescribedRow, index: number): ZoneChange[] {
    const { data } = this.edit;
    const { roomId } = this.request;
    const { installationId, random, timeMs } = this.context;
    const { addresses, changes } = allocateGroupAddresses(data, installationId, random);
    const id = deriveId(['row', roomId, profileItemId], data.groups);
    const row = { ...fields, id, profileItemId, createdAt: timeMs + index, ...addresses };
    return [...changes, ...markPredefined(createRow(data, roomId, row), id)];
  }

  private saveScene(item: DescribedScene, index: number, items: RoomItems): ZoneChange[] {
    const { data } = this.edit;
    const { roomId } = this.request;
    const { installationId, random, timeMs } = this.context;
    const entries = item.entries.flatMap(({ rowId, level, cctK }) => {
      const groupId = rowId === undefined ? roomId : items.rows.get(rowId)?.id;
      return groupId === undefined ? [] : { groupId, level, cctK };
    });
    const draft = { name: item.name, entries };
    const existing = items.scenes.get(item.id);
    if (existing) return editScene(data, existing.id, draft);
    const id = deriveId(['scene', roomId, item.id], data.scenes);
    const scene = { ...draft, id, roomId, profileItemId: item.id, createdAt: timeMs + index };
    const entryIds = entries.map(({ groupId }) => groupId);
    return markPredefined(createNumberedScene(data, scene, installationId, random), id, {
      entryIds,
    });
  }
}

function hasItem(items: { id: string }[], itemId: string): boolean {
  return items.some(({ id }) => id === itemId);
}
