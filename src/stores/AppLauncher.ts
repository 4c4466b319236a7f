import type { Services } from '../services';
import { AppStore } from './AppStore';

type LaunchResult = { app: AppStore } | { app: null; error: unknown };

/**
 * Holds the one `AppStore` of the process. Android mounts the root component again for each new
 * activity, and a second store would release the radio while the first restores the lights.
 */
export class AppLauncher {
  private app: AppStore | null = null;

  constructor(private readonly createServices: () => Services) {}

  /** After an error, the next call tries again. */
  launchApp(): LaunchResult {
    try {
      this.app ??= new AppStore(this.createServices());
      return { app: this.app };
    } catch (error) {
      return { app: null, error };
    }
  }
}
