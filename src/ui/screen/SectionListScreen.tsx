import type { ReactElement, ReactNode } from 'react';
import { getRowPosition, type RowPosition } from '../rows/RowGroup';
import { SectionHeader } from '../rows/SectionHeader';
import { ListScreen } from './ListScreen';
import type { ScreenChromeProps } from './ScreenFrame';

export interface ListSection {
  title: string;
  action?: { label: string; onPress: () => void };
  /** Each `key` must be unique in its section. A section without rows is left out. */
  rows: readonly { key: string; render: (position: RowPosition) => ReactElement }[];
}

interface ListItem {
  key: string;
  type: string;
  render: () => ReactElement;
}

interface SectionListScreenProps extends ScreenChromeProps {
  sections: readonly ListSection[];
  header?: ReactNode;
  footer?: ReactNode;
}

function listSectionItems({ title, action, rows }: ListSection): ListItem[] {
  if (rows.length === 0) return [];
  const renderHeader = (): ReactElement => (
    <SectionHeader title={title} action={action} isListItem />
  );
  return [
    { key: title, type: 'header', render: renderHeader },
    ...rows.map((row, index) => ({
      key: `${title}/${row.key}`,
      type: title,
      render: () => row.render(getRowPosition(index, rows.length)),
    })),
  ];
}

/** A virtualised screen of titled sections. */
export function SectionListScreen({ sections, ...screen }: SectionListScreenProps): ReactElement {
  return (
    <ListScreen
      {...screen}
      list={{
        data: sections.flatMap(listSectionItems),
        keyExtractor: (item) => item.key,
        getItemType: (item) => item.type,
        renderItem: ({ item }) => item.render(),
      }}
    />
  );
}
