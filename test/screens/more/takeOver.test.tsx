import { screen } from '@testing-library/react-native';
import { ModelId } from '../../../src/mesh/models';
import { getZonePath } from '../../../src/screens/common/useZonePath';
import { createEntry, ForeignSite, subscribeModel } from '../../support/foreignSite';
import { renderApp } from '../../support/renderApp';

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
  await user.waitForText('Ready to take over 2 devices');
  expect(screen.getByText(/Every day · Recall a scene/)).toBeOnTheScreen();
  expect(schedule[0].action).toBe('recall');

  await user.press('Take over 2 devices');
  await user.waitForText('Everything is saved');

  expect(schedule[0].action).toBe('none');
});

it('names a device that does not answer, and reads it on request', async () => {
  const { user, lights } = await openTakeOver(([, door]) => door.cutPower());
  await user.waitForText(/^Door\. Check the power/);
  lights[1].restorePower();

  await user.press('Try 1 device again');

  await user.waitForText('Ready to take over 2 devices');
  expect(screen.queryByText('Not responding')).toBeNull();
});

it('stops reading on request', async () => {
  const { user } = await openTakeOver(([, door]) => door.cutPower());

  await user.press('Stop');

  expect(screen.getByText('Reading stopped')).toBeOnTheScreen();
});
