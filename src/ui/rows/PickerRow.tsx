import { useState, type ReactElement } from 'react';
import { OptionSheet, type OptionSheetProps } from '../overlays/OptionSheet';
import { Row, type RowProps } from './Row';

interface PickerRowProps<Value> extends Omit<RowProps, 'onPress'> {
  picker: Omit<OptionSheetProps<Value>, 'onClose'>;
}

/** A row that shows a choice, and opens the sheet that changes it. */
export function PickerRow<Value extends string | number | null>({
  picker,
  ...row
}: PickerRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row {...row} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet {...picker} onClose={() => setIsOpen(false)} />}
    </>
  );
}
