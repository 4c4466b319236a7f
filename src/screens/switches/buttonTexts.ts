import Power from 'lucide-react-native/icons/power';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LightbulbOff from 'lucide-react-native/icons/lightbulb-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import SunDim from 'lucide-react-native/icons/sun-dim';
import { isProgrammable } from '../../domain/devices/capabilities';
import type { ButtonAction } from '../../domain/edits/bindingEdits';
import { BUTTON_ACTION_LABELS } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import type { IconSource } from '../../ui/Icon';

export const ACTION_ICONS: Record<ButtonAction, IconSource> = {
  toggle: Power,
  on: Lightbulb,
  off: LightbulbOff,
  dimUp: Sun,
  dimDown: SunDim,
  recall: Sparkles,
};

export function getActionLabel(device: Device, action: ButtonAction): string {
  if (!isProgrammable(device)) return action === 'toggle' ? 'On and off' : 'Dim';
  return action === 'recall' ? 'Recall scene' : BUTTON_ACTION_LABELS[action];
}

/** One sentence on what a press does. */
export function describePress(device: Device, action: ButtonAction, targetName: string): string {
  if (!isProgrammable(device) && action === 'dimUp') {
    return `A press dims ${targetName}, in the direction that the switch’s maker chose.`;
  }
  const effects: Record<ButtonAction, string> = {
    toggle: `turns ${targetName} on or off`,
    on: `turns ${targetName} on`,
    off: `turns ${targetName} off`,
    dimUp: `makes ${targetName} brighter`,
    dimDown: `makes ${targetName} dimmer`,
    recall: `sets the lights to ${targetName}`,
  };
  return `A press ${effects[action]}.`;
}
