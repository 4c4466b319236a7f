import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type StyleProp, type TextInput, type ViewStyle } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Leaves room for the field's error message. */
const CLEARANCE = 48;

/** An input reports itself on focus, and null on blur. */
export const FocusedInputContext = createContext<((input: TextInput | null) => void) | null>(null);

interface KeyboardViewportProps {
  scrollBy: (distance: number) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Wraps a scroll view that the keyboard shortens, and scrolls its focused input back into view. */
export function KeyboardViewport({
  scrollBy,
  style,
  children,
}: KeyboardViewportProps): ReactElement {
  const viewportRef = useRef<View>(null);
  const [focusedInput, setFocusedInput] = useState<TextInput | null>(null);

  useEffect(() => {
    if (!focusedInput) return;
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      viewportRef.current?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
        focusedInput.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
          const overlap = inputY + inputHeight + CLEARANCE - (viewportY + viewportHeight);
          if (overlap > 0) scrollBy(overlap);
        });
      });
    });
    return () => subscription.remove();
  }, [focusedInput, scrollBy]);

  return (
    <View ref={viewportRef} collapsable={false} style={style}>
      <FocusedInputContext value={setFocusedInput}>{children}</FocusedInputContext>
    </View>
  );
}
