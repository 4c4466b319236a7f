import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactElement } from 'react';
import { MODAL_DISMISS_MS } from '../../ui/overlays/modalLayers';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { RadioRow } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote } from '../../ui/rows/SectionHeader';
import { Banner } from '../../ui/status/Banner';
import { useAppStore } from '../common/storeHooks';
import { useAction } from '../common/useAction';

interface ExportZoneSheetProps {
  zoneId: string;
  onClose: () => void;
}

export const ExportZoneSheet = observer(function ExportZoneSheet({
  zoneId,
  onClose,
}: ExportZoneSheetProps): ReactElement {
  const { library } = useAppStore();
  const { runAction, isRunning } = useAction();
  const sheetRef = useRef<SheetHandle>(null);
  const [format, setFormat] = useState<'zone' | 'cdb'>('zone');
  const [percent, setPercent] = useState(0);

  // On iOS, a Modal that unmounts under the share sheet stays presented and blocks the app.
  const closeSheet = (): Promise<boolean> =>
    new Promise((resolve) => {
      if (sheetRef.current === null) resolve(false);
      sheetRef.current?.close(() => setTimeout(() => resolve(true), MODAL_DISMISS_MS));
    });
  const shareFile = (): Promise<void> => {
    setPercent(0);
    const onProgress = (progress: number): void => setPercent(Math.floor(progress * 10) * 10);
    const hooks = { onProgress, beforeSharing: closeSheet };
    return format === 'zone' ? library.exportZone(zoneId, hooks) : library.exportCdb(zoneId, hooks);
  };

  return (
    <Sheet
      ref={sheetRef}
      title="Export zone"
      subtitle={library.zones.find((zone) => zone.id === zoneId)?.name}
      onClose={onClose}
      primaryAction={{
        label: isRunning && percent > 0 ? `Making the file… ${percent}%` : 'Share file',
        icon: Share,
        isBusy: isRunning,
        onPress: () => void runAction(shareFile),
      }}
    >
      <Banner
        tone="warning"
        icon={KeyRound}
        title="The file gives full control of the lights"
        message="It holds this zone’s keys. Share it only with people you trust, and keep a copy somewhere safe."
      />
      <RowGroup>
        <RadioRow
          title="Zone file"
          subtitle="A full backup, and the file for co-workers"
          isChecked={format === 'zone'}
          onPress={() => setFormat('zone')}
        />
        <RadioRow
          title="Mesh configuration database"
          subtitle="Standard JSON for nRF Mesh and other tools"
          isChecked={format === 'cdb'}
          onPress={() => setFormat('cdb')}
        />
      </RowGroup>
      <Footnote>
        The app can’t tell whether the file was saved or sent, so check that it arrived.
      </Footnote>
    </Sheet>
  );
});
