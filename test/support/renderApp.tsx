import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { AppProviders } from '../../src/AppProviders';
import type { TestPhone } from './TestPhone';
import type { TestSite } from './testSite';

const ROUTE_DIRECTORY = './src/app';

// With a cold cache, transforming the routes takes minutes. Here no test's timeout counts it.
const routeContext = getMockContext(ROUTE_DIRECTORY);
for (const routeKey of routeContext.keys()) routeContext(routeKey);

/** Long enough for a sheet to close and the next one to open. */
const SETTLE_TIME_MS = 300;
const TIME_STEP_MS = 150;
const DEFAULT_WAIT_LIMIT_MS = 120_000;
const CONTROL_ROLES = /^(button|tab|switch|checkbox|radio)$/;

export const SLIDER_WIDTH = 400;

/** Operates the rendered app as a person would, on virtual time. */
export class AppUser {
  constructor(
    private readonly site: TestSite,
    readonly getPathname: () => string,
  ) {}

  /** Presses the control whose accessible name is `name`, in the frontmost sheet if one is open. */
  async press(name: string | RegExp): Promise<void> {
    const control = getFrontLayer().getByRole(CONTROL_ROLES, { name });
    expect(control).toBeEnabled();
    fireEvent.press(control);
    await this.advanceTime(SETTLE_TIME_MS);
  }

  /** Replaces the text of the field, and leaves it. */
  async typeText(label: string, text: string): Promise<void> {
    const field = getFrontLayer().getByLabelText(label);
    fireEvent.changeText(field, text);
    fireEvent(field, 'blur');
    await this.advanceTime(SETTLE_TIME_MS);
  }

  /** Drags through `positions`, in points from the left end of a track of `SLIDER_WIDTH`. */
  async dragSlider(label: string, positions: number[]): Promise<void> {
    const track = getFrontLayer().getByRole('adjustable', { name: label });
    fireEvent(track, 'layout', { nativeEvent: { layout: { width: SLIDER_WIDTH } } });
    await this.advanceTime(TIME_STEP_MS);
    await act(async () => {
      fireGestureHandler<PanGesture>(getByGestureTestId(label), [
        { state: State.BEGAN, x: positions[0] },
        ...positions.map((x) => ({ state: State.ACTIVE, x })),
        { state: State.END, x: positions.at(-1) },
      ]);
    });
    await this.advanceTime(SETTLE_TIME_MS);
  }

  /** Advances the site's clock and the screens' own timers together. */
  async advanceTime(durationMs: number): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
      const stepMs = Math.min(TIME_STEP_MS, durationMs - elapsedMs);
      await act(async () => {
        await this.site.clock.advanceTime(stepMs);
        await jest.advanceTimersByTimeAsync(stepMs);
      });
    }
  }

  async waitUntil(isDone: () => boolean, limitMs = DEFAULT_WAIT_LIMIT_MS): Promise<void> {
    for (let elapsedMs = 0; !isDone(); elapsedMs += SETTLE_TIME_MS) {
      if (elapsedMs >= limitMs) {
        throw new Error(`Condition still false after limitMs=${limitMs}: ${String(isDone)}`);
      }
      await this.advanceTime(SETTLE_TIME_MS);
    }
  }

  async waitForText(text: string | RegExp, limitMs?: number): Promise<void> {
    try {
      await this.waitUntil(() => screen.queryAllByText(text).length > 0, limitMs);
    } catch (cause) {
      throw new Error(`No element with text ${String(text)} appeared`, { cause });
    }
  }
}

function getFrontLayer() {
  return within(screen.UNSAFE_queryAllByType(Modal).at(-1) ?? screen.UNSAFE_root);
}

/** Renders the real routes at `initialUrl`, on the stores of `phone`. */
export async function renderApp(
  site: TestSite,
  phone: TestPhone,
  initialUrl = '/',
): Promise<AppUser> {
  const { getPathname } = renderRouter(ROUTE_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <AppProviders app={phone.app}>{children}</AppProviders>,
  });
  const user = new AppUser(site, getPathname);
  await user.advanceTime(SETTLE_TIME_MS);
  return user;
}
