import Clock from 'lucide-react-native/icons/clock';
import Link from 'lucide-react-native/icons/link';
import LightbulbOff from 'lucide-react-native/icons/lightbulb-off';
import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import Radar from 'lucide-react-native/icons/radar';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SunDim from 'lucide-react-native/icons/sun-dim';
import Sunrise from 'lucide-react-native/icons/sunrise';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { UpdateEffect } from '../../domain/planning/updateEffects';
import type { IconSource } from '../../ui/Icon';

export const EFFECT_TEXTS: Record<
  UpdateEffect,
  { icon: IconSource; title: string; subtitle: string }
> = {
  basicController: {
    icon: LightbulbOff,
    title: 'Lights that stuck on switch off',
    subtitle:
      'To time out, this model follows one sensor only. It loses its dimmed stage, scenes, curve, On timers and dim buttons.',
  },
  endsSensorControl: {
    icon: Radar,
    title: 'Some lights stop following sensors',
    subtitle: 'They can’t follow this room’s sensors reliably. Use a switch or a timer for them.',
  },
  darkReturn: {
    icon: Moon,
    title: 'Back to normal overnight, in the dark',
    subtitle: 'A scene or dimming ends each night without lighting the room. Timers shows when.',
  },
  litReturn: {
    icon: Moon,
    title: 'Back to normal overnight',
    subtitle:
      'A scene or dimming ends each night. For safety, these lights come on for one timeout. Timers shows when.',
  },
  curve: {
    icon: Sunrise,
    title: 'The curve follows working hours',
    subtitle:
      'Its points are kept. With sensors, a point outside working hours now switches the lights off, even if someone is in. Without, the curve waits after an Off timer.',
  },
  scenesDim: {
    icon: SunDim,
    title: 'Scenes dim an occupied room',
    subtitle: 'Until now, some lights kept their level while someone was there.',
  },
  dimmedStageFades: {
    icon: TrendingDown,
    title: 'The dimmed stage becomes a slow fade',
    subtitle: 'It takes the same time as before.',
  },
  sensorSettings: {
    icon: SlidersHorizontal,
    title: 'Sensor settings are sent',
    subtitle: 'The lights don’t hold the ones that the group shows yet.',
  },
  timers: {
    icon: Clock,
    title: 'Timers are stored again',
    subtitle: 'The lights get the ones that Timers shows.',
  },
  scenes: {
    icon: Palette,
    title: 'Scenes are stored again',
    subtitle: 'They keep the levels and colours that you chose.',
  },
  buttons: {
    icon: ToggleRight,
    title: 'Buttons are stored again',
    subtitle: 'Each does what its switch’s screen shows.',
  },
  links: {
    icon: Link,
    title: 'Group links are corrected',
    subtitle: 'Commands and sensors reach these devices more reliably. Nothing looks different.',
  },
};
