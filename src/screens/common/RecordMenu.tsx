import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../ui/inputs/IconButton';
import { ActionSheet, type SheetAction } from '../../ui/overlays/ActionSheet';
import { NameSheet } from './NameSheet';

interface RecordMenuProps {
  kind: 'Zone' | 'Template' | 'Profile' | 'Group' | 'Row' | 'Device';
  name: string;
  /** The button of a card is muted and names its record, since a list has many. */
  isInCard?: boolean;
  /** Between Rename and Delete. */
  actions: SheetAction[];
  onRename: (name: string) => void;
  onDelete: () => void;
  deleteLabel?: string;
}

/** The options button of a record, with its menu and the sheet that renames it. */
export function RecordMenu({
  kind,
  name,
  isInCard,
  actions,
  onRename,
  onDelete,
  deleteLabel = 'Delete',
}: RecordMenuProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={isInCard ? `Options for ${name}` : `${kind} options`}
        variant={isInCard ? 'muted' : 'surface'}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={name}
          onClose={closeSheet}
          actions={[
            { label: 'Rename', icon: Pencil, onPress: () => setOpenSheet('rename') },
            ...actions,
            { label: deleteLabel, icon: Trash, isDestructive: true, onPress: onDelete },
          ]}
        />
      )}
      {openSheet === 'rename' && (
        <NameSheet
          title={`Rename ${kind.toLowerCase()}`}
          label={`${kind} name`}
          initialName={name}
          onSave={onRename}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
