import { observable, runInAction } from 'mobx';

import type { Unsubscribe } from '../runtime/Emitter';
import type { Services } from '../services';
import { BluetoothStore } from './BluetoothStore';
import { ImportStore } from './ImportStore';
import { TemplateStore } from './TemplateStore';
import { ZoneLibraryStore } from './ZoneLibraryStore';
import { ZoneSession } from './ZoneSession';

/** The root of the app's state. One zone is open at a time, because the phone has one radio. */
export class AppStore {
  readonly bluetooth: BluetoothStore;
  readonly library: ZoneLibraryStore;
  readonly templates: TemplateStore;
  readonly imports: ImportStore;

  private readonly openSession = observable.box<ZoneSession | null>(null, { deep: false });
  private readonly unsubscribe: Unsubscribe;
  /** A closed zone keeps the radio while it restores its lights. */
  private closingSession: ZoneSession | null = null;
  private isForeground = true;

  constructor(readonly services: Services) {
    this.bluetooth = new BluetoothStore(services);
    this.library = new ZoneLibraryStore(services);
    this.templates = new TemplateStore(services);
    this.imports = new ImportStore(services, this.library.repository, this.templates);
    this.unsubscribe = services.system.onForegroundChange((isForeground) => {
      this.isForeground = isForeground;
      if (isForeground) services.transport.setForeground(true);
      else this.enterBackground();
    });
  }

  get session(): ZoneSession | null {
    return this.openSession.get();
  }

  /** Returns the session that is already open for `zoneId`, if there is one. Throws a `StorageError`. */
  openZone(zoneId: string): ZoneSession {
    if (this.session?.zoneId === zoneId) return this.session;
    const document = this.library.repository.openZone(zoneId);
    this.disposeConnectedSession();
    const session = new ZoneSession(this.services, document);
    runInAction(() => this.openSession.set(session));
    // An empty zone has nothing to connect to, so the permission request waits for Discover.
    if (document.data.devices.size > 0) void this.bluetooth.requestAccess();
    return session;
  }

  closeZone(): void {
    const { session } = this;
    if (!session) return;
    this.closingSession = session;
    runInAction(() => this.openSession.set(null));
    void session.context.operations.interruptBefore(() => {
      if (this.closingSession === session) this.disposeConnectedSession();
    });
  }

  deleteZone(zoneId: string): void {
    if (this.connectedSession?.zoneId === zoneId) this.disposeConnectedSession();
    this.library.deleteZone(zoneId);
  }

  shareLog(): Promise<void> {
    const { files, log, system } = this.services;
    const header = `Lighting Control ${system.appVersion} on ${system.phoneModel}\n`;
    const bytes = new TextEncoder().encode(header + log.exportText());
    return files.shareFile({ name: 'Lighting Control log.txt', mimeType: 'text/plain', bytes });
  }

  dispose(): void {
    this.disposeConnectedSession();
    this.bluetooth.dispose();
    this.imports.dispose();
    this.unsubscribe();
  }

  private get connectedSession(): ZoneSession | null {
    return this.session ?? this.closingSession;
  }

  /** Frees the radio at once. The zone's next connection restores the lights that are left. */
  private disposeConnectedSession(): void {
    this.connectedSession?.dispose();
    this.closingSession = null;
    runInAction(() => this.openSession.set(null));
  }

  private enterBackground(): void {
    const releaseRadio = (): void => this.services.transport.setForeground(this.isForeground);
    const session = this.connectedSession;
    if (!session) return releaseRadio();
    session.saveOverview();
    void session.context.operations.interruptBefore(releaseRadio);
  }
}
