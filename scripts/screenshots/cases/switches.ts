import { LONG_NAMES } from '../../../dev/scenarios/longNames';
import { defineCases } from '../defineCases';
import { cutAllPower } from '../faults';

const SWITCH = 'devices/{Boardroom Switch}';

defineCases('switch', {
  content: { path: SWITCH, expectedText: 'Recall scene', isMainScreen: true },
  'setup-guide': { path: `${SWITCH}/buttons`, expectedText: 'Choose what each button does' },
  pir: { path: 'devices/{Print Room PIR Switch}', expectedText: 'Sensor settings' },
  button: {
    path: SWITCH,
    act: (app) => app.press('Button 3'),
    expectedText: 'Clear button',
    isMainScreen: true,
  },
  'long-names': {
    scenario: 'longNames',
    path: `devices/{${LONG_NAMES.switch}}`,
    expectedText: 'Dim up',
  },
  disconnected: {
    path: SWITCH,
    arrange: cutAllPower,
    act: (app) => app.press('Button 3', 'Clear button'),
    expectedText: 'Not assigned',
  },
  unsupported: {
    scenario: 'mixedBrands',
    path: 'devices/{Standard Switch}',
    expectedText: 'maker',
  },
});
