import { getFirmwareProfile } from '../../../src/domain/devices/firmwareProfile';
import { ModelId } from '../../../src/mesh/models';

function createNode(elementModelIds, observedProfile) {
  const elements = elementModelIds.map((sigModelIds) => ({ sigModelIds, vendorModelIds: [] }));
  return { composition: { companyId: 0x0211, elements }, observedProfile };
}

const TELINK_LAYOUT = [[ModelId.lightnessServer, ModelId.lcServer, ModelId.sensorClient]];

test("guesses Telink's behaviour from a controller on the lightness element", () => {
  expect(getFirmwareProfile(createNode(TELINK_LAYOUT))).toMatchObject({
    stopsTimeoutOnCommand: true,
    ignoresOccupancyMode: true,
  });
});

test('guesses the standard behaviour from a controller on its own element', () => {
  const node = createNode([[ModelId.lightnessServer, ModelId.sensorClient], [ModelId.lcServer]]);

  expect(getFirmwareProfile(node)).toMatchObject({
    stopsTimeoutOnCommand: false,
    ignoresOccupancyMode: false,
  });
});

test('prefers each observed value to its guess', () => {
  const node = createNode(TELINK_LAYOUT, { ignoresOccupancyMode: false, subscriptionCapacity: 3 });

  expect(getFirmwareProfile(node)).toMatchObject({
    stopsTimeoutOnCommand: true,
    ignoresOccupancyMode: false,
    subscriptionCapacity: 3,
  });
});
