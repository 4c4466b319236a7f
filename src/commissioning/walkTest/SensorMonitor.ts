import type { Setting } from '../../domain/settings/setting';
import { ModelId } from '../../mesh/models';
import type { PlannedLink } from '../clients/deviceLink';
import { extractReadings } from '../live/liveReadings';
import { listSensorRequests } from '../live/stateRequests';
import { getHandler } from '../sync/handlers/getHandler';

/**
 * Follows one sensor through a walk test. Its reports are lost at times, and the phone never receives
 * those to its own controller, so it is also read. A reading counts only if the sensor publishes too.
 */
export class SensorMonitor {
  hasDetected = false;
  private readonly publications: Setting<'publication'>[];

  constructor(
    readonly link: PlannedLink,
    private readonly onMotion: (isDetecting: boolean) => void,
  ) {
    const motionAddresses = listSensorRequests(link.device, 'motion').map(({ dst }) => dst);
    this.publications = link.plan
      .list('publication')
      .filter(({ modelId }) => modelId === ModelId.sensorServer)
      .filter(({ elementAddress }) => motionAddresses.includes(elementAddress));
  }

  get reportAddresses(): number[] {
    return this.publications.map(({ value }) => value.address);
  }

  recordMotion(isDetecting: boolean): void {
    this.hasDetected ||= isDetecting;
    this.onMotion(isDetecting);
  }

  async read(): Promise<void> {
    for (const request of listSensorRequests(this.link.device, 'motion')) {
      const { isOccupied } = extractReadings(await this.link.request(request));
      if (typeof isOccupied !== 'boolean') continue;
      if (!isOccupied || this.hasDetected || (await this.readIsPublishing(request.dst)))
        this.recordMotion(isOccupied);
    }
  }

  private async readIsPublishing(elementAddress: number): Promise<boolean> {
    const planned = this.publications.find((each) => each.elementAddress === elementAddress);
    if (!planned) return false;
    const value = await getHandler(planned).read(this.link, planned);
    return (
      typeof value === 'object' && 'address' in value && value.address === planned.value.address
    );
  }
}
