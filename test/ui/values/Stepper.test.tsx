import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeProvider } from '../../../src/ui/theme/ThemeProvider';
import { Stepper } from '../../../src/ui/values/Stepper';
import { PERCENT_FORMAT } from '../../../src/ui/values/valueFormats';

function renderInput(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = { label: 'Trim', value: 50, min: 0, max: 100, onChange: jest.fn() };
  render(<Stepper {...props} format={PERCENT_FORMAT} />, { wrapper: ThemeProvider });
  return screen.getByLabelText('Trim');
}

it.each([
  ['android', true],
  ['ios', false],
] as const)('on %s has multiline=%s, so that a drag on it scrolls', (platform, expected) => {
  expect(renderInput(platform)).toHaveProp('multiline', expected);
});

it('ends typing on Done in place of adding a line', () => {
  expect(renderInput('android')).toHaveProp('submitBehavior', 'blurAndSubmit');
});
