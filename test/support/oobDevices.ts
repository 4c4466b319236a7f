import type { OobSpecification } from '../fakes/mesh/SimulatedOob';

export const STATIC_CODE = '0f1e2d3c4b5a69788796a5b4c3d2e1f0';
export const WRONG_STATIC_CODE = `${STATIC_CODE.slice(0, -1)}1`;

/** Its OOB Information says "on the box" and "on the device". */
export const STATIC_OOB: OobSpecification = {
  policy: 'demanded',
  staticValue: STATIC_CODE,
  information: 0x8800,
};
export const BLINK_OOB: OobSpecification = {
  policy: 'demanded',
  output: { actions: ['blink'], size: 4 },
};
export const PUSH_OOB: OobSpecification = {
  policy: 'demanded',
  input: { actions: ['push'], size: 4 },
};
