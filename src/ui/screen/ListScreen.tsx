import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { VStack } from '../Stack';
import { spacing } from '../theme/tokens';
import { ScreenFrame, type ScreenChromeProps } from './ScreenFrame';

interface ListScreenProps<Item> extends ScreenChromeProps {
  list: Pick<
    FlashListProps<Item>,
    'data' | 'renderItem' | 'getItemType' | 'numColumns' | 'extraData' | 'ItemSeparatorComponent'
  > & { keyExtractor: (item: Item) => string };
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
  return (
    <ScreenFrame
      chrome={chrome}
      renderBody={({ heading, scrollProps, contentPadding }) => (
        <FlashList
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
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
