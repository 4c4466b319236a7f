import type { CDPSession, JSHandle, Locator, Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import type { ScenarioIds, ScenarioName, SimulationState } from '../../dev/simulationState';
import type { Simulator } from '../../dev/Simulator';
import type { SimulatorLaunch } from '../../dev/SimulatorLaunch';

/** The page's globals. */
declare const simulator: Simulator;
declare const simulatorLaunch: SimulatorLaunch;

const ACTION_TIMEOUT_MS = 20_000;
const LOAD_TIMEOUT_MS = 120_000;
/** Long enough for the app to connect, read the lights and time out on those without power. */
const CONNECTION_TIME_MS = 45_000;

export interface StartOptions {
  /** Defaults to the sample office. */
  scenario?: ScenarioName;
  /**
   * Relative to the scenario's zone, unless it starts with a slash. `{name}` stands for the ID of
   * the group, device or scene of that name.
   */
  path: string;
  /** Changes the simulation before the app starts. It runs in the page, so it is no closure. */
  arrange?: (simulator: Simulator) => void;
}

function resolvePath(path: string, ids: ScenarioIds): string {
  const idsByName = { ...ids.scenes, ...ids.devices, ...ids.groups };
  const resolvedPath = path.replace(/\{(.+?)\}/g, (_, name: string) => {
    const id = idsByName[name];
    if (id === undefined) throw new Error(`The scenario has no record with name="${name}"`);
    return id;
  });
  return path.startsWith('/') ? resolvedPath : `/zones/${ids.zone}/${resolvedPath}`;
}

/** Operates the app and its simulator in one page, which is loaded once. */
export class AppDriver {
  private readonly initialStates = new Map<ScenarioName, JSHandle<SimulationState>>();

  constructor(
    readonly page: Page,
    private readonly devTools: CDPSession,
  ) {}

  async load(): Promise<void> {
    // Keeps Fast Refresh from reloading the page when a file changes.
    await this.page.routeWebSocket(/.*/, () => {});
    this.page.setDefaultTimeout(LOAD_TIMEOUT_MS);
    await this.page.goto('/?scenario=fresh&panel=hidden');
    await this.waitForText('No zones yet');
    this.page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  }

  async startApp({ scenario = 'office', path, arrange }: StartOptions): Promise<void> {
    await this.page.evaluate(() => simulatorLaunch.unmountApp());
    const state = await this.getInitialState(scenario);
    const url = resolvePath(path, await state.evaluate(({ ids }) => ids));
    const created = await state.evaluateHandle((state) =>
      simulatorLaunch.createSimulator(structuredClone(state)),
    );
    if (arrange) await created.evaluate(arrange);
    await created.evaluate((created) => simulatorLaunch.mountApp(created));
    await this.waitForText(/Create zone|The app can’t open its data/);
    if (url === '/') return;
    await this.page.evaluate((url) => simulatorLaunch.openPath(url), url);
    await this.page.getByText('Create zone').waitFor({ state: 'hidden' });
    await this.advanceTime(CONNECTION_TIME_MS);
  }

  /** Presses each control in turn, by its accessible name or its text. A sheet's comes last. */
  async press(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      const control = this.page
        .getByLabel(name, { exact: true })
        .or(this.page.getByText(name, { exact: true }));
      await control.filter({ visible: true }).last().click();
    }
  }

  async typeText(label: string | RegExp, text: string): Promise<void> {
    const field = this.page.getByLabel(label).and(this.page.locator('input'));
    await field.filter({ visible: true }).last().fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.findText(text).waitFor();
  }

  findText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** Presses `name`, and answers the file picker that it opens. */
  async pickFile(name: string, filePath: string): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(name);
    await (await chooser).setFiles(filePath);
  }

  /** Opens a file as another Android app does, which passes no name. */
  async openUnnamedFile(filePath: string): Promise<void> {
    await this.page.evaluate(
      (bytes) => {
        const dataTransfer = new DataTransfer();
        dataTransfer.items.add(new File([Uint8Array.from(bytes)], ''));
        dispatchEvent(new DragEvent('drop', { dataTransfer }));
      },
      [...readFileSync(filePath)],
    );
  }

  /** `change` runs in the page, so it is no closure. */
  async simulate(change: (simulator: Simulator) => void): Promise<void> {
    const handle = await this.page.evaluateHandle(() => simulator);
    await handle.evaluate(change);
  }

  async advanceTime(durationMs: number): Promise<void> {
    await this.page.evaluate((durationMs) => simulator.clock.advanceTime(durationMs), durationMs);
  }

  /** Holds an operation in progress in the state that it has after `durationMs`. */
  async freezeAfter(durationMs: number): Promise<void> {
    await this.page.evaluate(async (durationMs) => {
      await simulator.clock.advanceTime(durationMs);
      simulator.clock.freeze();
    }, durationMs);
  }

  /** Holds an operation in progress in the first frame that shows `text`. */
  async freezeOnText(text: string): Promise<void> {
    await this.page.waitForFunction((text) => {
      const isShown = document.body.innerText.includes(text);
      if (isShown) simulator.clock.freeze();
      return isShown;
    }, text);
  }

  async setSafeAreaInsets(insets: { top: number; bottom: number }): Promise<void> {
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  async setTextScale(textScale: number): Promise<void> {
    await this.page.evaluate((textScale) => simulatorLaunch.setTextScale(textScale), textScale);
  }

  private async getInitialState(scenario: ScenarioName): Promise<JSHandle<SimulationState>> {
    const state =
      this.initialStates.get(scenario) ??
      (await this.page.evaluateHandle((name) => simulatorLaunch.buildState(name), scenario));
    this.initialStates.set(scenario, state);
    return state;
  }
}
