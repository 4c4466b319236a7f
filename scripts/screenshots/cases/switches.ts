import { LONG_NAMES } from '../../../dev/scenarios/longNames';
import { defineCases } from '../defineCases';
import { cutAllPower } from '../faults';

const SWITCH = 'devices/{Boardroom Switch}';
const KEYPAD = { scenario: 'mixedBrands', path: 'devices/{Scene Dimmer}' } as const;

defineCases('switch', {
  content: { path: SWITCH, expectedText: 'Recall scene', isMainScreen: true },
  'setup-guide': { path: `${SWITCH}/buttons`, expectedText: 'Choose what each button does' },
  pir: { path: 'devices/{Print Room PIR Switch}', expectedText: 'Sensor settings' },
  button: {
    path: SWITCH,
    act: (app) => app.press('Button 1'),
    expectedText: 'Clear button',
    isMainScreen: true,
  },
  'dim-stops-timeout': {
    path: SWITCH,
    act: (app) => app.press('Button 3', 'Dim up'),
    expectedText: 'Dimming stops the timeout',
  },
  'long-names': {
    scenario: 'longNames',
    path: `devices/{${LONG_NAMES.switch}}`,
    expectedText: 'Turn off',
  },
  disconnected: {
    path: SWITCH,
    arrange: cutAllPower,
    act: (app) => app.press('Button 2', 'Clear button'),
    expectedText: 'Not assigned',
  },
  unsupported: {
    scenario: 'mixedBrands',
    path: 'devices/{Standard Switch}',
    expectedText: 'maker',
  },
  'on-stops-timeout': {
    scenario: 'mixedBrands',
    path: 'devices/{Standard Switch}',
    act: (app) => app.press('Button 1'),
    expectedText: 'until the next motion',
  },
  'standard-button': {
    ...KEYPAD,
    act: (app) => app.press('Button 1'),
    expectedText: 'and dims it',
  },
  'keypad-scenes': { ...KEYPAD, expectedText: 'Recall scene 2', isMainScreen: true },
  'keypad-scene': {
    ...KEYPAD,
    act: (app) => app.press(/^Button 1, Recall scene 1/),
    expectedText: 'Clear scene',
  },
  listening: {
    ...KEYPAD,
    act: async (app) => {
      await app.press(/^Assign a scene/);
      await app.freezeOnText('Press the button now');
    },
    expectedText: 'Press the button now',
    isMainScreen: true,
  },
  'nothing-heard': {
    ...KEYPAD,
    act: async (app) => {
      await app.press(/^Assign a scene/);
      await app.advanceTime(40_000);
    },
    expectedText: 'No press was heard',
  },
  'keypad-unreachable': {
    ...KEYPAD,
    arrange: (simulator) => simulator.getNode('Sunricher Keypad').cutPower(),
    path: 'devices/{Sunricher Keypad}',
    act: async (app) => {
      await app.press(/^Find a button/);
      await app.advanceTime(40_000);
    },
    expectedText: 'Couldn’t reach the switch',
  },
  'with-load': { ...KEYPAD, path: 'devices/{JUNG Pendants}', expectedText: 'Find a button' },
});
