import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { createTestSite, TRANSPORT_KINDS } from '../support/testSite';

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const originalDescriptors = Object.getOwnPropertyDescriptors(globalThis);

/** Makes every network API fail, and returns the mock that records each attempt. */
function enterAirplaneMode() {
  const requestMock = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  for (const name of NETWORK_APIS) {
    Object.defineProperty(globalThis, name, { value: requestMock, configurable: true });
  }
  return requestMock;
}

afterEach(() => {
  for (const name of NETWORK_APIS) {
    Reflect.deleteProperty(globalThis, name);
    if (originalDescriptors[name])
      Object.defineProperty(globalThis, name, originalDescriptors[name]);
  }
});

describe.each(TRANSPORT_KINDS)('over the %s transport', (transport) => {
  /** Shows the Zone list, with a zone that has the scene "Workday" for two fixtures. */
  async function launchInAirplaneMode() {
    const requestMock = enterAirplaneMode();
    const site = createTestSite({ transport });
    const phone = site.createPhoneWithZone();
    const fixtures = site.mesh.addNodes('fixture', 2);
    const groupId = await site.commissionGroup(phone, 'Office', fixtures);
    phone.session.scenes.create({ name: 'Workday', entries: [{ groupId, level: 80, cctK: 4000 }] });
    await site.disconnectPhone(phone);
    return { user: await renderApp(site, phone), fixtures, requestMock };
  }

  it('acceptance 10: in airplane mode, renaming a zone succeeds with no network request', async () => {
    const { user, requestMock } = await launchInAirplaneMode();

    await user.press(/options/i);
    await user.press('Rename');
    await user.typeText('Zone name', 'Second Floor');
    await user.press('Save');
    await user.press(/^Second Floor, /);

    expect(screen.getByRole('heading', { name: 'Second Floor' })).toBeOnTheScreen();
    expect(requestMock).not.toHaveBeenCalled();
  });

  it('acceptance 10: in airplane mode, editing a scene succeeds with no network request', async () => {
    const { user, fixtures, requestMock } = await launchInAirplaneMode();
    await user.press(/^My Lights, /);
    await user.waitForText('Connected');
    await user.press('Scenes');

    await user.press('Edit Workday');
    await user.press(/^Adjust Office/);
    await user.typeText('Level', '40 %');
    await user.typeText('Colour', '3000k');
    await user.press('Done');
    await user.press('Save');
    await user.waitForText('Saved');
    await user.press(/^Recall Workday, the default scene, Office · 40%/);
    await user.advanceTime(3000);

    for (const fixture of fixtures)
      expect(fixture.getLight()).toMatchObject({ level: 40, cctK: 3000 });
    expect(requestMock).not.toHaveBeenCalled();
  });
});
