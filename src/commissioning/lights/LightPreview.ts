import { Mutex } from 'async-mutex';

import type { CurveValue } from '../../domain/programs/circadianCurve';
import type { LightControl } from '../live/LightControl';
import type { ZoneContext } from '../zoneContext';
import type { LightReservation, LightReservations } from './LightReservations';

interface PreviewedGroup {
  reservation: Promise<LightReservation | undefined>;
  value: CurveValue;
}

/** Shows values on the real lights, and restores the lights when it ends. */
export class LightPreview {
  /** By group ID. */
  private readonly groups = new Map<string, PreviewedGroup>();
  /** Reservations and releases run in turn, since groups may share lights. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly context: ZoneContext,
    private readonly reservations: LightReservations,
    private readonly lights: LightControl,
  ) {
    context.operations.register({
      isActive: () => this.groups.size > 0 || this.mutex.isLocked(),
      interrupt: () => this.end(),
    });
  }

  /** Does nothing without a connection. Resolves once the value is being sent. */
  async showValue(groupId: string, value: CurveValue): Promise<void> {
    if (this.context.transport.getConnectionState() !== 'connected') return;
    const group = this.groups.get(groupId) ?? { reservation: this.reserveGroup(groupId), value };
    group.value = value;
    this.groups.set(groupId, group);

    const reservation = await group.reservation;
    if (!reservation || this.groups.get(groupId) !== group || group.value !== value) return;
    const target = { type: 'group', id: groupId } as const;
    this.lights.setCct(target, value.cctK);
    this.lights.setLevel(target, value.level);
  }

  end(): Promise<void> {
    const groups = [...this.groups.values()];
    this.groups.clear();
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
