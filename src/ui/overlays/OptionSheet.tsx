import { FlashList } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { IconSource } from '../Icon';
import type { ButtonProps } from '../inputs/Button';
import { SearchField } from '../inputs/SearchField';
import { RadioRow } from '../rows/Row';
import { getRowPosition } from '../rows/RowGroup';
import { Footnote } from '../rows/SectionHeader';
import { Sheet, type SheetHandle } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Searched, besides the label. */
  keywords?: string;
  icon?: IconSource;
  /** A control of its own at the end of the row. */
  action?: ReactElement;
}

export interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly SheetOption<Value>[];
  selectedValue?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  emptyMessage?: string;
  /** A button under the options, such as "New group". */
  secondaryAction?: ButtonProps;
}

/** Ignores case and accents. */
function toSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Picks one option. A long list is virtualised and gets a search field. */
export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  emptyMessage = 'There is nothing to choose from yet.',
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  const sheetRef = useRef<SheetHandle>(null);
  const [query, setQuery] = useState('');
  const isLong = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const searchText = toSearchText(query.trim());
  const matches = options.filter(({ label, keywords = '' }) =>
    toSearchText(`${label} ${keywords}`).includes(searchText),
  );

  const renderOption = (option: SheetOption<Value>, index: number): ReactElement => (
    <RadioRow
      key={isLong ? undefined : String(option.value)}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      action={option.action}
      isChecked={option.value === selectedValue}
      position={getRowPosition(index, matches.length)}
      onPress={() => sheetRef.current?.close(() => onSelect(option.value))}
    />
  );

  if (!isLong) {
    return (
      <Sheet ref={sheetRef} {...sheet}>
        {options.length === 0 ? (
          <Footnote>{emptyMessage}</Footnote>
        ) : (
          <View>{options.map(renderOption)}</View>
        )}
      </Sheet>
    );
  }
  return (
    <Sheet ref={sheetRef} {...sheet} hasList>
      <SearchField label="Search" value={query} onChangeText={setQuery} />
      <FlashList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item, index }) => renderOption(item, index)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<Footnote>Nothing matches your search.</Footnote>}
      />
    </Sheet>
  );
}
