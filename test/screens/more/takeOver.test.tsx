import { screen } from '@testing-library/react-native';
import { ModelId } from '../../../src/mesh/models';
import { getZonePath } from '../../../src/screens/common/useZonePath';
import { createEntry, ForeignSite, publishModel, subscribeModel } from '../../support/foreignSite';
import { renderApp } from '../../support/renderApp';
import { takeOverDevices } from '../../support/takeOver';
import { findDevice } from '../../support/testSite';

/** Two lights of "Office", of which one holds a timer that recalls a scene. */
async function openTakeOver(arrange = (_lights) => {}) {
  const foreign = new ForeignSite({ 0xc010: 'Office' });
  const lights = ['Desk', 'Door'].map((name) => foreign.addNode('oneElementFixture', name));
  for (const light of lights) subscribeModel(light, 0, ModelId.lightnessServer, [0xc010]);
  const { schedule } = lights[0].output.state;
  schedule[0] = createEntry({ hour: 7, action: 'recall', sceneNumber: 3 });
  arrange(lights);
  const phone = await foreign.importZone();
  const user = await renderApp(foreign.site, phone, getZonePath(phone.session.zoneId, 'sync'));
  await user.press('Take over 2 devices');
  return { user, phone, lights, schedule };
}

it('removes what the preview lists only after the confirmation', async () => {
  const { user, schedule } = await openTakeOver();
  await user.waitForText('2 devices ready');
  expect(screen.getByText('Recall a scene in Desk')).toBeOnTheScreen();
  expect(schedule[0].action).toBe('recall');

  await user.press('Take over 2 devices');
  await user.waitForText('Everything is saved');

  expect(schedule[0].action).toBe('none');
});

it('names a device that does not answer, and reads it on request', async () => {
  const { user, lights } = await openTakeOver(([, door]) => door.cutPower());
  await user.waitForText(/^Door\. Check the power/);
  lights[1].restorePower();

  await user.press('Try again');

  await user.waitForText('2 devices ready');
  expect(screen.queryByText('Not responding')).toBeNull();
});

it('stops reading on request', async () => {
  const { user } = await openTakeOver(([, door]) => door.cutPower());

  await user.press('Stop');

  expect(screen.getByText('Reading stopped')).toBeOnTheScreen();
});

it("shows a kept link on the device's screen", async () => {
  const foreign = new ForeignSite({});
  const keypad = foreign.addNode('sunricher-keypad-mains', 'Keypad');
  publishModel(keypad, 1, ModelId.onOffClient, 0xc020);
  const phone = await foreign.importZone();
  await takeOverDevices(foreign.site, phone);

  const path = getZonePath(phone.session.zoneId, 'devices', findDevice(phone, keypad).id);
  await renderApp(foreign.site, phone, path);

  expect(screen.getByText(/^Button 2 works as before/)).toBeOnTheScreen();
});
