import { USE_DEFAULT_TTL } from '../../mesh/tables/configuration';
import type { LcProperty } from '../../mesh/tables/lighting';
import type { WorkingHours } from '../records/schemas';
import {
  type ControllerSettings,
  getSettingKey,
  type SceneValue,
  type SettingSubject,
} from '../settings/setting';
import { SettingSet } from '../settings/SettingSet';
import type { HoldLevels } from './holdLevels';

/** The settings that one device should hold. */
export class DevicePlan extends SettingSet {
  /** Whether the controller has a dark Standby and no motion input that would end it. */
  needsButtonToLeaveStandby = false;
  /** As in the light's `SensorControl`. */
  holdLevels: HoldLevels | null = null;
  /** Whether an occupied room rests in Prolong, which then has the timeout and Run's levels. */
  countsTimeoutInProlong = false;
  /** Set for a light that holds the levels and the timeout of `scene` outside `workingHours`. */
  afterHours: { workingHours: WorkingHours; scene: SceneValue } | null = null;
  private readonly volatileKeys = new Set<string>();

  /** Whether the light is under sensor control. */
  get isAutomatic(): boolean {
    return this.getValue({ kind: 'lcMode' }) === true;
  }

  getLcProperty(property: LcProperty): number | undefined {
    return this.getValue({ kind: 'lcProperty', property });
  }

  /** Null for a light without sensor control. */
  getControllerSettings(): ControllerSettings | null {
    if (!this.isAutomatic) return null;
    const entries = this.list('lcProperty').map(({ property, value }) => [property, value]);
    return {
      isOccupancyModeOn: this.getValue({ kind: 'occupancyMode' }) === true,
      properties: Object.fromEntries(entries),
    };
  }

  /** For a setting that normal use changes, so that another value in the device is no fault. */
  markVolatile(subject: SettingSubject): void {
    this.volatileKeys.add(getSettingKey(subject));
  }

  isVolatile(subject: SettingSubject): boolean {
    return this.volatileKeys.has(getSettingKey(subject));
  }

  /** Like `subscribe` and `publish`, does nothing when `elementAddress` is undefined. */
  bind(elementAddress: number | undefined, modelId: number): void {
    if (elementAddress === undefined) return;
    this.add({ kind: 'binding', elementAddress, modelId, value: true });
  }

  /** For a model that must not act. A binding that is only left out of the plan stays in the device. */
  unbind(elementAddress: number | undefined, modelId: number): void {
    if (elementAddress === undefined) return;
    this.add({ kind: 'binding', elementAddress, modelId, value: false });
  }

  /** Also binds the model. */
  subscribe(elementAddress: number | undefined, modelId: number, address: number): void {
    if (elementAddress === undefined) return;
    this.bind(elementAddress, modelId);
    this.add({ kind: 'subscription', elementAddress, modelId, address, value: true });
  }

  /** Also binds the model. */
  publish(
    elementAddress: number | undefined,
    modelId: number,
    address: number,
    { periodS = 0, ttl = USE_DEFAULT_TTL } = {},
  ): void {
    if (elementAddress === undefined) return;
    this.bind(elementAddress, modelId);
    this.add({ kind: 'publication', elementAddress, modelId, value: { address, periodS, ttl } });
  }
}
