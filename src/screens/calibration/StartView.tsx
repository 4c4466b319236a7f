import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { joinDetails } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import type { CalibrationRun } from '../../stores/CalibrationStore';
import { Button } from '../../ui/inputs/Button';
import { Card } from '../../ui/rows/Card';
import { Footnote } from '../../ui/rows/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import { VStack } from '../../ui/Stack';
import { Banner } from '../../ui/status/Banner';
import { EmptyState } from '../../ui/status/EmptyState';
import { Text } from '../../ui/Text';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { BluetoothGate } from '../connection/BluetoothGate';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { UpdateWarning } from '../update/UpdateNotices';
import { FAILURE_MESSAGES } from './calibrationMessages';
import { CalibrationScope, type Scope } from './CalibrationScope';
import { DaylightDiagram } from './DaylightDiagram';
import { ReadingsChart } from './ReadingsChart';

interface StartViewProps {
  group: Group;
  /** The last attempt, if it failed. */
  failedRun: Extract<CalibrationRun, { status: 'failed' }> | null;
  scope: Scope;
  onScopeChange: (scope: Scope) => void;
  onStart: () => void;
  /** Returns to the calibration that the group has, if any. */
  onCancel?: () => void;
}

export const StartView = observer(function StartView({
  group,
  failedRun,
  scope,
  onScopeChange,
  onStart,
  onCancel,
}: StartViewProps): ReactElement {
  const { calibration, connectionState } = useZoneSession();
  const openScreen = useOpenScreen();
  const preconditionFailure = calibration.getPreconditionFailure(group.id);
  const isByRow = scope.type === 'rows';
  const cancelButton = onCancel && <Button label="Cancel" variant="secondary" onPress={onCancel} />;

  if (preconditionFailure) {
    const openMembers = (): void => openScreen('groups', group.id, 'members');
    return (
      <Screen
        title="Calibration"
        subtitle={group.name}
        bottomActions={
          <>
            <Button label="Edit members" onPress={openMembers} />
            {cancelButton}
          </>
        }
      >
        <EmptyState drawing="problem" {...FAILURE_MESSAGES[preconditionFailure]} />
      </Screen>
    );
  }
  return (
    <BluetoothGate>
      <Screen
        title="Calibration"
        subtitle={joinDetails(group.name, failedRun && 'not finished')}
        bottomActions={
          <>
            <Button
              label={failedRun ? 'Try again' : 'Start'}
              isDisabled={connectionState !== 'connected' || (isByRow && scope.rowIds.length === 0)}
              onPress={onStart}
            />
            {cancelButton}
          </>
        }
      >
        {failedRun && <Banner tone="danger" {...FAILURE_MESSAGES[failedRun.cause]} />}
        <ConnectionBanner />
        <UpdateWarning groupIds={[group.id]} action="Accepting a calibration" />
        {failedRun && failedRun.readings.length > 0 ? (
          <Card>
            <ReadingsChart readings={failedRun.readings} />
          </Card>
        ) : (
          <Card>
            <VStack gap="xs">
              <Text variant="heading">Dim as daylight rises</Text>
              <Text variant="secondary">
                {isByRow
                  ? 'The lights step from off to full, then each row lights alone, which finds its best sensor. It takes about a minute.'
                  : 'The lights step from off to full while a sensor measures the room. It takes about half a minute.'}
              </Text>
            </VStack>
            {!isByRow && <DaylightDiagram />}
          </Card>
        )}
        <CalibrationScope room={group} scope={scope} onChange={onScopeChange} />
        <Footnote>
          {failedRun
            ? 'The group’s settings are as they were.'
            : 'The room goes dark twice, so warn anyone in it. Close the blinds on a bright day.'}
        </Footnote>
      </Screen>
    </BluetoothGate>
  );
});
