import { router, useLocalSearchParams } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';
import { formatCount } from '../../domain/labels';
import { parseTimeOfDay } from '../../domain/programs/localTime';
import { Button } from '../../ui/inputs/Button';
import { Footnote } from '../../ui/rows/SectionHeader';
import { SectionListScreen } from '../../ui/screen/SectionListScreen';
import { useClockTimeFormat } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useKeepScreenAwake } from '../common/useKeepScreenAwake';
import { useZonePath } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { ConnectionChip } from '../connection/ConnectionChip';
import { createNoteSections } from './noteSections';
import { TakeOverSummary } from './TakeOverSummary';

/** Without `deviceId`, it is about every unmanaged device of the zone. */
export const TakeOverScreen = observer(function TakeOverScreen(): ReactElement {
  const { deviceId } = useLocalSearchParams<{ deviceId?: string }>();
  const { takeOver, data, connectionState } = useZoneSession();
  const { state } = takeOver;
  const getPath = useZonePath();
  const { runAction } = useAction();
  const timeFormat = useClockTimeFormat();
  const isConnected = connectionState === 'connected';

  useKeepScreenAwake(state.status === 'reading');
  useEffect(() => () => takeOver.reset(), [takeOver]);
  useEffect(() => {
    if (isConnected && takeOver.state.status === 'idle') void takeOver.readDevices(deviceId);
  }, [takeOver, deviceId, isConnected]);

  const readDevices = (): void => void takeOver.readDevices(deviceId);
  const preview = state.status === 'preview' ? state : undefined;
  const deviceCount = preview?.proposal.states.size ?? 0;
  const retryAction = preview?.hasUnreadDevices
    ? { label: 'Try again', onPress: readDevices }
    : undefined;
  const sectionAction = deviceCount > 0 && isConnected ? retryAction : undefined;
  const confirm = (): void => {
    takeOver.confirm();
    router.dismissTo(getPath('sync'));
  };
  const renderActions = (): ReactElement | false => {
    if (state.status === 'idle') return false;
    if (state.status === 'reading') {
      return <Button label="Stop" variant="secondary" onPress={() => takeOver.stop()} />;
    }
    if (state.status !== 'preview') {
      return <Button label="Continue" isDisabled={!isConnected} onPress={readDevices} />;
    }
    if (deviceCount > 0) {
      const label = `Take over ${formatCount(deviceCount, 'device')}`;
      return (
        <Button label={label} isBusy={state.isOutdated} onPress={() => void runAction(confirm)} />
      );
    }
    if (retryAction) return <Button {...retryAction} icon={RefreshCw} isDisabled={!isConnected} />;
    return <Button label="Back" variant="secondary" onPress={() => router.back()} />;
  };
  const formatTime = (time: string): string => timeFormat.formatValue(parseTimeOfDay(time));

  return (
    <SectionListScreen
      title="Take over"
      subtitle={data.devices.get(deviceId ?? '')?.name ?? data.zone.name}
      headerActions={<ConnectionChip />}
      header={
        <>
          <ConnectionBanner />
          <TakeOverSummary state={state} />
        </>
      }
      sections={preview ? createNoteSections(preview.proposal, formatTime, sectionAction) : []}
      footer={
        deviceCount > 0 && (
          <Footnote>Afterwards, don’t set these devices up with the other app.</Footnote>
        )
      }
      bottomActions={renderActions()}
    />
  );
});
