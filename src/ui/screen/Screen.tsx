import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { FormScrollView } from './FormScrollView';
import { ScreenFrame, type ScreenChromeProps } from './ScreenFrame';

/** A scrolling screen. Its children are stacked with the standard gap. */
export function Screen({
  children,
  ...chrome
}: ScreenChromeProps & { children: ReactNode }): ReactElement {
  return (
    <ScreenFrame
      chrome={chrome}
      renderBody={({ heading, scrollProps, contentPadding }) => (
        <FormScrollView
          {...scrollProps}
          style={styles.viewport}
          contentContainerStyle={[styles.content, contentPadding]}
        >
          {heading}
          {children}
        </FormScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
});
