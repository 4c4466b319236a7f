import { type ReceiverOffer, searchReceivers } from '../commissioning/adding/receiverSearch';
import type { LiveState } from '../commissioning/live/LiveState';
import type { ZoneContext } from '../commissioning/zoneContext';
import {
  addKineticSwitch,
  changeReceiver,
  checkSwitchIsNew,
  type KineticSwitchDraft,
  replaceKineticSwitch,
} from '../domain/edits/kineticSwitchEdits';
import { adoptRockerLinks } from '../domain/kinetic/foreignRockerLinks';
import { listFreeReceivers, type Receiver } from '../domain/kinetic/receivers';
import { coerceName, createUniqueName } from '../domain/names';
import { getKineticSwitchId } from '../domain/records/schemas';
import type { ZoneChange } from '../domain/records/zoneData';
import type { EnOceanCredentials } from '../mesh/tables/enOcean';

/** Adds and moves EnOcean switches. The sync engine then pairs their receivers. */
export class KineticSwitchStore {
  constructor(
    private readonly context: ZoneContext,
    private readonly live: LiveState,
  ) {}

  /** Throws a `RuleError` if the zone has the switch. */
  checkIsNew(switchAddress: string): void {
    checkSwitchIsNew(this.context.document.data, switchAddress);
  }

  suggestName(groupId: string | null): string {
    const { groups, devices } = this.context.document.data;
    const groupName = groups.get(groupId ?? '')?.name ?? 'EnOcean';
    const names = [...devices.values()].map(({ name }) => name);
    return createUniqueName(coerceName(`${groupName} Switch`, 'Switch'), names);
  }

  /** Asks `chosen`, or else the free receivers, those that are offline last. See `searchReceivers`. */
  searchReceiver(
    {
      switchAddress,
      groupId,
      chosen,
    }: { switchAddress: string; groupId: string | null; chosen?: Receiver },
    signal: AbortSignal,
  ): Promise<ReceiverOffer | null> {
    const isOffline = ({ host }: Receiver): boolean =>
      this.live.getDevice(host.id).isOnline === false;
    const free = listFreeReceivers(this.context.document.data, groupId);
    const candidates = [...free.filter((each) => !isOffline(each)), ...free.filter(isOffline)];
    return searchReceivers(this.context, chosen ? [chosen] : candidates, switchAddress, signal);
  }

  /** Returns the ID of the new device. */
  add(draft: KineticSwitchDraft): string {
    const { document, clock } = this.context;
    this.commitPairing(addKineticSwitch(document.data, draft, clock.getTimeMs()), draft.receiver);
    return getKineticSwitchId(draft.credentials.address);
  }

  /** Returns the ID of the new device. */
  replace(deviceId: string, credentials: EnOceanCredentials): string {
    const { document } = this.context;
    document.commit(replaceKineticSwitch(document.data, deviceId, credentials));
    return getKineticSwitchId(credentials.address);
  }

  changeReceiver(deviceId: string, receiver: Receiver): void {
    this.commitPairing(changeReceiver(this.context.document.data, deviceId, receiver), receiver);
  }

  private commitPairing(changes: ZoneChange[], receiver: Receiver): void {
    const { document, statuses } = this.context;
    const { id } = receiver.host;
    document.commit(changes, new Map([[id, adoptRockerLinks(statuses.get(id), receiver)]]));
  }
}
