import { compareShallow } from 'mobx';

import { getPlannedLcLevels, type LightState } from '../../domain/planning/sceneState';
import type { PlannedLink } from '../clients/deviceLink';
import { readLcLevels, readLightState } from './lightState';

/** The light whose state `link` should take: one under the same control, if the room has one. */
export function chooseReference(link: PlannedLink, peers: PlannedLink[]): PlannedLink | undefined {
  return peers.find(({ plan }) => plan.isAutomatic === link.plan.isAutomatic) ?? peers[0];
}

/** What a light of the room shows now, with the levels that a recall has given its controller. */
export async function readRoomState(reference: PlannedLink): Promise<LightState> {
  const state = await readLightState(reference);
  return state.isAutomatic ? { ...state, lcLevels: await readLcLevels(reference) } : state;
}

/** The `roomState` of `reference` for a light that is in `current`, as far as their plans agree. */
export function adaptRoomState(
  link: PlannedLink,
  current: LightState,
  reference: PlannedLink,
  roomState: LightState,
): LightState {
  // A light without sensor control says nothing about whether the room is in Manual.
  const isManual = reference.plan.isAutomatic && !roomState.isAutomatic;
  const hasEqualLevels = compareShallow(
    getPlannedLcLevels(link.plan),
    getPlannedLcLevels(reference.plan),
  );
  return {
    ...roomState,
    isAutomatic: link.plan.isAutomatic && !isManual,
    cctK: current.cctK === null ? null : roomState.cctK,
    lcLevels: hasEqualLevels ? roomState.lcLevels : {},
  };
}
