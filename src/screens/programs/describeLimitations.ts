import type { LightLimitations } from '../../domain/devices/lightCapabilities';

type Limitation = Exclude<keyof LightLimitations, 'lightCount'>;

export type ProgramFeature = 'scene' | 'sceneTimer' | 'onTimer' | 'offTimer' | 'circadian';

const APPEARANCE_LIMITATIONS = {
  withoutDimming: 'can’t dim, and will only switch on or off',
  withoutCct: 'can’t change colour temperature',
};

const NO_CLOCK_FOR_TIMER = 'can’t keep time, and won’t run this timer';

/** Each phrase completes "2 of 8 lights …". */
const LIMITATION_PHRASES: Record<ProgramFeature, Partial<Record<Limitation, string>>> = {
  scene: {
    withoutScenes: 'can’t store scenes, and will follow only when you recall from this app',
    withoutRecall: 'will only switch on or off, and only when you recall from this app',
    ...APPEARANCE_LIMITATIONS,
  },
  sceneTimer: {
    withoutScheduler: NO_CLOCK_FOR_TIMER,
    withoutScenes: 'can’t store scenes, and won’t take this scene’s level or colour',
    withoutRecall: 'would stay on in an empty room, and will run this timer only to turn off',
  },
  onTimer: {
    withoutScheduler: NO_CLOCK_FOR_TIMER,
    withoutRecall: 'would stay on in an empty room, and won’t run this timer',
  },
  offTimer: { withoutScheduler: NO_CLOCK_FOR_TIMER },
  circadian: {
    withoutScheduler: 'can’t keep time, and won’t follow the curve',
    withoutScenes: 'can’t store scenes, and won’t follow the curve',
    withoutRecall: 'would stay on in an empty room, and won’t follow the curve',
    ...APPEARANCE_LIMITATIONS,
  },
};

export function describeShare(count: number, lightCount: number): string {
  if (count < lightCount) return `${count} of ${lightCount} lights`;
  return lightCount === 1 ? 'This light' : 'These lights';
}

/** One sentence for each part of `feature` that some of the lights cannot do. */
export function describeLimitations(
  limitations: LightLimitations,
  feature: ProgramFeature,
): string[] {
  const phrases = Object.entries(LIMITATION_PHRASES[feature]) as [Limitation, string][];
  return phrases
    .filter(([limitation]) => limitations[limitation] > 0)
    .map(
      ([limitation, phrase]) =>
        `${describeShare(limitations[limitation], limitations.lightCount)} ${phrase}.`,
    );
}
