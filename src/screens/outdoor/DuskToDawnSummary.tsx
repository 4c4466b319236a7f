import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { assessOutdoorRoom } from '../../domain/planning/outdoorRooms';
import type { DuskToDawn, Group } from '../../domain/records/schemas';
import { Row } from '../../ui/rows/Row';
import { RowGroup, RowSurface } from '../../ui/rows/RowGroup';
import { VStack } from '../../ui/Stack';
import { StatusLine } from '../../ui/status/StatusLine';
import { spacing } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useOpenScreen } from '../common/useZonePath';
import { GroupSavedStatus } from '../groups/GroupSavedStatus';
import { LocationRow } from '../location/LocationRow';
import { METHOD_LABELS } from './DuskToDawnFields';
import { NightDiagram } from './NightDiagram';

interface DuskToDawnSummaryProps {
  room: Group;
  duskToDawn: DuskToDawn;
}

/** What an outdoor room does. It says "Saved" only if every light can do that. */
export const DuskToDawnSummary = observer(function DuskToDawnSummary({
  room,
  duskToDawn,
}: DuskToDawnSummaryProps): ReactElement {
  const { live, outdoor, connectionState } = useZoneSession();
  const openScreen = useOpenScreen();
  const { runAction } = useAction();
  const { failure, isRunning, limitations, uncheckedNote, hasBoost } = assessOutdoorRoom(
    live.getIndex(),
    room,
    duskToDawn,
  );
  const canResume =
    isRunning && connectionState === 'connected' && live.getGroup(room.id).lightCount > 0;
  const resumeSchedule = (): void =>
    void runAction(() => outdoor.resumeSchedule(room.id), {
      successMessage: `Sending to “${room.name}”…`,
    });
  return (
    <RowGroup>
      <RowSurface>
        <VStack style={{ padding: spacing.lg }}>
          {isRunning && (
            <NightDiagram settings={room} duskToDawn={duskToDawn} hasBoost={hasBoost} />
          )}
          {limitations.map((text) => (
            <StatusLine key={text} tone="warning" text={text} />
          ))}
          {uncheckedNote && <StatusLine tone="warning" text={uncheckedNote} />}
          {failure ? (
            <StatusLine tone="danger" text={failure} />
          ) : (
            <GroupSavedStatus groupId={room.id} />
          )}
        </VStack>
      </RowSurface>
      <Row
        icon={SlidersHorizontal}
        title="Settings"
        value={METHOD_LABELS[duskToDawn.method]}
        onPress={() => openScreen('groups', room.id, 'sensors')}
      />
      {duskToDawn.method === 'sun' && <LocationRow isRequired />}
      {canResume && (
        <Row
          icon={RotateCcw}
          title="Back to dusk to dawn"
          subtitle="Ends a manual change now"
          hasChevron={false}
          onPress={resumeSchedule}
        />
      )}
    </RowGroup>
  );
});
