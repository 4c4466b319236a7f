import type { Group } from '../../domain/records/schemas';
import type { ZoneData } from '../../domain/records/zoneData';
import { hasTid, type IncomingMessage } from '../../mesh/messages';

/** Whether a switch or another phone sent the message in order to change lights. */
export function isLightCommand(message: IncomingMessage): boolean {
  return hasTid(message.opcode) || message.opcode === 'LIGHT_LC_MODE_SET';
}

const ALL_NODES_ADDRESS = 0xffff;

export function listAddressedGroups(data: ZoneData, dst: number): Group[] {
  return [...data.groups.values()].filter(
    (group) =>
      dst === ALL_NODES_ADDRESS || dst === group.groupAddress || dst === group.controlAddress,
  );
}
