import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { MODAL_DISMISS_MS } from '../../ui/overlays/modalLayers';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { RadioRow } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { Footnote } from '../../ui/SectionHeader';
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
  const { runAction } = useAction();
  const sheetRef = useRef<SheetHandle>(null);
  const [format, setFormat] = useState<'zone' | 'cdb'>('zone');

  const shareFile = (): void =>
    void runAction(() =>
      format === 'zone' ? library.exportZone(zoneId) : library.exportCdb(zoneId),
    );
  // On iOS, a Modal that unmounts under the share sheet stays presented and blocks the app.
  const closeAndShare = (): void =>
    sheetRef.current?.close(() => setTimeout(shareFile, MODAL_DISMISS_MS));

  return (
    <Sheet
      ref={sheetRef}
      title="Export zone"
      subtitle={library.zones.find((zone) => zone.id === zoneId)?.name}
      onClose={onClose}
      primaryAction={{ label: 'Share file', icon: Share, onPress: closeAndShare }}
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
