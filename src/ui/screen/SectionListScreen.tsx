import type { ReactElement, ReactNode } from 'react';
import { getRowPosition, type RowPosition } from '../rows/RowGroup';
import { SectionHeader } from '../rows/SectionHeader';
import { ListScreen } from './ListScreen';
import type { ScreenChromeProps } from './ScreenFrame';

export interface ListItem {
  key: string;
  /** The list recycles a cell only for an item of the same type. */
  type: string;
  render: () => ReactElement;
}

export type ListSection = readonly ListItem[];

interface SectionOptions<Item> {
  title: string;
  action?: { label: string; onPress: () => void };
  items: readonly Item[];
  /** Must be unique in the section. Defaults to the index, for items that never move. */
  getKey?: (item: Item) => string;
  renderRow: (item: Item, position: RowPosition) => ReactElement;
}

/** A header and a row for each item. A section without items is left out. */
export function createSection<Item>(options: SectionOptions<Item>): ListSection {
  const { title, action, items, getKey, renderRow } = options;
  if (items.length === 0) return [];
  const renderHeader = (): ReactElement => (
    <SectionHeader title={title} action={action} isListItem />
  );
  return [
    { key: title, type: 'header', render: renderHeader },
    ...items.map((item, index) => ({
      key: `${title}/${getKey?.(item) ?? index}`,
      type: title,
      render: () => renderRow(item, getRowPosition(index, items.length)),
    })),
  ];
}

export interface SectionListScreenProps extends ScreenChromeProps {
  sections: readonly ListSection[];
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
}

/** A virtualised screen of titled sections. */
export function SectionListScreen({ sections, ...screen }: SectionListScreenProps): ReactElement {
  return (
    <ListScreen
      {...screen}
      items={sections.flat()}
      getKey={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={(item) => item.render()}
    />
  );
}
