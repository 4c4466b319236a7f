import { defineMessages } from '../messageTable';

export const BUTTON_ACTIONS = [
  'none',
  'toggle',
  'on',
  'off',
  'dimUp',
  'dimDown',
  'recall',
] as const;
export type ButtonAction = (typeof BUTTON_ACTIONS)[number];

interface ButtonSetting {
  /** 1..8. */
  button: number;
  action: ButtonAction;
  /** 0 unless `action` is `recall`. */
  sceneNumber: number;
}

/** Messages of the project's own vendor model, `VENDOR_MODEL_ID`. */
export const VENDOR_MESSAGES = defineMessages('application', {
  BRIDGE_INFO_GET: { status: 'BRIDGE_INFO_STATUS' },
  /** Dotted decimal addresses, and the MAC address as upper-case hex with colons. */
  BRIDGE_INFO_STATUS: {
    params: {} as { ip: string; mask: string; gateway: string; dns: string; mac: string },
  },
  BUTTON_ACTION_GET: {
    params: {} as { button: number },
    status: 'BUTTON_ACTION_STATUS',
    matchingFields: ['button'],
  },
  BUTTON_ACTION_SET: {
    params: {} as ButtonSetting,
    status: 'BUTTON_ACTION_STATUS',
    matchingFields: ['button'],
  },
  BUTTON_ACTION_STATUS: { params: {} as ButtonSetting },
});
