import { expect, type Locator, type Page } from '@playwright/test';

import type { Simulator } from '../../dev/Simulator';
import type { ScenarioName } from '../../dev/simulationState';

declare global {
  /** Set by the dev entry, so it exists only inside `page.evaluate`. */
  var simulator: Simulator;
}

const CONTROL_ROLES = ['button', 'tab', 'switch', 'checkbox', 'radio'] as const;
const TIME_STEP_MS = 5000;
const WAIT_TIMEOUT_MS = 60_000;

/** Operates the app in one browser page as a person would, and reads the simulated lights. */
export class AppUser {
  tapCount = 0;

  constructor(readonly page: Page) {}

  async launchApp(scenario: ScenarioName, panel: 'hidden' | 'shown' = 'hidden'): Promise<void> {
    await this.page.goto(`/?scenario=${scenario}&panel=${panel}`);
    await expect(this.getControl('Create zone')).toBeVisible({ timeout: WAIT_TIMEOUT_MS });
  }

  /** The control whose accessible name is `name`. A sheet's control takes precedence. */
  getControl(name: string | RegExp): Locator {
    return CONTROL_ROLES.map((role) => this.page.getByRole(role, { name, exact: true }))
      .reduce((controls, control) => controls.or(control))
      .last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  /** Taps the named controls in order. */
  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.getControl(name).click();
      this.tapCount += 1;
    }
  }

  /** Replaces the text of the field, and leaves it. */
  async typeText(label: string, text: string): Promise<void> {
    const field = this.page.getByRole('textbox', { name: label, exact: true });
    await field.fill(text);
    await field.blur();
  }

  /** Drags from the middle of the track to `ratio` (0 to 1) of its width. */
  async dragSlider(label: string, ratio: number): Promise<void> {
    const track = this.page.getByRole('slider', { name: label, exact: true });
    await track.hover();
    const box = await track.boundingBox();
    if (box === null) throw new Error(`The slider with label="${label}" is not visible`);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + box.width * ratio, box.y + box.height / 2, { steps: 6 });
    await this.page.mouse.up();
  }

  /** Taps the control that opens the share sheet, and returns the path of the shared file. */
  async shareFile(controlName: string): Promise<string> {
    const download = this.page.waitForEvent('download');
    await this.tap(controlName);
    return (await download).path();
  }

  /** Taps the control that opens the file picker, and picks the file at `filePath`. */
  async pickFile(controlName: string, filePath: string): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(controlName);
    await (await chooser).setFiles(filePath);
  }

  /** Advances the clock of the app and the devices. */
  async advanceTime(durationMs: number): Promise<void> {
    await this.page.evaluate((ms) => simulator.clock.advanceTime(ms), durationMs);
  }

  /** Advances the clock until `text` shows, so that a slow operation takes little real time. */
  async waitForText(text: string | RegExp): Promise<void> {
    const advanceAndCheck = async (): Promise<boolean> => {
      await this.advanceTime(TIME_STEP_MS);
      return this.getText(text).isVisible();
    };
    const message = `expected text ${String(text)} to show`;
    await expect
      .poll(advanceAndCheck, { message, timeout: WAIT_TIMEOUT_MS, intervals: [100] })
      .toBe(true);
  }

  /** The level of each powered light in the room, as the device itself has it. */
  readLevels(roomName: string): Promise<number[]> {
    return this.page.evaluate(
      (name) =>
        simulator.mesh
          .getRoom(name)
          .nodes.filter((node) => node.isLight && node.isPowered)
          .map((node) => node.getLight().level),
      roomName,
    );
  }

  /** Simulates one person walking through the room, and lets the lights finish their fade. */
  async triggerMotion(roomName: string): Promise<void> {
    // A controller ignores motion for 5 s after an off command, such as the one that ends scene storing.
    await this.advanceTime(TIME_STEP_MS);
    await this.page.evaluate((name) => simulator.mesh.getRoom(name).triggerMotion(), roomName);
    await this.advanceTime(TIME_STEP_MS);
  }
}
