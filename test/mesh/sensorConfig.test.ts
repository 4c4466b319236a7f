import { expandMessage } from '../../src/mesh/sensorConfig';
import type { SensorConfig } from '../../src/mesh/tables/lighting';

function expandConfig(config: SensorConfig) {
  const requests = expandMessage({ dst: 12, opcode: 'SENSOR_CFG_SET', params: config });
  return requests.map(({ dst, opcode, params }) => ({ dst, opcode, params }));
}

it('sends a timeout as the run time in milliseconds and leaves the occupancy mode alone', () => {
  expect(expandConfig({ timeoutS: 900 })).toEqual([
    { dst: 12, opcode: 'LIGHT_LC_PROPERTY_SET', params: { property: 'runTimeMs', value: 900_000 } },
  ]);
});

it('sends disabled motion as Occupancy Mode 0', () => {
  expect(expandConfig({ disableMotion: true })).toEqual([
    { dst: 12, opcode: 'LIGHT_LC_OCCUPANCY_MODE_SET', params: { isEnabled: false } },
  ]);
});

it('sends a vacancy level of 0', () => {
  expect(expandConfig({ vacancyLevel: 0 })).toEqual([
    { dst: 12, opcode: 'LIGHT_LC_PROPERTY_SET', params: { property: 'standbyLevel', value: 0 } },
  ]);
});
