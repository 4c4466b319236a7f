import Power from 'lucide-react-native/icons/power';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LightbulbOff from 'lucide-react-native/icons/lightbulb-off';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import SunDim from 'lucide-react-native/icons/sun-dim';
import { isProgrammable, isSwitch } from '../../domain/devices/capabilities';
import { type ButtonAction, isDimAction } from '../../domain/edits/bindingEdits';
import { BUTTON_ACTION_LABELS } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import type { IconSource } from '../../ui/Icon';

export const ACTION_ICONS: Record<ButtonAction, IconSource> = {
  toggle: Power,
  on: Lightbulb,
  off: LightbulbOff,
  dimUp: Sun,
  dimDown: SunDim,
  switchAndDim: SlidersVertical,
  recall: Sparkles,
};

export function getDeviceNoun(device: Device): string {
  return isSwitch(device) ? 'switch' : 'fixture';
}

export function getActionLabel(device: Device, action: ButtonAction): string {
  if (action === 'recall') return 'Recall scene';
  if (isProgrammable(device) || action === 'switchAndDim') return BUTTON_ACTION_LABELS[action];
  return isDimAction(action) ? 'Dim' : 'On and off';
}

/** What the button will do. A standard switch's maker decides which of it a press or a hold does. */
export function describePress(device: Device, action: ButtonAction, targetName: string): string {
  if (action === 'switchAndDim') {
    return `Turns ${targetName} on or off, and dims it. On most switches, a press does the first and a hold the second.`;
  }
  if (!isProgrammable(device)) {
    return isDimAction(action)
      ? `Dims ${targetName}, with the press or hold that the switch’s maker chose.`
      : `Turns ${targetName} on or off, with the press or hold that the switch’s maker chose.`;
  }
  const effects = {
    toggle: `turns ${targetName} on or off`,
    on: `turns ${targetName} on`,
    off: `turns ${targetName} off`,
    dimUp: `makes ${targetName} brighter`,
    dimDown: `makes ${targetName} dimmer`,
    recall: `sets the lights to ${targetName}`,
  };
  return `A press ${effects[action]}.`;
}
