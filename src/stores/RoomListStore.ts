import { computed, observable, runInAction } from 'mobx';

import { updateGroup } from '../domain/edits/groupEdits';
import { ScratchZone } from '../domain/edits/prepareEdit';
import type { EditContext } from '../domain/profiles/conformRoom';
import type { ZoneData } from '../domain/records/zoneData';
import { importRoomList, type RoomListEdit } from '../domain/roomList/importRoomList';
import { compareWithRoomList, type RoomListComparison } from '../domain/roomList/listDifferences';
import { parseRoomList, type RoomList } from '../files/roomList/parseRoomList';
import { assertRoomListSize, RoomListError } from '../files/roomList/RoomListError';
import { createSampleRoomList } from '../files/roomList/sampleRoomList';
import type { IncomingFile } from '../runtime/phone';
import { runSteps, runStepsSync, type Steps } from '../runtime/steps';
import type { Services } from '../services';
import type { ZoneDocument } from '../storage/ZoneDocument';

/** A commit takes time proportional to the zone too, so the preview does not commit each room alone. */
const ROOM_COUNT_PER_STEP = 25;

export interface RoomListPreview extends RoomList, RoomListEdit {
  before: ZoneData;
  after: ZoneData;
}

export type RoomListState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string }
  | { status: 'preview'; fileName: string; preview: RoomListPreview }
  /** `error` is a `RoomListError`, or why the lights cannot hold the list. Nothing was changed. */
  | { status: 'failed'; fileName: string; error: unknown };

/** The engineer's room list: its import, and how the open zone differs from it. */
export class RoomListStore {
  private readonly currentState = observable.box<RoomListState>(
    { status: 'idle' },
    { deep: false },
  );
  private readonly currentComparison = computed(() => compareWithRoomList(this.document.data));

  constructor(
    private readonly services: Services,
    private readonly document: ZoneDocument,
  ) {}

  get state(): RoomListState {
    return this.currentState.get();
  }

  get comparison(): RoomListComparison {
    return this.currentComparison.get();
  }

  shareSample(): Promise<void> {
    return this.services.files.shareFile(createSampleRoomList());
  }

  /** Previews the picked file. The state stays as it is when the user cancels the picker. */
  async pickFile(): Promise<void> {
    const file = await this.services.files.pickFile();
    if (file === null) return;
    const fileName = file.name;
    const reading = { status: 'reading', fileName } as const;
    this.setState(reading);
    try {
      const bytes = await readFile(file);
      const preview = await runSteps(this.services.clock, this.createPreview(bytes));
      if (this.state === reading) this.setState({ status: 'preview', fileName, preview });
    } catch (error) {
      this.services.log.warn('Room list was refused', { error: String(error) });
      if (this.state === reading) this.setState({ status: 'failed', fileName, error });
    }
  }

  /** Stores the previewed list, all or nothing. It plans again if the zone has changed since. */
  apply(): void {
    const { state, document } = this;
    if (state.status !== 'preview') return;
    const { preview } = state;
    const { changes } =
      document.data.zone.revision === preview.before.zone.revision
        ? preview
        : runStepsSync(importRoomList(document.data, preview.rooms, this.createEditContext()));
    document.commit(changes);
    this.dismiss();
  }

  dismiss(): void {
    this.setState({ status: 'idle' });
  }

  setExpectedLightCount(roomId: string, expectedLightCount: number | undefined): void {
    this.document.commit([updateGroup(roomId, { expectedLightCount })]);
  }

  private *createPreview(bytes: Uint8Array): Steps<RoomListPreview> {
    const context = this.createEditContext();
    const zone = new ScratchZone(this.document.copyStampedZone(), context);
    const before = zone.data;
    const list = parseRoomList(bytes, before);
    const edit = yield* importRoomList(before, list.rooms, context);
    // Only a room that exists has lights, whose capacity and defaults a commit checks.
    for (let index = 0; index < edit.existingRoomChanges.length; index += ROOM_COUNT_PER_STEP) {
      zone.commit(edit.existingRoomChanges.slice(index, index + ROOM_COUNT_PER_STEP).flat());
      yield;
    }
    const groups = new Map([...edit.draft.groups, ...zone.data.groups]);
    return { ...list, ...edit, before, after: { ...edit.draft, groups } };
  }

  private createEditContext(): EditContext {
    const { random, clock } = this.services;
    return { installationId: this.document.installationId, random, timeMs: clock.getTimeMs() };
  }

  private setState(state: RoomListState): void {
    runInAction(() => this.currentState.set(state));
  }
}

async function readFile(file: IncomingFile): Promise<Uint8Array> {
  try {
    assertRoomListSize(file.sizeBytes);
    return await file.readBytes().catch((cause: unknown) => {
      throw new RoomListError({ code: 'readFailed' }, { cause });
    });
  } finally {
    file.discard();
  }
}
