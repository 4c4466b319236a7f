// What the buttons of a switch without the vendor model send. No message changes it.

export type ButtonCommand =
  /** `toggle` reads the lights first. */
  | { type: 'toggle' | 'on' | 'off' }
  /** On and off in turn, whatever the lights do. It shares its direction with `move`. */
  | { type: 'alternate' }
  | { type: 'delta'; deltaLevel: number }
  /** Move Set until the release, which sends Move Set 0. The direction alternates, starting down. */
  | { type: 'move' }
  /** Each press recalls the next of `sceneNumbers`. */
  | { type: 'recall'; sceneNumbers: number[] }
  /** Scene Store of the number that the button last recalled. */
  | { type: 'store' };

export interface ButtonFirmware {
  onPress: ButtonCommand;
  onHold?: ButtonCommand;
}

export interface SimulatedButton extends ButtonFirmware {
  elementIndex: number;
}

/** The default of `hasButton`, for a product whose firmware is unknown. */
export const TOGGLING_DIMMER: ButtonFirmware = {
  onPress: { type: 'toggle' },
  onHold: { type: 'move' },
};

/** nrfconnect/sdk-nrf 3.4.99, samples/bluetooth/mesh/light_dimmer. */
export const NORDIC_DIMMER: ButtonFirmware = {
  onPress: { type: 'alternate' },
  onHold: { type: 'move' },
};
export const NORDIC_SELECTOR: ButtonFirmware = {
  onPress: { type: 'recall', sceneNumbers: [1, 2, 3, 4] },
  onHold: { type: 'store' },
};

/** SiliconLabs/simplicity_sdk 2025.6.3, app/btmesh/example/btmesh_soc_nlc_dimming_control. */
export const SILABS_DIMMER: ButtonFirmware[] = [
  { onPress: { type: 'delta', deltaLevel: -5 }, onHold: { type: 'off' } },
  { onPress: { type: 'delta', deltaLevel: 5 }, onHold: { type: 'on' } },
];

/** The same SDK's btmesh_soc_nlc_basic_scene_selector: one number a button, or two that alternate. */
export function createSceneButton(...sceneNumbers: number[]): ButtonFirmware {
  return { onPress: { type: 'recall', sceneNumbers } };
}
