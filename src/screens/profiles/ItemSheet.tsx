import { compareStructural } from 'mobx';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { findByName, parseName } from '../../domain/names';
import type { RoomDescription, RoomProfile } from '../../domain/records/schemas';
import { createUuid } from '../../runtime/random';
import { TextField } from '../../ui/inputs/TextField';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { useServices } from '../common/storeHooks';
import { useErrorReporter } from '../common/useAction';
import { useProfileEdit } from './useProfileEdit';

const NOUNS = { rows: 'row', scenes: 'scene', keypads: 'layout' };

export interface ItemEditorProps {
  profile: RoomProfile;
  /** Undefined for a new item. */
  itemId: string | undefined;
  onClose: () => void;
}

interface ItemSheetProps<List extends keyof typeof NOUNS> extends ItemEditorProps {
  list: List;
  /** Without its name, which this sheet edits. A new item without an `id` gets a random one. */
  fields: Partial<RoomDescription[List][number]>;
  canSave?: boolean;
  children: ReactNode;
}

/** The frame of the editors of a profile's row, scene and keypad layout: the name, Save and Delete. */
export function ItemSheet<List extends keyof typeof NOUNS>({
  profile,
  itemId,
  list,
  fields,
  canSave = true,
  onClose,
  children,
}: ItemSheetProps<List>): ReactElement {
  const { random } = useServices();
  const reportError = useErrorReporter();
  const sheetRef = useRef<SheetHandle>(null);
  const { saveProfile, previewSheet } = useProfileEdit(() => sheetRef.current?.close());
  const items: { id: string; name?: string }[] = profile[list];
  const item = items.find(({ id }) => id === itemId);
  const otherItems = items.filter((each) => each !== item);
  const [name, setName] = useState(item?.name ?? '');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [initialValues] = useState([name, fields]);
  const noun = NOUNS[list];
  const namedList = list === 'keypads' ? null : profile[list as 'rows' | 'scenes'];

  const findNameError = (): string | null => {
    if (!namedList) return null;
    try {
      const other = findByName<{ id: string; name: string }>(namedList, parseName(name));
      return other && other.id !== itemId
        ? `The profile already has a ${noun} of this name.`
        : null;
    } catch (error) {
      return reportError(error);
    }
  };
  const saveItem = (): void => {
    const nameError = findNameError();
    if (nameError !== null) return setErrorMessage(nameError);
    const saved = { id: createUuid(random), ...item, ...fields, ...(namedList && { name }) };
    saveProfile(profile, {
      [list]: item ? items.map((each) => (each === item ? saved : each)) : [...items, saved],
    });
  };

  return (
    <Sheet
      ref={sheetRef}
      title={`${itemId ? 'Edit' : 'New'} ${noun}`}
      subtitle={`Profile: ${profile.name}`}
      onClose={onClose}
      hasUnsavedEdits={!compareStructural([name, fields], initialValues)}
      primaryAction={{ label: 'Save', isDisabled: !canSave, onPress: saveItem }}
      secondaryAction={
        item && {
          label: `Delete ${noun}`,
          variant: 'plainDestructive',
          size: 'small',
          onPress: () => saveProfile(profile, { [list]: otherItems }),
        }
      }
    >
      {namedList && (
        <TextField
          label="Name"
          value={name}
          error={errorMessage}
          autoCapitalize="sentences"
          onChangeText={(text) => {
            setName(text);
            setErrorMessage(null);
          }}
        />
      )}
      {children}
      {previewSheet}
    </Sheet>
  );
}
