import { useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { KeyboardViewport } from './KeyboardViewport';

/** A `ScrollView` that keeps its focused input above the keyboard. `style` sizes the viewport. */
export function FormScrollView({ style, onScroll, ...scrollProps }: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const scrollBy = (distance: number): void =>
    scrollRef.current?.scrollTo({ y: offsetRef.current + distance });
  return (
    <KeyboardViewport scrollBy={scrollBy} style={style}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={(event) => {
          offsetRef.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        {...scrollProps}
      />
    </KeyboardViewport>
  );
}
