import type { Clock } from '../runtime/clock';
import type { Logger } from '../runtime/logger';
import type { RandomSource } from '../runtime/random';
import type { DropLog } from './DropLog';

/** The services that the parts of the stack share. */
export interface StackServices {
  clock: Clock;
  random: RandomSource;
  logger: Logger;
  dropLog: DropLog;
}
