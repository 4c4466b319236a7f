import { useRef, useState, type ReactElement } from 'react';
import { isWorkRoom } from '../../domain/edits/turnOnMode';
import { ENERGY_CODES } from '../../domain/energy/codes';
import { getRoomPreset } from '../../domain/energy/presets';
import { ROOM_TYPE_LABELS } from '../../domain/labels';
import { createUniqueName } from '../../domain/names';
import { roomTypeSchema, type RoomType } from '../../domain/records/schemas';
import { describeDuskToDawn } from '../../domain/planning/outdoorRooms';
import { DEFAULT_SENSOR_SETTINGS, describeSensorBehaviour } from '../../domain/sensorBehaviour';
import { Chip } from '../../ui/inputs/Chip';
import { TextField } from '../../ui/inputs/TextField';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { Card } from '../../ui/rows/Card';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useZoneSession } from '../common/storeHooks';
import { useErrorReporter } from '../common/useAction';

interface CreateGroupSheetProps {
  /** Called after `onClose`. */
  onCreated: (groupId: string) => void;
  onClose: () => void;
  subtitle?: string;
  /** Offers to go on without a group. Called after `onClose`. */
  onSkip?: () => void;
}

/** A room type is enough: it gives the group its name and sensor settings that pass the code. */
export function CreateGroupSheet({
  subtitle,
  onCreated,
  onSkip,
  onClose,
}: CreateGroupSheetProps): ReactElement {
  const { groups, data } = useZoneSession();
  const reportError = useErrorReporter();
  const sheetRef = useRef<SheetHandle>(null);
  const [roomType, setRoomType] = useState<RoomType | null>(null);
  const [typedName, setTypedName] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const baseName =
    roomType === null || roomType === 'other' ? 'New group' : ROOM_TYPE_LABELS[roomType];
  const name =
    typedName ??
    createUniqueName(
      baseName,
      groups.list.map((group) => group.name),
    );
  const { energyCode } = data.zone;
  const settings = {
    ...DEFAULT_SENSOR_SETTINGS,
    ...(roomType && getRoomPreset(roomType, energyCode)),
  };

  const createGroup = (): void => {
    try {
      const groupId = groups.create(name, roomType);
      sheetRef.current?.close(() => onCreated(groupId));
    } catch (error) {
      setErrorMessage(reportError(error));
    }
  };

  return (
    <Sheet
      ref={sheetRef}
      title="New group"
      subtitle={subtitle}
      onClose={onClose}
      hasUnsavedEdits={typedName !== null}
      primaryAction={{ label: 'Create group', onPress: createGroup }}
      secondaryAction={
        onSkip && {
          label: 'Add without a group',
          variant: 'plain',
          size: 'small',
          onPress: () => sheetRef.current?.close(onSkip),
        }
      }
    >
      <TextField
        label="Group name"
        value={name}
        error={errorMessage}
        selectTextOnFocus
        autoCapitalize="words"
        onChangeText={(text) => {
          setTypedName(text);
          setErrorMessage(null);
        }}
      />
      <SectionHeader title="Room type" />
      <HStack wrap gap="none" role="radiogroup" aria-label="Room type" style={{ columnGap: 8 }}>
        {roomTypeSchema.options.map((option) => (
          <Chip
            key={option}
            label={ROOM_TYPE_LABELS[option]}
            isSelected={option === roomType}
            onPress={() => setRoomType(option === roomType ? null : option)}
          />
        ))}
      </HStack>
      <Card style={{ gap: 2, minHeight: 110 }}>
        <Text variant="label">
          {roomType === null
            ? 'No room type: standard sensor settings'
            : `Sensor settings for the ${ENERGY_CODES[energyCode].name} energy code`}
        </Text>
        <Text variant="secondary">
          {settings.duskToDawn
            ? describeDuskToDawn(settings, settings.duskToDawn, true)
            : describeSensorBehaviour(settings)}
          {isWorkRoom(roomType) && ' Once the room has a switch, only that turns them on.'}
        </Text>
      </Card>
    </Sheet>
  );
}
