import { Emitter, type Unsubscribe } from '../../src/runtime/Emitter';
import type { PhoneSystem, SettingsPage } from '../../src/runtime/phone';

/** Records what the app asks of the operating system. */
export class FakePhoneSystem implements PhoneSystem {
  readonly appVersion = '1.0.0';
  readonly phoneModel = 'Google Pixel 8, android 15';
  readonly openedSettingsPages: SettingsPage[] = [];
  readonly copiedTexts: string[] = [];
  has24HourClock = true;
  timeZone = 'UTC';

  private readonly wakeLocks = new Set<symbol>();
  private readonly foregroundChanges = new Emitter<boolean>();

  get isScreenKeptAwake(): boolean {
    return this.wakeLocks.size > 0;
  }

  /** Moves the app to the foreground or the background. */
  setForeground(isForeground: boolean): void {
    this.foregroundChanges.emit(isForeground);
  }

  uses24HourClock(): boolean {
    return this.has24HourClock;
  }

  getTimeZoneId(): string {
    return this.timeZone;
  }

  async openSettings(page: SettingsPage): Promise<void> {
    this.openedSettingsPages.push(page);
  }

  async copyText(text: string): Promise<void> {
    this.copiedTexts.push(text);
  }

  keepScreenAwake(): Unsubscribe {
    const wakeLock = Symbol();
    this.wakeLocks.add(wakeLock);
    return () => {
      this.wakeLocks.delete(wakeLock);
    };
  }

  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.foregroundChanges.subscribe(listener);
  }
}
