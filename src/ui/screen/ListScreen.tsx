import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRowPosition, type RowPosition } from '../rows/RowGroup';
import { VStack } from '../Stack';
import { spacing } from '../theme/tokens';
import { KeyboardViewport } from './KeyboardViewport';
import { ScreenFrame, type ScreenChromeProps } from './ScreenFrame';
import { getCellStyle } from './tileGrid';

interface ListScreenProps<Item> extends ScreenChromeProps {
  items: readonly Item[];
  getKey: (item: Item) => string;
  getItemType?: (item: Item) => string;
  renderItem: (item: Item, position: RowPosition) => ReactElement;
  /** Lays the items out as a grid of tiles. */
  columnCount?: number;
  /** Between the title and the first item. It scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown in place of the items while there are none. */
  empty?: ReactElement;
}

/** A screen whose content is one virtualised list. */
export function ListScreen<Item>({
  items,
  getKey,
  getItemType,
  renderItem,
  columnCount,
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
  const renderCell: ListRenderItem<Item> = ({ item, index }) => {
    const content = renderItem(item, getRowPosition(index, items.length));
    return columnCount ? <View style={getCellStyle(index, columnCount)}>{content}</View> : content;
  };
  return (
    <ScreenFrame
      chrome={chrome}
      renderBody={({ heading, scrollProps, contentPadding }) => (
        <KeyboardViewport scrollBy={scrollBy} style={styles.viewport}>
          <FlashList
            ref={listRef}
            data={items}
            keyExtractor={getKey}
            getItemType={getItemType}
            numColumns={columnCount}
            renderItem={renderCell}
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
