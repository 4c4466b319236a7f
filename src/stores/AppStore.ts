import { observable, runInAction } from 'mobx';

import type { Unsubscribe } from '../runtime/Emitter';
import type { Services } from '../services';
import { BluetoothStore } from './BluetoothStore';
import { ImportStore } from './ImportStore';
import { TemplateStore } from './TemplateStore';
import { ZoneLibraryStore } from './ZoneLibraryStore';
import { ZoneSession } from './ZoneSession';

/** iOS suspends an app about 5 s after it has left the foreground. */
const BACKGROUND_RESTORE_TIMEOUT_MS = 4000;

/** The root of the app's state. One zone is open at a time, because the phone has one radio. */
export class AppStore {
  readonly bluetooth: BluetoothStore;
  readonly library: ZoneLibraryStore;
  readonly templates: TemplateStore;
  readonly imports: ImportStore;

  private readonly openSession = observable.box<ZoneSession | null>(null, { deep: false });
  private readonly unsubscribe: Unsubscribe;
  private isForeground = true;

  constructor(readonly services: Services) {
    this.bluetooth = new BluetoothStore(services);
    this.library = new ZoneLibraryStore(services);
    this.templates = new TemplateStore(services);
    this.imports = new ImportStore(services, this.library.repository, this.templates);
    this.unsubscribe = services.system.onForegroundChange((isForeground) => {
      this.isForeground = isForeground;
      if (isForeground) services.transport.setForeground(true);
      else void this.enterBackground();
    });
  }

  get session(): ZoneSession | null {
    return this.openSession.get();
  }

  /** Returns the session that is already open for `zoneId`, if there is one. Throws a `StorageError`. */
  openZone(zoneId: string): ZoneSession {
    if (this.session?.data.zone.id === zoneId) return this.session;
    const document = this.library.repository.openZone(zoneId);
    this.closeZone();
    const session = new ZoneSession(this.services, document);
    runInAction(() => this.openSession.set(session));
    // An empty zone has nothing to connect to, so the permission request waits for Discover.
    if (document.data.devices.size > 0) void this.bluetooth.requestAccess();
    return session;
  }

  closeZone(): void {
    this.session?.dispose();
    runInAction(() => this.openSession.set(null));
  }

  deleteZone(zoneId: string): void {
    if (this.session?.data.zone.id === zoneId) this.closeZone();
    this.library.deleteZone(zoneId);
  }

  shareLog(): Promise<void> {
    const { files, log } = this.services;
    const bytes = new TextEncoder().encode(log.exportText());
    return files.shareFile({ name: 'Lighting Control log.txt', mimeType: 'text/plain', bytes });
  }

  dispose(): void {
    this.closeZone();
    this.bluetooth.dispose();
    this.imports.dispose();
    this.unsubscribe();
  }

  /** A light that the app is driving is out of automatic control, so it is restored first. */
  private async enterBackground(): Promise<void> {
    const { clock, transport } = this.services;
    const releaseRadio = (): void => transport.setForeground(this.isForeground);
    this.session?.saveOverview();
    const cancelTimeout = clock.startTimer(BACKGROUND_RESTORE_TIMEOUT_MS, releaseRadio);
    if (this.session?.isDrivingLights) await this.session.restoreLights();
    cancelTimeout();
    releaseRadio();
  }
}
