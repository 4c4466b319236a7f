import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, TextInput } from 'react-native';
import { TextField } from '../../src/ui/inputs/TextField';
import { Text } from '../../src/ui/Text';
import { ThemeProvider } from '../../src/ui/theme/ThemeProvider';
import { typography } from '../../src/ui/theme/tokens';

function renderAtFontScale(element, fontScale = 1) {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window, screen: window });
  render(element, { wrapper: ThemeProvider });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('Text', () => {
  it('follows the system font scale', () => {
    renderAtFontScale(<Text>Office</Text>, 2);

    expect(screen.getByText('Office')).toHaveStyle({ fontSize: 2 * typography.body.fontSize });
  });

  it('limits lineHeight by the same maxScale as fontSize', () => {
    renderAtFontScale(<Text maxScale={1.5}>Office</Text>, 2);

    expect(screen.getByText('Office')).toHaveStyle({
      fontSize: 1.5 * typography.body.fontSize,
      lineHeight: 1.5 * typography.body.lineHeight,
    });
  });

  it('is not scaled a second time by the platform', () => {
    renderAtFontScale(<Text>Office</Text>, 2);

    expect(screen.getByText('Office')).toHaveProp('allowFontScaling', false);
  });
});

describe('TextField', () => {
  it('announces its error to screen readers', () => {
    renderAtFontScale(<TextField label="Name" error="Enter a name." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
  });

  it('sends the focus command for autoFocus', () => {
    renderAtFontScale(<TextField label="Name" autoFocus />);

    act(() => jest.runOnlyPendingTimers());

    expect(screen.UNSAFE_getByType(TextInput).instance.focus).toHaveBeenCalledTimes(1);
  });
});
