import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeProvider } from '../../../src/ui/theme/ThemeProvider';
import { PercentStepper, Stepper } from '../../../src/ui/values/Stepper';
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

describe('PercentStepper', () => {
  function renderStepper() {
    const onChange = jest.fn();
    const stepper = <PercentStepper label="Trim" value={70} min={10} onChange={onChange} />;
    render(stepper, { wrapper: ThemeProvider });
    return onChange;
  }

  it('shows the power beside the level', () => {
    renderStepper();
    expect(screen.getByLabelText('Power for Trim')).toHaveDisplayValue('49%');
  });

  it.each([
    ['Power for Trim', '25'],
    ['Trim', '25% power'],
  ])('takes a power in the field %s', (label, text) => {
    const onChange = renderStepper();
    fireEvent.changeText(screen.getByLabelText(label), text);
    expect(onChange).toHaveBeenLastCalledWith(50);
  });

  it('states the range of a rejected power as power', () => {
    renderStepper();
    fireEvent.changeText(screen.getByLabelText('Power for Trim'), '120');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter 1% to 100%.');
  });
});
