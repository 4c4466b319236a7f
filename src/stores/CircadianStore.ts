import { observable, runInAction } from 'mobx';

import type { LightingEngines } from '../commissioning/lights/engines';
import { LightPreview } from '../commissioning/lights/LightPreview';
import { countSavedLights } from '../commissioning/scenes/savedCounts';
import type { SyncCounts } from '../commissioning/sync/syncProgress';
import type { ZoneContext } from '../commissioning/zoneContext';
import type { LightLimitations } from '../domain/devices/lightCapabilities';
import {
  type CircadianDraft,
  getCircadianProfile,
  saveCircadianProfile,
} from '../domain/edits/circadianEdits';
import {
  createGroupProfile,
  getGroupLimitations,
  listLightProfiles,
} from '../domain/planning/lightProfiles';
import {
  type CircadianPoint,
  type CurveStep,
  type CurveValue,
  getCurveValue,
  listCurveSteps,
} from '../domain/programs/circadianCurve';
import { planCircadian } from '../domain/programs/lightProgram';
import { getMinuteOfDay, MINUTES_PER_DAY } from '../domain/programs/localTime';
import type { CircadianProfile } from '../domain/records/schemas';
import { waitFor } from '../runtime/clock';
import type { ZoneDocument } from '../storage/ZoneDocument';

/** The day passes in 24 s. */
const PREVIEW_STEP_MINUTES = 15;
const PREVIEW_STEP_MS = 250;

/** The circadian curves of the open zone's groups. */
export class CircadianStore {
  private readonly document: ZoneDocument;
  private readonly lightPreview: LightPreview;
  private readonly previewState = observable.box<{ minuteOfDay: number } | null>(null, {
    deep: false,
  });
  private playback = new AbortController();

  constructor(
    private readonly context: ZoneContext,
    private readonly engines: LightingEngines,
  ) {
    this.document = context.document;
    this.lightPreview = new LightPreview(context, engines.reservations, engines.lights);
    context.operations.register({
      isActive: () => this.preview !== null,
      interrupt: () => this.stopPreview(),
    });
  }

  /** The time of day that the lights show; null when no preview is playing. */
  get preview(): { minuteOfDay: number } | null {
    return this.previewState.get();
  }

  /** The default curve, disabled, for a group that has none. */
  getProfile(groupId: string): CircadianProfile {
    return getCircadianProfile(this.document.data, groupId);
  }

  /** Under automatic control, a point has a short fade and lights an empty room for one timeout. */
  isAutomatic(groupId: string): boolean {
    const index = this.engines.live.getIndex();
    // A light may take its automatic control from another of its groups.
    const profiles = [createGroupProfile(index, groupId), ...listLightProfiles(index, [groupId])];
    return profiles.some(({ isAutomatic }) => isAutomatic);
  }

  /** The curve as the group's lights will follow it. */
  getSteps(groupId: string, points: CircadianPoint[]): CurveStep[] {
    return listCurveSteps(points, this.isAutomatic(groupId));
  }

  getMinuteOfDay(): number {
    const { clock, zoneClock } = this.context;
    return getMinuteOfDay(zoneClock.timeZone, clock.getTimeMs());
  }

  getCurrentValue(groupId: string, points: CircadianPoint[]): CurveValue {
    return getCurveValue(this.getSteps(groupId, points), this.getMinuteOfDay());
  }

  /** For a disabled curve, "saved" means that the light no longer follows it. */
  getSavedCounts(groupId: string): SyncCounts {
    const { sync, live } = this.engines;
    const { points } = this.getProfile(groupId);
    return countSavedLights(sync, live.getIndex(), [groupId], (profile) =>
      planCircadian(points, profile),
    );
  }

  getLimitations(groupId: string): LightLimitations {
    return getGroupLimitations(this.engines.live.getIndex(), [groupId]);
  }

  /** Throws a `RuleError` when the curve is invalid or does not fit the lights. Ends the preview. */
  save(groupId: string, draft: CircadianDraft): void {
    this.document.commit(saveCircadianProfile(this.document.data, groupId, draft));
    void this.stopPreview();
  }

  setEnabled(groupId: string, enabled: boolean): void {
    this.save(groupId, { points: this.getProfile(groupId).points, enabled });
  }

  /** Plays the day on the group's lights. Resolves once they have been restored. */
  async playPreview(groupId: string, points: CircadianPoint[]): Promise<void> {
    const { clock, transport } = this.context;
    this.playback.abort();
    this.playback = new AbortController();
    const { signal } = this.playback;
    const steps = this.getSteps(groupId, points);
    for (let minuteOfDay = 0; minuteOfDay < MINUTES_PER_DAY; minuteOfDay += PREVIEW_STEP_MINUTES) {
      if (transport.getConnectionState() !== 'connected') break;
      runInAction(() => this.previewState.set({ minuteOfDay }));
      await this.lightPreview.showValue(groupId, getCurveValue(steps, minuteOfDay));
      await waitFor(clock, PREVIEW_STEP_MS);
      if (signal.aborted) return;
    }
    await this.stopPreview();
  }

  /** Resolves once the lights have been restored. */
  stopPreview(): Promise<void> {
    this.playback.abort();
    runInAction(() => this.previewState.set(null));
    return this.lightPreview.end();
  }

  dispose(): void {
    this.playback.abort();
  }
}
