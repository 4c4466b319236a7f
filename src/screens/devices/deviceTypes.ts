import CircleOff from 'lucide-react-native/icons/circle-off';
import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import Radar from 'lucide-react-native/icons/radar';
import Router from 'lucide-react-native/icons/router';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import type { DeviceType } from '../../domain/records/schemas';
import type { IconSource } from '../../ui/Icon';

export const DEVICE_TYPE_ICONS: Record<DeviceType, IconSource> = {
  fixture: LampCeiling,
  ceilingSensor: Radar,
  batteryCeilingSensor: Radar,
  wallSwitch: ToggleLeft,
  pirWallSwitch: ToggleLeft,
  kineticSwitch: ToggleLeft,
  bridge: Router,
  unsupported: CircleOff,
};
