import { updateGroup } from '../../../src/domain/edits/groupEdits';
import { planLcLevel } from '../../../src/domain/planning/daylightRegulator';
import { planDeviceConfig } from '../../../src/domain/planning/planDeviceConfig';
import { createZoneIndex } from '../../../src/domain/planning/zoneIndex';
import type { Group } from '../../../src/domain/records/schemas';
import type { NodeKind } from '../../fakes/mesh/nodeKinds';
import { createTestSite } from '../../support/testSite';

/** The settings of each device, after the last one has calibrated the group if `targetLux` is given. */
async function planGroup(kinds: NodeKind[], fields: Partial<Group> = {}, targetLux?: number) {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  const groupId = phone.session.groups.create('Office');
  const devices = await site.addDevices(
    phone,
    kinds.map((kind) => site.mesh.addNode(kind)),
    groupId,
  );
  const sensorDeviceId = devices[devices.length - 1].id;
  const calibration = targetLux
    ? { targetLux, daylightLux: 0, sensorDeviceId, readings: [], measuredAt: 0 }
    : null;
  const { document } = phone.session.context;
  document.commit([updateGroup(groupId, { ...fields, calibration })]);
  const index = createZoneIndex(document.data);
  return devices.map((device) => planDeviceConfig(index, device));
}

describe('planDeviceConfig', () => {
  it('plans LC mode off for a group without sensors', async () => {
    const [settings] = await planGroup(['fixtureWithoutSensor']);

    expect(settings.getValue({ kind: 'lcMode' })).toBe(false);
  });

  it('plans LC mode off for a light of an independent group that no sensor reports to', async () => {
    const plans = await planGroup(['fixtureWithoutSensor', 'fixture'], { mode: 'independent' });

    expect(plans.map((settings) => settings.getValue({ kind: 'lcMode' }))).toEqual([false, true]);
  });

  it('gives a calibrated light a minimum lightness of 30% and the lux target', async () => {
    const [settings] = await planGroup(['fixtureWithoutSensor', 'ceilingSensor'], {}, 400);

    expect(settings.getLcProperty('runLevel')).toBe(30);
    expect(settings.getLcProperty('runLux')).toBe(400);
  });

  it('gives only the calibration sensor a periodic publication', async () => {
    const plans = await planGroup(['fixture', 'fixture'], {}, 400);

    const isPeriodic = plans.map((settings) =>
      settings
        .list('publication')
        .some(({ value }) => value.address === 0xc002 && value.periodS === 10),
    );
    expect(isPeriodic).toEqual([false, true]);
  });

  it('does not make a battery sensor a relay', async () => {
    const plans = await planGroup(['fixture', 'batteryCeilingSensor']);

    expect(plans.map((settings) => settings.has({ kind: 'feature', feature: 'relay' }))).toEqual([
      true,
      false,
    ]);
  });
});

describe('planLcLevel', () => {
  it('scales the lux target by the square of the level', () => {
    expect(planLcLevel(50, 400)).toEqual({ level: 15, lux: 100 });
  });

  it('keeps level 0 off in a calibrated group', () => {
    expect(planLcLevel(0, 400)).toEqual({ level: 0, lux: 0 });
  });
});
