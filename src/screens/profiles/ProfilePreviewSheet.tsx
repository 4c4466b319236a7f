import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Minus from 'lucide-react-native/icons/minus';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactElement } from 'react';
import { formatCount, formatList } from '../../domain/labels';
import type { ProfileEdit, ProfilePreview } from '../../domain/profiles/previewProfileEdit';
import { groupBy } from '../../runtime/groupBy';
import { Icon } from '../../ui/Icon';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { Card } from '../../ui/rows/Card';
import { Footnote } from '../../ui/rows/SectionHeader';
import { HStack, VStack } from '../../ui/Stack';
import { Banner } from '../../ui/status/Banner';
import { Text } from '../../ui/Text';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { getErrorMessage } from '../errors/errorMessages';
import { describeEstimate } from '../programs/SaveEstimate';
import type { StoringEstimate } from '../../stores/StoringStore';
import { UpdateWarning } from '../update/UpdateNotices';
import { listPreviewLines, type PreviewLine, useFormatTime } from './describeProfile';

const MAX_NAME_COUNT = 6;
const LINE_STYLES = {
  added: { source: Plus, color: 'success' },
  changed: { source: ArrowRight, color: 'textSecondary' },
  removed: { source: Minus, color: 'danger' },
  kept: { source: Pin, color: 'warning' },
} as const;

export interface PendingEdit {
  edit: ProfileEdit;
  preview: ProfilePreview;
  estimate: StoringEstimate | null;
}

interface ProfilePreviewSheetProps extends PendingEdit {
  /** Called after `onClose`. */
  onSaved: () => void;
  onClose: () => void;
}

function ChangesCard({ title, lines }: { title: string; lines: PreviewLine[] }): ReactElement {
  return (
    <Card>
      <Text variant="row" role="heading">
        {title}
      </Text>
      {lines.length === 0 && <Text variant="secondary">Nothing changes.</Text>}
      {lines.map((line, index) => (
        <HStack key={index} align="flex-start" accessible>
          <VStack justify="center" style={{ minHeight: 20 }}>
            <Icon {...LINE_STYLES[line.kind]} size={16} />
          </VStack>
          <VStack gap="none" fill>
            <Text variant="label">{line.title}</Text>
            {line.detail !== undefined && <Text variant="secondary">{line.detail}</Text>}
          </VStack>
        </HStack>
      ))}
    </Card>
  );
}

/** Says what an edit changes, with one card for the rooms in which it does the same, and stores it. */
export function ProfilePreviewSheet({
  edit,
  preview,
  estimate,
  onSaved,
  onClose,
}: ProfilePreviewSheetProps): ReactElement {
  const { profiles, data } = useZoneSession();
  const { runAction } = useAction();
  const formatTime = useFormatTime();
  const sheetRef = useRef<SheetHandle>(null);
  const getName = (roomId: string): string => data.groups.get(roomId)?.name ?? '';

  const rooms = preview.rooms.map((room) => ({
    ...room,
    lines: listPreviewLines(room, preview.after, formatTime),
  }));
  const cards = [...groupBy(rooms, ({ lines }) => JSON.stringify(lines))];
  const roomCount =
    edit.type === 'apply'
      ? rooms.length
      : rooms.filter(({ changedKeys }) => changedKeys.length > 0).length;
  const roomsText = formatCount(roomCount, 'room');
  const texts = {
    apply: { label: `Apply to ${roomsText}`, successMessage: `Applied to ${roomsText}.` },
    edit:
      roomCount > 0
        ? { label: `Save to ${roomsText}`, successMessage: `Saved to ${roomsText}.` }
        : { label: 'Save the profile', successMessage: 'The profile is saved.' },
    revert: { label: 'Return to the profile', successMessage: 'Returned to the profile.' },
  };
  const { label, successMessage } = texts[edit.type];
  const saveEdit = async (): Promise<void> => {
    if (await runAction(() => profiles.commit(edit, preview), { successMessage }))
      sheetRef.current?.close(onSaved);
  };

  return (
    <Sheet
      ref={sheetRef}
      title="What will change"
      subtitle={data.profiles.get(edit.profileId)?.name}
      onClose={onClose}
      primaryAction={{
        label,
        isDisabled: edit.type !== 'edit' && rooms.length === 0,
        onPress: () => void saveEdit(),
      }}
    >
      {preview.refusals.map(({ roomId, error }) => (
        <Banner
          key={roomId}
          tone="danger"
          title={`${getName(roomId)} stays as it is`}
          message={getErrorMessage(error)}
        />
      ))}
      <UpdateWarning groupIds={rooms.map(({ roomId }) => roomId)} action="This" hasLink={false} />
      {cards.map(([key, cardRooms]) => (
        <ChangesCard
          key={key}
          title={formatList(
            cardRooms.map(({ roomId }) => getName(roomId)),
            MAX_NAME_COUNT,
          )}
          lines={cardRooms[0]?.lines ?? []}
        />
      ))}
      {estimate && <Footnote>{describeEstimate(estimate)}</Footnote>}
    </Sheet>
  );
}
