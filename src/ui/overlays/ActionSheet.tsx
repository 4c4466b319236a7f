import { useRef, type ReactElement } from 'react';
import type { IconSource } from '../Icon';
import { Row } from '../rows/Row';
import { RowGroup } from '../rows/RowGroup';
import { MODAL_DISMISS_MS } from './modalLayers';
import { Sheet, type SheetHandle } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconSource;
  /** Runs after the sheet has closed, so it may open another sheet or a system picker. */
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactElement {
  const sheetRef = useRef<SheetHandle>(null);
  return (
    <Sheet ref={sheetRef} {...sheet}>
      <RowGroup>
        {actions.map(({ label, description, onPress, ...row }) => (
          <Row
            key={label}
            title={label}
            subtitle={description}
            accessibilityLabel={label}
            hasChevron={false}
            onPress={() => sheetRef.current?.close(() => setTimeout(onPress, MODAL_DISMISS_MS))}
            {...row}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
