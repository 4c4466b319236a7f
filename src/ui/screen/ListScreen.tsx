import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardViewport } from './KeyboardViewport';
import { VStack } from '../Stack';
import { spacing } from '../theme/tokens';
import { ScreenFrame, type ScreenChromeProps } from './ScreenFrame';

interface ListScreenProps<Item> extends ScreenChromeProps {
  list: Pick<FlashListProps<Item>, 'data' | 'renderItem' | 'getItemType' | 'numColumns'> & {
    keyExtractor: (item: Item) => string;
  };
  /** Between the title and the first item. It scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown in place of the items while there are none. */
  empty?: ReactElement;
}

/** A screen whose content is one virtualised list. */
export function ListScreen<Item>({
  list,
  header,
  footer,
  empty,
  ...chrome
}: ListScreenProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollBy = (distance: number): void => {
    const offset = (listRef.current?.getAbsoluteLastScrollOffset() ?? 0) + distance;
    listRef.current?.scrollToOffset({ offset, animated: true });
  };
  return (
    <ScreenFrame
      chrome={chrome}
      renderBody={({ heading, scrollProps, contentPadding }) => (
        <KeyboardViewport scrollBy={scrollBy} style={styles.viewport}>
          <FlashList
            ref={listRef}
            {...list}
            {...scrollProps}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={contentPadding}
            ListHeaderComponent={
              <VStack style={styles.header}>
                {heading}
                {header}
              </VStack>
            }
            ListFooterComponent={footer ? <VStack style={styles.footer}>{footer}</VStack> : null}
            ListEmptyComponent={empty}
          />
        </KeyboardViewport>
      )}
    />
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
