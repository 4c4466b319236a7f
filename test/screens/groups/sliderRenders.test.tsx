import { getZonePath } from '../../../src/screens/common/useZonePath';
import { ListScreen } from '../../../src/ui/screen/ListScreen';
import { renderApp, SLIDER_WIDTH } from '../../support/renderApp';
import { createTestSite } from '../../support/testSite';

// The real component, wrapped so that its calls count the renders of a screen's list.
jest.mock('../../../src/ui/screen/ListScreen', () => ({
  ListScreen: jest.fn(jest.requireActual('../../../src/ui/screen/ListScreen').ListScreen),
}));

const DRAG_POSITIONS = [0.8, 0.7, 0.6, 0.5].map((ratio) => ratio * SLIDER_WIDTH);

it.each([
  { screenName: 'the Groups tab', isDetail: false, label: 'Office brightness' },
  { screenName: 'Group detail', isDetail: true, label: 'Brightness' },
  { screenName: 'Group detail', isDetail: true, label: 'Colour temperature' },
])('does not render the list of $screenName for a drag of $label', async ({ isDetail, label }) => {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  const fixtures = site.mesh.addNodes('fixture', 3);
  const groupId = await site.commissionGroup(phone, 'Office', fixtures);
  fixtures[0].triggerMotion();
  await site.clock.advanceTime(10_000);
  const segments = isDetail ? ['groups', groupId] : [];
  const user = await renderApp(site, phone, getZonePath(phone.session.zoneId, ...segments));
  if (isDetail) await user.press(/^Colour, /);
  const initialLight = fixtures[0].getLight();
  const initialRenderCount = jest.mocked(ListScreen).mock.calls.length;

  await user.dragSlider(label, DRAG_POSITIONS);
  await user.advanceTime(3000);

  expect(fixtures[0].getLight()).not.toEqual(initialLight);
  expect(jest.mocked(ListScreen).mock.calls.length).toBe(initialRenderCount);
});
