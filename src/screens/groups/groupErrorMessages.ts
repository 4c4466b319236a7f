import { RuleError } from '../../domain/errors';

export function describeGroupError(error: unknown): string | undefined {
  if (!(error instanceof RuleError)) return undefined;
  const { violation } = error;
  switch (violation.code) {
    case 'duplicateGroupName':
      return `There is already a group called “${violation.name}”. Choose another name.`;
    case 'replayListFull':
      return (
        `“${violation.deviceName}” can listen to ${violation.capacity} sensors, buttons and phones, ` +
        `and this needs ${violation.requiredCount}. Split the group, or set it to Independent.`
      );
    case 'subscriptionListFull':
      return `“${violation.deviceName}” has no room for another group. Take it out of one first.`;
    default:
      return undefined;
  }
}
