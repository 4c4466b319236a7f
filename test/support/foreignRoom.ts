import { ModelId } from '../../src/mesh/models';
import type { NodeKind } from '../fakes/mesh/nodeKinds';
import { ForeignSite, publishModel, subscribeModel } from './foreignSite';

export const GROUP_ADDRESS = 0xc010;
const MINUTE_MS = 60_000;

interface RoomOptions {
  sensorKind?: NodeKind;
  lightKind?: NodeKind;
}

/** Three lights at 80% for 10 min, and a sensor that reports to their group's address. */
export function createRoom({
  sensorKind = 'ceilingSensor',
  lightKind = 'fixtureWithoutSensor',
}: RoomOptions = {}) {
  const foreign = new ForeignSite({ [GROUP_ADDRESS]: 'Office' });
  const lights = ['A', 'B', 'C'].map((name) => foreign.addNode(lightKind, name));
  for (const light of lights) {
    subscribeModel(light, 0, ModelId.lightnessServer, [GROUP_ADDRESS]);
    const controllerIndex = light.findElementIndex(ModelId.lcServer);
    subscribeModel(light, controllerIndex, ModelId.lcServer, [GROUP_ADDRESS]);
    const { lc } = light.output.state;
    lc.isOccupancyModeOn = true;
    Object.assign(lc.properties, { runLevel: 80, runTimeMs: 600_000, prolongTimeMs: 0, runLux: 0 });
  }
  const sensor = foreign.addNode(sensorKind, 'Sensor');
  publishModel(sensor, 0, ModelId.sensorServer, GROUP_ADDRESS);
  const { site } = foreign;
  const listLevels = () => lights.map((light) => light.getLight().level);
  const walkIn = async () => {
    await site.clock.advanceTime(30 * MINUTE_MS);
    expect(listLevels()).toEqual([0, 0, 0]);
    sensor.triggerMotion();
    await site.clock.advanceTime(5000);
    return listLevels();
  };
  return { foreign, site, lights, sensor, listLevels, walkIn };
}
