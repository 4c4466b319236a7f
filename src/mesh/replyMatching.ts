import { getDefinition, type IncomingMessage, type ReplyTo, type RequestMessage } from './messages';

/**
 * Tells whether `message` answers `request`, so that a late or duplicate status for another model,
 * address, property or index leaves the request pending. A refusal is an answer too.
 */
export function isReplyTo<Request extends RequestMessage>(
  request: Request,
  message: IncomingMessage,
): message is IncomingMessage & ReplyTo<Request> {
  const { status, matchingFields = [], isMatchingStatus } = getDefinition(request.opcode);
  if (message.src !== request.dst || message.opcode !== status) return false;
  const params: Record<string, unknown> = { ...request.params };
  const statusParams: Record<string, unknown> = { ...message.params };
  if (isMatchingStatus) return isMatchingStatus(params, statusParams);
  return matchingFields.every((name) => params[name] === statusParams[name]);
}
