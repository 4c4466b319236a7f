import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Minus from 'lucide-react-native/icons/minus';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { formatCount, formatList } from '../../domain/labels';
import type { ProfileEdit, ProfilePreview } from '../../domain/profiles/previewProfileEdit';
import { runSteps } from '../../runtime/steps';
import { Icon } from '../../ui/Icon';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { useToast } from '../../ui/overlays/overlayContext';
import { Card } from '../../ui/rows/Card';
import { Footnote } from '../../ui/rows/SectionHeader';
import { HStack, VStack } from '../../ui/Stack';
import { Banner } from '../../ui/status/Banner';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { getErrorMessage } from '../errors/errorMessages';
import { describeEstimate } from '../programs/SaveEstimate';
import { UpdateWarning } from '../update/UpdateNotices';
import { useFormatTime } from './describeProfile';
import { listPreviewCards, type PreviewCard } from './previewLines';
import { useProfilePreview } from './useProfilePreview';

const MAX_NAME_COUNT = 6;
const LINE_STYLES = {
  added: { source: Plus, color: 'success' },
  changed: { source: ArrowRight, color: 'textSecondary' },
  removed: { source: Minus, color: 'danger' },
  kept: { source: Pin, color: 'warning' },
} as const;

interface ProfilePreviewSheetProps {
  edit: ProfileEdit;
  /** Called after `onClose`. */
  onSaved: () => void;
  onClose: () => void;
}

function ChangesCard({ roomNames, lines }: PreviewCard): ReactElement {
  return (
    <Card>
      <Text variant="row" role="heading">
        {formatList(roomNames, MAX_NAME_COUNT)}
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

function describeSaving(
  { type }: ProfileEdit,
  preview: ProfilePreview | undefined,
): { label: string; successMessage?: string } {
  if (type === 'revert')
    return { label: 'Return to the profile', successMessage: 'Returned to the profile.' };
  if (!preview) return { label: type === 'apply' ? 'Apply' : 'Save' };
  if (type === 'apply') {
    const rooms = formatCount(preview.rooms.length, 'room');
    return { label: `Apply to ${rooms}`, successMessage: `Applied to ${rooms}.` };
  }
  const changedCount = preview.rooms.filter(({ changedKeys }) => changedKeys.length > 0).length;
  const rooms = formatCount(changedCount, 'room');
  return changedCount > 0
    ? { label: `Save to ${rooms}`, successMessage: `Saved to ${rooms}.` }
    : { label: 'Save the profile', successMessage: 'The profile is saved.' };
}

/** Says what an edit changes, with one card for the rooms in which it does the same, and stores it. */
export function ProfilePreviewSheet({
  edit: initialEdit,
  onSaved,
  onClose,
}: ProfilePreviewSheetProps): ReactElement {
  const { profiles, data, context } = useZoneSession();
  const { runAction, isRunning } = useAction();
  const showToast = useToast();
  const { colors } = useTheme();
  const formatTime = useFormatTime();
  const sheetRef = useRef<SheetHandle>(null);
  const [edit, setEdit] = useState(initialEdit);
  const { preview, estimate, error } = useProfilePreview(edit);
  const { label, successMessage } = describeSaving(edit, preview);

  const saveEdit = async (): Promise<void> => {
    if (preview && (await runSteps(context.clock, profiles.commitPreview(edit, preview)))) {
      if (successMessage) showToast({ message: successMessage, tone: 'success' });
      sheetRef.current?.close(onSaved);
    } else {
      showToast({ message: 'The zone has changed meanwhile. Check the changes again.' });
      setEdit({ ...edit });
    }
  };

  return (
    <Sheet
      ref={sheetRef}
      title="What will change"
      subtitle={data.profiles.get(edit.profileId)?.name}
      onClose={onClose}
      primaryAction={{
        label,
        isBusy: isRunning,
        isDisabled: !preview || (edit.type !== 'edit' && preview.rooms.length === 0),
        onPress: () => void runAction(saveEdit),
      }}
    >
      {error !== undefined && (
        <Banner tone="danger" title="This can’t be saved" message={getErrorMessage(error)} />
      )}
      {!preview && error === undefined && (
        <Card>
          <HStack>
            <ActivityIndicator color={colors.textSecondary} />
            <Text variant="secondary">Checking each room…</Text>
          </HStack>
        </Card>
      )}
      {preview && (
        <>
          {preview.refusals.map((refusal) => (
            <Banner
              key={refusal.roomId}
              tone="danger"
              title={`${data.groups.get(refusal.roomId)?.name} stays as it is`}
              message={getErrorMessage(refusal.error)}
            />
          ))}
          <UpdateWarning
            groupIds={preview.rooms.map(({ roomId }) => roomId)}
            action="This"
            hasLink={false}
          />
          {listPreviewCards(preview, formatTime).map((card, index) => (
            <ChangesCard key={index} {...card} />
          ))}
        </>
      )}
      {estimate && <Footnote>{describeEstimate(estimate)}</Footnote>}
    </Sheet>
  );
}
