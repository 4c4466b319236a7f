import { describeDifferences } from '../../../src/screens/findings/describeDifferences';

describe('describeDifferences', () => {
  it('gives both values of a setting that the user sets', () => {
    const setting = { kind: 'lcProperty', property: 'runTimeMs' };

    const lines = describeDifferences([{ setting, deviceValue: 300_000, plannedValue: 900_000 }]);

    expect(lines).toEqual(['Timeout: 5 min in the device, 15 min in this zone']);
  });

  it('calls the Prolong time the timeout for a light that holds in Prolong', () => {
    const setting = { kind: 'lcProperty', property: 'prolongTimeMs' };
    const difference = { setting, deviceValue: 300_000, plannedValue: 900_000 };

    const lines = describeDifferences([difference], true);

    expect(lines).toEqual(['Timeout: 5 min in the device, 15 min in this zone']);
  });

  it('counts the protocol settings without naming them', () => {
    const lines = describeDifferences([
      { setting: { kind: 'appKey' }, deviceValue: false, plannedValue: true },
      { setting: { kind: 'defaultTtl' }, deviceValue: 5, plannedValue: 12 },
    ]);

    expect(lines).toEqual(['2 settings missing or changed']);
  });
});
