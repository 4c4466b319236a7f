import { DEFAULT_CIRCADIAN_POINTS } from '../../../src/domain/automation/circadianEdits';
import { createTestRoom, MINUTE_MS, TIMEOUT_S } from './testRoom';

async function enterBackgroundDuring(startActivity) {
  const office = await createTestRoom({ transport: 'ble' });
  office.room.setOccupied(true);
  await office.clock.advanceTime(2000);
  void startActivity(office.session, office.groupId);
  await office.clock.advanceTime(3000);

  office.phone.system.setForeground(false);
  await office.clock.advanceTime(MINUTE_MS);
  return office;
}

const startCalibration = ({ calibration }, groupId) => calibration.start(groupId);

describe('when the app goes to the background', () => {
  it.each([
    ['a calibration', startCalibration],
    [
      'a scene preview',
      ({ scenes }, groupId) => scenes.previewEntry({ groupId, level: 5, cctK: 3000 }),
    ],
    [
      'a circadian preview',
      ({ circadian }, groupId) => circadian.playPreview(groupId, DEFAULT_CIRCADIAN_POINTS),
    ],
  ])('the lights of %s return to automatic control', async (_, startActivity) => {
    const office = await enterBackgroundDuring(startActivity);

    const expected = { level: 100, isAutomatic: true };
    expect(office.getLights()).toMatchObject([expected, expected]);
  });

  it('the lights of a walk test get their real timeout', async () => {
    const { lights } = await enterBackgroundDuring(({ walkTest }, id) => walkTest.start(id));

    expect(lights[0].state.lc.properties.runTimeMs).toBe(TIMEOUT_S * 1000);
  });

  it('a calibration shows as failed', async () => {
    const { session } = await enterBackgroundDuring(startCalibration);

    expect(session.calibration.run).toMatchObject({ status: 'failed', cause: 'connectionLost' });
  });

  it('the connection ends after the lights have been restored', async () => {
    const { session } = await enterBackgroundDuring(startCalibration);

    expect(session.connectionState).toBe('disconnected');
  });
});
