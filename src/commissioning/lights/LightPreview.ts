import { Mutex } from 'async-mutex';
import { compareShallow } from 'mobx';

import { isLight } from '../../domain/devices/capabilities';
import type { CurveValue } from '../../domain/programs/circadianCurve';
import { listRows } from '../../domain/records/selectors';
import type { LightTarget } from '../live/CommandDelivery';
import type { LightControl } from '../live/LightControl';
import type { ZoneContext } from '../zoneContext';
import type { LightReservation, LightReservations } from './LightReservations';

interface PreviewedGroup {
  reservation: Promise<LightReservation | undefined>;
  value: CurveValue;
}

/** Shows values on the real lights, and restores the lights when it ends. A command ends a group's. */
export class LightPreview {
  /** By group ID. */
  private readonly groups = new Map<string, PreviewedGroup>();
  /** Reservations and releases run in turn, since groups may share lights. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly context: ZoneContext,
    private readonly reservations: LightReservations,
    private readonly lights: LightControl,
    /** Runs when a group's preview ends by a command, or cannot start because no light answers. */
    private readonly onInterrupted: () => void = () => undefined,
  ) {
    context.operations.register({
      isActive: () => this.groups.size > 0 || this.mutex.isLocked(),
      interrupt: () => this.end(),
    });
  }

  /** Does nothing without a connection, or for the present value. Resolves once the value is being sent. */
  async showValue(groupId: string, value: CurveValue): Promise<void> {
    if (this.context.transport.getConnectionState() !== 'connected') return;
    if (compareShallow(this.groups.get(groupId)?.value, value)) return;
    const group = this.groups.get(groupId) ?? this.startGroup(groupId, value);
    group.value = value;

    const reservation = await group.reservation;
    if (!reservation?.links.length || this.groups.get(groupId) !== group || group.value !== value)
      return;
    for (const target of this.listTargets(groupId)) {
      this.lights.showPreview(target, value.level, value.cctK);
    }
  }

  end(): Promise<void> {
    const groups = [...this.groups.values()];
    this.groups.clear();
    return this.releaseGroups(groups);
  }

  /** As in a scene, a row that has a value of its own does not take its room's. */
  private listTargets(groupId: string): LightTarget[] {
    const { data } = this.context.document;
    const rowIds = listRows(data, groupId).map(({ id }) => id);
    const followingRowIds = rowIds.filter((id) => !this.groups.has(id));
    if (followingRowIds.length === rowIds.length) return [{ type: 'group', id: groupId }];
    const lightsWithoutRow = [...data.devices.values()].filter(
      (device) =>
        isLight(device) &&
        device.groupIds.includes(groupId) &&
        !device.groupIds.some((id) => rowIds.includes(id)),
    );
    return [
      ...followingRowIds.map((id) => ({ type: 'group', id }) as const),
      ...lightsWithoutRow.map(({ id }) => ({ type: 'device', id }) as const),
    ];
  }

  private startGroup(groupId: string, value: CurveValue): PreviewedGroup {
    const group = { reservation: this.reserveGroup(groupId), value };
    this.groups.set(groupId, group);
    const endGroup = (): void => {
      if (this.groups.get(groupId) !== group) return;
      this.groups.delete(groupId);
      void this.releaseGroups([group]);
      this.onInterrupted();
    };
    void group.reservation.then((reservation) => {
      if (reservation?.signal.aborted) endGroup();
      else reservation?.signal.addEventListener('abort', endGroup);
      const isUnanswered = reservation?.links.length === 0 && reservation.unreachableCount > 0;
      if (!isUnanswered || this.groups.get(groupId) !== group) return;
      this.lights.reportUnanswered([{ type: 'group', id: groupId }]);
      this.onInterrupted();
    });
    return group;
  }

  private releaseGroups(groups: PreviewedGroup[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const { reservation } of groups) await (await reservation)?.release();
    });
  }

  private reserveGroup(groupId: string): PreviewedGroup['reservation'] {
    return this.mutex
      .runExclusive(() => this.reservations.reserveGroup(groupId))
      .catch((error: unknown) => {
        this.context.logger.warn('Preview could not start', { error: String(error) });
        return undefined;
      });
  }
}
