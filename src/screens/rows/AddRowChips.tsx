import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { normalizeNameForMatch } from '../../domain/names';
import type { Group } from '../../domain/records/schemas';
import { Chip } from '../../ui/inputs/Chip';
import { HStack } from '../../ui/Stack';
import { spacing } from '../../ui/theme/tokens';
import { NameSheet } from '../common/NameSheet';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';

const WINDOW_ROW_NAME = 'Window row';

function listSuggestedNames({ roomType }: Group, rows: Group[]): string[] {
  const takenKeys = rows.map(({ name }) => normalizeNameForMatch(name));
  const innerName = roomType === 'classroom' ? 'Teaching wall' : 'Inner row';
  return [WINDOW_ROW_NAME, 'Middle', innerName].filter(
    (name) => !takenKeys.includes(normalizeNameForMatch(name)),
  );
}

/** Adds a usual row with one tap, or one of any name. */
export const AddRowChips = observer(function AddRowChips({ room }: { room: Group }): ReactElement {
  const { rows } = useZoneSession();
  const { runAction } = useAction();
  const [isNaming, setIsNaming] = useState(false);
  const addRow = (name: string): void =>
    void rows.create(room.id, name, { isDaylightZone: name === WINDOW_ROW_NAME });
  return (
    <HStack wrap gap="xs" style={{ columnGap: spacing.sm }}>
      {listSuggestedNames(room, rows.list(room.id)).map((name) => (
        <Chip
          key={name}
          icon={Plus}
          label={name}
          accessibilityLabel={`Add ${name}`}
          onPress={() => void runAction(() => addRow(name))}
        />
      ))}
      <Chip
        icon={Plus}
        label="Other row"
        accessibilityLabel="Add another row"
        onPress={() => setIsNaming(true)}
      />
      {isNaming && (
        <NameSheet
          title="New row"
          subtitle={room.name}
          label="Row name"
          initialName=""
          saveLabel="Add row"
          onSave={addRow}
          onClose={() => setIsNaming(false)}
        />
      )}
    </HStack>
  );
});
