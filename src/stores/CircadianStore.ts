import { observable, runInAction } from 'mobx';

import type { LightingEngines } from '../commissioning/lights/engines';
import { LightPreview } from '../commissioning/lights/LightPreview';
import { countSavedLights } from '../commissioning/sync/savedCounts';
import type { SyncCounts } from '../commissioning/sync/syncProgress';
import type { ZoneContext } from '../commissioning/zoneContext';
import type { LightLimitations } from '../domain/devices/lightCapabilities';
import {
  type CircadianDraft,
  createSensorCurvePoints,
  DEFAULT_CIRCADIAN_POINTS,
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
  findCurrentStep,
  getCurveValue,
  listCurveSteps,
  listSensorCurveSteps,
} from '../domain/programs/circadianCurve';
import { type LightProfile, planCircadian } from '../domain/programs/lightProgram';
import {
  formatTimeOfDay,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  wrapMinuteOfDay,
} from '../domain/programs/localTime';
import { getWorkingHours } from '../domain/programs/workingHours';
import type { CircadianProfile, Group } from '../domain/records/schemas';
import { waitFor } from '../runtime/clock';
import type { ZoneDocument } from '../storage/ZoneDocument';

/** The day passes in 24 s. */
const PREVIEW_STEP_MINUTES = 15;
const PREVIEW_STEP_MS = 250;

/** The "HH:mm" at which a saved curve recalls Standby, which darkens the room. */
export interface CurveRecalls {
  group: Group;
  enabled: boolean;
  time: string;
  laterTimes: string[];
}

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
    this.lightPreview = new LightPreview(
      context,
      engines.reservations,
      engines.lights,
      () => void this.stopPreview(),
    );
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
    const profile = this.document.data.circadian.get(groupId);
    return profile ?? { id: groupId, enabled: false, points: this.getDefaultPoints(groupId) };
  }

  getDefaultPoints(groupId: string): CircadianPoint[] {
    return this.hasMotionInput(groupId)
      ? createSensorCurvePoints(this.document.data, groupId)
      : DEFAULT_CIRCADIAN_POINTS;
  }

  isAutomatic(groupId: string): boolean {
    return this.listProfiles(groupId).some(({ isAutomatic }) => isAutomatic);
  }

  hasMotionInput(groupId: string): boolean {
    return this.listProfiles(groupId).some(({ hasMotionInput }) => hasMotionInput);
  }

  isDarknessHazard(groupId: string): boolean {
    return this.listProfiles(groupId).some(({ needsLitReturn }) => needsLitReturn);
  }

  /** The curve as the group's lights will follow it. */
  getSteps(groupId: string, points: CircadianPoint[]): CurveStep[] {
    return this.hasMotionInput(groupId)
      ? listSensorCurveSteps(points, getWorkingHours(this.document.data.zone))
      : listCurveSteps(points, this.isAutomatic(groupId));
  }

  /** Whether a recall at `minuteOfDay` would end the ramp of the group's curve. */
  isInRamp(groupId: string, minuteOfDay: number): boolean {
    const { enabled, points } = this.getProfile(groupId);
    const { kind, startMinute, fadeS } = findCurrentStep(
      this.getSteps(groupId, points),
      minuteOfDay,
    );
    return enabled && kind === 'ramp' && wrapMinuteOfDay(minuteOfDay - startMinute) * 60 < fadeS;
  }

  listStandbyRecalls(): CurveRecalls[] {
    const { circadian, groups } = this.document.data;
    return [...circadian.values()].flatMap(({ id, enabled, points }) => {
      const group = groups.get(id);
      const [time, ...laterTimes] = this.getSteps(id, points)
        .filter(({ kind }) => kind === 'standby')
        .map(({ startMinute }) => formatTimeOfDay(startMinute));
      return group && time ? { group, enabled, time, laterTimes } : [];
    });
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
      planCircadian(this.document.data, points, profile),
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

  /** A light may take its automatic control from another of its groups. */
  private listProfiles(groupId: string): LightProfile[] {
    const index = this.engines.live.getIndex();
    return [createGroupProfile(index, groupId), ...listLightProfiles(index, [groupId])];
  }
}
