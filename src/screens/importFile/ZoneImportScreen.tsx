import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import GitMerge from 'lucide-react-native/icons/git-merge';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import type { ImportPreview } from '../../stores/ImportStore';
import { Button } from '../../ui/inputs/Button';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import type { Count } from '../../ui/rows/CountRow';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { Banner } from '../../ui/status/Banner';
import { EmptyState } from '../../ui/status/EmptyState';
import { formatRelativeTime, useClockTimeFormat } from '../common/formatting';
import { useAppStore } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useNowMs } from '../common/useNowMs';
import { getZonePath } from '../common/useZonePath';
import { useLeaveZone } from '../zoneHome/useLeaveZone';
import {
  type ChoiceContext,
  createEditConflictSection,
  createRestoreSection,
} from './choiceSections';
import { ImportPreviewScreen, type ImportProgress } from './ImportPreviewScreen';
import {
  createChangeSections,
  createConflictSection,
  createNewZoneSection,
  createSkippedSection,
  listChangeCounts,
} from './importSections';

type ZoneImportPreview = Exclude<ImportPreview, { kind: 'template' }>;

interface ZoneImportScreenProps {
  progress: ImportProgress;
  preview: ZoneImportPreview;
}

function hasQuestions({ editConflicts, restorableItems }: ZoneImportPreview): boolean {
  return editConflicts.length > 0 || restorableItems.length > 0;
}

function describeImport(preview: ZoneImportPreview, isDone: boolean): string {
  if (preview.kind === 'cdb') {
    return 'A site set up by another app. No device changes until you take it over.';
  }
  if (preview.isNewZone) {
    return isDone
      ? 'You can work in this zone at the same time as its other phones.'
      : 'A new zone for this phone.';
  }
  const conflictCount = preview.editConflicts.length;
  if (conflictCount > 0) {
    return isDone
      ? 'Merged with your choices. Export the zone, so that the other phone gets them too.'
      : `Both phones changed ${formatCount(conflictCount, 'thing')}. Check what stays.`;
  }
  if (!preview.hasChanges && preview.restorableItems.length > 0) {
    return isDone
      ? 'Nothing was restored.'
      : 'The file has nothing new, but it can bring back what you have deleted since.';
  }
  if (!preview.hasChanges && preview.hasUpdatedDevices) {
    return 'The file’s phone has updated the lights, so this one needn’t do it again.';
  }
  if (!preview.hasChanges) return 'This phone already has everything in the file.';
  return isDone
    ? 'The file’s work is merged with yours.'
    : 'Merges with the zone on this phone. Only what is listed below changes.';
}

function listCounts(preview: ZoneImportPreview): Count[] {
  if (!preview.isNewZone) return listChangeCounts(preview);
  return (['devices', 'groups', 'scenes'] as const).map((kind) => {
    const count = preview.added.filter((item) => item.kind === kind).length;
    return { label: count === 1 ? kind.slice(0, -1) : kind, count };
  });
}

/** What a zone file or a mesh configuration database adds, changes and removes, before and after. */
export const ZoneImportScreen = observer(function ZoneImportScreen({
  progress,
  preview,
}: ZoneImportScreenProps): ReactElement {
  const app = useAppStore();
  const requestConfirmation = useConfirmation();
  const leaveZone = useLeaveZone();
  const timeFormat = useClockTimeFormat();
  const { runAction } = useAction();
  const nowMs = useNowMs();
  const editedText = formatRelativeTime(preview.fileUpdatedAt, nowMs);
  const { choices } = app.imports;
  const { zoneId, zoneName, isNewZone, needsConfirmation, conflicts } = preview;
  const isDone = progress.status === 'done';

  const importZone = async (): Promise<void> => {
    const isOlderFileConfirmed =
      needsConfirmation &&
      (await requestConfirmation({
        title: 'Import an older file?',
        message: `“${zoneName}” has had more edits on this phone than in the file. What is listed as changed or removed will be overwritten, and the rest of your work stays.`,
        confirmLabel: 'Import anyway',
        isDestructive: true,
      }));
    if (needsConfirmation && !isOlderFileConfirmed) return;
    // Another app may have opened a different file while the confirmation was showing.
    if (app.imports.choices !== choices) return;
    await app.imports.apply({ isOlderFileConfirmed });
  };

  const isZoneOpen = app.session?.zoneId === zoneId;
  const openZone = (...segments: [] | ['sync']): void => {
    const path = getZonePath(zoneId, ...segments);
    if (isZoneOpen) {
      navigateBack();
      if (segments.length > 0) router.push(path);
      return;
    }
    const showZone = (): void => router.replace(path, { withAnchor: segments.length > 0 });
    // Opening a zone closes the open one, whose route stays in the stack and so runs no leave guard.
    if (app.session) void leaveZone(app.session, showZone);
    else showZone();
  };

  const renderButton = (): ReactElement => {
    if (!isDone) {
      const isBusy = progress.status === 'applying';
      const label = isNewZone ? 'Import zone' : 'Merge into zone';
      return <Button label={label} isBusy={isBusy} onPress={() => void importZone()} />;
    }
    if (conflicts.some(({ kind }) => kind === 'unicastAddress')) {
      return <Button label="Repair conflicts" onPress={() => openZone('sync')} />;
    }
    return <Button label={isZoneOpen ? 'Done' : 'Open zone'} onPress={() => openZone()} />;
  };

  const wording = { getName: preview.getName, formatTime: timeFormat.formatValue };
  const choiceContext: ChoiceContext = {
    choices,
    onChoose: (addedChoices) => void runAction(() => app.imports.choose(addedChoices)),
    isDisabled: progress.status !== 'preview',
    wording,
    nowMs,
  };
  const choiceSections = [
    createEditConflictSection(preview.editConflicts, choiceContext),
    createRestoreSection(preview.restorableItems, choiceContext),
  ];
  const changeSections = isNewZone
    ? [createNewZoneSection(preview.added)]
    : createChangeSections(preview, wording);

  return (
    <ImportPreviewScreen
      progress={progress}
      summary={{
        icon: isNewZone ? FileDown : GitMerge,
        title: zoneName,
        message: describeImport(preview, isDone),
        counts: listCounts(preview),
      }}
      warnings={
        <>
          {needsConfirmation && !isDone && (
            <Banner
              tone="warning"
              title="Older than your copy"
              message={`The file has fewer edits, and its last was ${editedText}. It can still hold a co-worker’s work, so look through the changes first.`}
            />
          )}
          {preview.kind === 'cdb' && preview.sameNetworkZoneName !== null && !isDone && (
            <Banner
              tone="warning"
              title="This phone already has these lights"
              message={`They are in “${preview.sameNetworkZoneName}”. Importing makes a second zone, whose settings can undo the first one’s.`}
            />
          )}
        </>
      }
      sections={[
        ...(isDone ? [] : choiceSections),
        createConflictSection(conflicts),
        createSkippedSection(preview.kind === 'cdb' ? preview.skipped : []),
        ...changeSections,
      ]}
      footer={
        !isNewZone &&
        !preview.hasChanges &&
        !hasQuestions(preview) &&
        !preview.hasUpdatedDevices && (
          <EmptyState
            drawing="allGood"
            title="Already up to date"
            message="If you expected changes, ask your co-worker to export the zone again."
          />
        )
      }
      bottomActions={renderButton()}
    />
  );
});
