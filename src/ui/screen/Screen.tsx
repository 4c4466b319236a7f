import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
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
        <ScrollView {...scrollProps} contentContainerStyle={[styles.content, contentPadding]}>
          {heading}
          {children}
        </ScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
