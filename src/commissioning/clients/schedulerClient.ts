import { getModelAddress } from '../../domain/devices/capabilities';
import { ModelId } from '../../mesh/models';
import type { ScheduleEntry } from '../../mesh/tables/sceneAndTime';
import type { DeviceLink } from './deviceLink';

/** The Scheduler Server and its Setup Server. */
export const schedulerClient = {
  async getDefinedIndexes({ device, request }: DeviceLink): Promise<number[]> {
    const dst = getModelAddress(device, ModelId.schedulerServer);
    return (await request({ dst, opcode: 'SCHEDULER_GET', params: {} })).params.indexes;
  },

  async getEntry({ device, request }: DeviceLink, index: number): Promise<ScheduleEntry> {
    const dst = getModelAddress(device, ModelId.schedulerServer);
    return (await request({ dst, opcode: 'SCHEDULER_ACTION_GET', params: { index } })).params;
  },

  /** Leaves out a cleared entry, which Telink firmware goes on listing. */
  async getEntries(link: DeviceLink): Promise<ScheduleEntry[]> {
    const entries: ScheduleEntry[] = [];
    for (const index of await this.getDefinedIndexes(link))
      entries.push(await this.getEntry(link, index));
    return entries.filter(({ action }) => action !== 'none');
  },

  async setEntry({ device, request }: DeviceLink, params: ScheduleEntry): Promise<ScheduleEntry> {
    const dst = getModelAddress(device, ModelId.schedulerSetupServer);
    return (await request({ dst, opcode: 'SCHEDULER_ACTION_SET', params })).params;
  },
};
