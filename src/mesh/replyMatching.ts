import {
  type IncomingMessage,
  type ReplyTo,
  type RequestMessage,
  STATUS_OPCODES,
} from './messages';

/** The parameters that name what a request is about. Its status repeats them. */
const IDENTIFYING_PARAMS = [
  'netKeyIndex',
  'elementAddress',
  'modelId',
  'address',
  'property',
  'index',
  'button',
  'companyId',
];

function hasEqualParams(request: object, status: object, names: string[]): boolean {
  const statusValues = new Map(Object.entries(status));
  return Object.entries(request).every(
    ([name, value]) => !names.includes(name) || statusValues.get(name) === value,
  );
}

/**
 * Tells whether `message` answers `request`, so that a late or duplicate status for another model,
 * address, property or index leaves the request pending. A refusal is an answer too.
 */
export function isReplyTo<Request extends RequestMessage>(
  request: Request,
  message: IncomingMessage,
): message is IncomingMessage & ReplyTo<Request> {
  return (
    message.src === request.dst &&
    message.opcode === STATUS_OPCODES[request.opcode] &&
    hasSameSubject(request, message)
  );
}

function hasSameSubject(request: RequestMessage, status: IncomingMessage): boolean {
  if (request.opcode === 'SENSOR_GET') {
    // Telink firmware answers for a property that it lacks with a status that names none.
    const properties = Object.keys(status.params);
    const { property } = request.params;
    return property === undefined || properties.length === 0 || properties.includes(property);
  }
  if (request.opcode === 'CONFIG_APP_KEY_ADD' || request.opcode === 'CONFIG_MODEL_APP_BIND') {
    return hasEqualParams(request.params, status.params, [...IDENTIFYING_PARAMS, 'appKeyIndex']);
  }
  if (status.opcode === 'SCENE_REGISTER_STATUS' && status.params.status === 0) {
    // The register names no request, so its content tells a reply from an earlier duplicate.
    const { sceneNumbers } = status.params;
    if (request.opcode === 'SCENE_STORE') return sceneNumbers.includes(request.params.sceneNumber);
    if (request.opcode === 'SCENE_DELETE')
      return !sceneNumbers.includes(request.params.sceneNumber);
  }
  return hasEqualParams(request.params, status.params, IDENTIFYING_PARAMS);
}
