import Link from 'lucide-react-native/icons/link';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { copyParts, type PartKey } from '../../domain/profiles/parts';
import { capitalize, getPartLabel, summarizePart } from '../../domain/profiles/partTexts';
import type { Group } from '../../domain/records/schemas';
import { ActionSheet } from '../../ui/overlays/ActionSheet';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { useZoneSession } from '../common/storeHooks';
import { useFormatTime } from './describeProfile';
import type { ProfileProps } from './ProfileRoute';
import { useProfileEdit } from './useProfileEdit';

/** The parts in which `room` differs from its profile. Each can go either way. */
export const RoomDifferences = observer(function RoomDifferences({
  profile,
  room,
}: ProfileProps & { room: Group }): ReactElement | null {
  const comparison = useZoneSession().profiles.compareRoom(room);
  const formatTime = useFormatTime();
  const { requestEdit, saveProfile, previewSheet } = useProfileEdit();
  const [chosen, setChosen] = useState<{ title: string; keys: PartKey[] } | null>(null);
  if (!comparison) return null;

  const { actual, expected, differences } = comparison;
  const chooseAll = {
    label: 'Choose all',
    onPress: () => setChosen({ title: 'All differences', keys: differences }),
  };
  return (
    <>
      {differences.length > 0 && (
        <>
          <SectionHeader
            title={`Where ${room.name} differs`}
            action={differences.length > 1 ? chooseAll : undefined}
          />
          <RowGroup>
            {differences.map((key) => {
              const title = capitalize(getPartLabel(key, expected, actual));
              return (
                <Row
                  key={key}
                  title={title}
                  subtitle={`This room: ${summarizePart(key, actual, expected, formatTime)}\nProfile: ${summarizePart(key, expected, actual, formatTime)}`}
                  onPress={() => setChosen({ title, keys: [key] })}
                />
              );
            })}
          </RowGroup>
          <SectionHeader title="The profile" />
        </>
      )}
      {chosen && (
        <ActionSheet
          title={chosen.title}
          onClose={() => setChosen(null)}
          actions={[
            {
              label: 'Return to the profile',
              description: `Changes only ${room.name}`,
              icon: Undo2,
              onPress: () =>
                requestEdit({
                  type: 'revert',
                  profileId: profile.id,
                  roomId: room.id,
                  keys: chosen.keys,
                }),
            },
            {
              label: 'Use in all rooms',
              description: `The profile takes it from ${room.name}`,
              icon: Link,
              onPress: () => saveProfile(profile, copyParts(profile, actual, chosen.keys)),
            },
          ]}
        />
      )}
      {previewSheet}
    </>
  );
});
