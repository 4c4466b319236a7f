import { compareShallow } from 'mobx';

import {
  getPlannedLcLevels,
  getSceneState,
  type LightState,
  omitStandby,
} from '../../domain/planning/sceneState';
import type { LcProperties } from '../../domain/settings/setting';
import type { PlannedLink } from '../clients/deviceLink';
import { readLcLevels, readLightState } from './lightState';
import { getPresentLcLevels } from './presentSettings';

/** The light whose state `link` should take: one under the same control, if the room has one. */
export function chooseReference(link: PlannedLink, peers: PlannedLink[]): PlannedLink | undefined {
  return peers.find(({ plan }) => plan.isAutomatic === link.plan.isAutomatic) ?? peers[0];
}

/** What a light of the room shows now, with the levels that a recall has given its controller. */
export async function readRoomState(reference: PlannedLink): Promise<LightState> {
  const state = await readLightState(reference);
  return state.isAutomatic ? { ...state, lcLevels: await readSceneLevels(reference) } : state;
}

/** Returns this hour's levels if those read equal no scene's, as while another phone is storing. */
async function readSceneLevels(reference: PlannedLink): Promise<LcProperties> {
  const { plan } = reference;
  const levels = await readLcLevels(reference);
  const isOfScene = plan
    .list('scene')
    .some(({ value }) =>
      compareShallow(omitStandby(getSceneState(value, plan).lcLevels), omitStandby(levels)),
    );
  return isOfScene ? levels : getPresentLcLevels(reference);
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
