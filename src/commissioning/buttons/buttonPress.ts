import { listButtons } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { hasTid, type IncomingMessage } from '../../mesh/messages';

export interface ButtonPress {
  button: number;
  /** Null for a press that switches or dims. */
  sceneNumber: number | null;
}

/** Null unless the message is a command from one of the device's buttons. */
export function findButtonPress(device: Device, message: IncomingMessage): ButtonPress | null {
  const isSceneCommand = message.opcode === 'SCENE_RECALL' || message.opcode === 'SCENE_STORE';
  if (!isSceneCommand && !hasTid(message.opcode)) return null;
  const button = listButtons(device).find(({ elementAddress }) => elementAddress === message.src);
  if (button === undefined) return null;
  // Scene number 0 is prohibited (Mesh Model 1.1, section 5.1.3.1), so no light can store it.
  if (isSceneCommand && message.params.sceneNumber === 0) return null;
  return { button: button.number, sceneNumber: isSceneCommand ? message.params.sceneNumber : null };
}
