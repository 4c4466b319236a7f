import { act, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { App } from '../../src/App';
import { AppLauncher } from '../../src/stores/AppLauncher';
import { AppUser } from '../support/renderApp';
import { createOccupiedRoom } from '../support/testRoom';
import { createTestSite } from '../support/testSite';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `lightingcontrol://${path}`,
}));
jest.mock('../../src/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./src/app'),
}));

/** Returns a function that mounts the root component, as Android does for each activity. */
function startProcess(site, createServices) {
  const launcher = new AppLauncher(createServices);
  return async () => {
    render(<App launcher={launcher} />);
    const user = new AppUser(site, () => '');
    await user.advanceTime(1000);
    return user;
  };
}

function createFailingFactory(services, failureCount: number) {
  return () => {
    if (failureCount-- > 0) throw new Error('Keystore operation failed');
    return services;
  };
}

beforeEach(() => jest.useFakeTimers());

describe('a recreated activity', () => {
  it('restores the lights when the user leaves it during a calibration', async () => {
    const room = await createOccupiedRoom({ transport: 'ble' });
    const { site, zoneId, groupId } = room;
    const phone = room.phone.restart();
    const startActivity = startProcess(site, () => phone.services);
    await startActivity();
    screen.unmount();
    const user = await startActivity();
    act(() => router.push(`/zones/${zoneId}/groups/${groupId}/calibration`));
    await user.advanceTime(5000);
    await user.press('Start');
    await user.waitUntil(() => room.getLevels().every((level) => level === 0));

    act(() => phone.system.setForeground(false));
    await user.advanceTime(5000);

    const expected = { level: 100, isAutomatic: true };
    expect(room.getLights()).toMatchObject([expected, expected]);
  });

  it('shows a file that was opened while no activity existed', async () => {
    const site = createTestSite({ transport: 'fake' });
    const phone = site.createPhone();
    const startActivity = startProcess(site, () => phone.services);
    await startActivity();
    screen.unmount();

    phone.files.openFile('Office.zone.json.gz', Uint8Array.of(1));
    await startActivity();

    expect(screen.getByText('Office.zone.json.gz')).toBeOnTheScreen();
  });
});

describe('an error while the services are created', () => {
  function startFailingProcess(failureCount: number) {
    const site = createTestSite({ transport: 'fake' });
    return startProcess(site, createFailingFactory(site.createPhone().services, failureCount));
  }

  it('is shown with its message', async () => {
    await startFailingProcess(1)();

    expect(screen.getByText(/Keystore operation failed/)).toBeOnTheScreen();
  });

  it('is replaced by the Zone list when Retry succeeds', async () => {
    const user = await startFailingProcess(1)();

    await user.press('Retry');

    expect(screen.getByText('No zones yet')).toBeOnTheScreen();
  });

  it('shows a toast when Retry fails too', async () => {
    const user = await startFailingProcess(2)();

    await user.press('Retry');

    expect(screen.getByText(/still can’t start/)).toBeOnTheScreen();
  });

  it('is not kept for the next activity', async () => {
    const startActivity = startFailingProcess(1);
    await startActivity();
    screen.unmount();

    await startActivity();

    expect(screen.getByText('No zones yet')).toBeOnTheScreen();
  });
});
