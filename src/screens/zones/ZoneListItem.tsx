import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import type { ZoneSummary } from '../../stores/ZoneLibraryStore';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { RecordMenu } from '../common/RecordMenu';
import { useAppStore } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { getZonePath } from '../common/useZonePath';
import { describeUnexportedDevices } from './describeUnexportedDevices';
import { ExportZoneSheet } from './ExportZoneSheet';
import { ZoneCard } from './ZoneCard';

function describeDeletion({ deviceCount, unexportedDeviceCount }: ZoneSummary): string {
  if (deviceCount === 0)
    return 'It has no devices. Its groups, scenes and timers are deleted with it.';
  const loss =
    `This phone loses the keys to ${formatCount(deviceCount, 'device')}. The lights keep running, ` +
    'but without an exported file, nobody can change them again until each device is reset by hand.';
  if (unexportedDeviceCount === 0) {
    return `${loss}\n\nMake sure that you still have this zone’s file. The app can’t tell.`;
  }
  return `${loss}\n\n${describeUnexportedDevices(unexportedDeviceCount)}.`;
}

/** A zone's card with its menu and the sheets that the menu opens. */
export function ZoneListItem({ zone }: { zone: ZoneSummary }): ReactElement {
  const app = useAppStore();
  const requestConfirmation = useConfirmation();
  const { runAction } = useAction();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const openExport = (): void => setIsExportOpen(true);

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${zone.name}”?`,
      message: describeDeletion(zone),
      confirmLabel: 'Delete zone',
      isDestructive: true,
      alternative:
        zone.deviceCount > 0 ? { label: 'Export first', onPress: openExport } : undefined,
    });
    if (isConfirmed) await runAction(() => app.deleteZone(zone.id));
  };

  return (
    <>
      <ZoneCard
        zone={zone}
        onOpen={() => router.push(getZonePath(zone.id))}
        onExport={openExport}
        menu={
          <RecordMenu
            kind="Zone"
            name={zone.name}
            isInCard
            actions={[
              {
                label: 'Export',
                description: 'Back it up, or share it with a co-worker',
                icon: Share,
                onPress: openExport,
              },
            ]}
            onRename={(name) => app.library.renameZone(zone.id, name)}
            onDelete={() => void confirmDeletion()}
          />
        }
      />
      {isExportOpen && <ExportZoneSheet zoneId={zone.id} onClose={() => setIsExportOpen(false)} />}
    </>
  );
}
