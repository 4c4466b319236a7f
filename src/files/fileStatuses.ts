// The lights of a room share most settings, so a file lists each distinct state once, in
// `settings`, and a device's status holds indexes into that list.
import { z } from 'zod';

import { indexSettingStates, type SettingState } from '../domain/settings/settingState';
import { type StoredStatus, storedStatusSchema } from '../domain/settings/storedStatus';
import { ImportError, parseValue } from './ImportError';

const statusFieldSchema = z.object({
  status: storedStatusSchema.extend({ settings: z.array(z.int()) }),
});

export class StatusEncoder {
  readonly settings: SettingState[] = [];
  private readonly indexesByJson = new Map<string, number>();

  /** A `pendingRestore` loses its `state`, which is out of date when the file is read. */
  encodeStatus(status: StoredStatus): object {
    const settings = [...status.settings.values()].map((state) => {
      const json = JSON.stringify(state);
      const index = this.indexesByJson.get(json) ?? this.settings.push(state) - 1;
      this.indexesByJson.set(json, index);
      return index;
    });
    const pendingRestore = status.pendingRestore && { ...status.pendingRestore, state: null };
    return { ...status, settings, pendingRestore, uncheckedWrites: undefined };
  }
}

/** `device` is a device of the file, and `states` the file's `settings`. */
export function parseStatus(device: unknown, states: SettingState[], path: string): StoredStatus {
  const { status } = parseValue(statusFieldSchema, device, path);
  const settings = status.settings.map((value) => {
    const state = states[value];
    if (state) return state;
    const rule = 'must be an index of the settings list';
    throw new ImportError({ code: 'invalidValue', path: `${path}.status.settings`, rule, value });
  });
  return { ...status, settings: indexSettingStates(settings) };
}
