import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import type { NetworkRow } from '../../domain/network/checkResult';
import { describeBatteryDevices } from '../../domain/network/checkTexts';
import { listMainsDevices } from '../../domain/network/radioGraph';
import type { Device } from '../../domain/records/schemas';
import { Button } from '../../ui/inputs/Button';
import { Footnote } from '../../ui/rows/SectionHeader';
import {
  createSection,
  type ListSection,
  SectionListScreen,
} from '../../ui/screen/SectionListScreen';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useKeepScreenAwake } from '../common/useKeepScreenAwake';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { ConnectionChip } from '../connection/ConnectionChip';
import { NoDevicesScreen } from '../deviceList/NoDevicesScreen';
import { HopChart } from './HopChart';
import { createDeviceSection } from './NetworkRows';
import { NetworkNotice, NetworkSummary, SharedCauseBanner } from './NetworkSummary';
import { NetworkTerms } from './NetworkTerms';

const TITLE = 'Network check';

function hasOwnAdvice({ action }: NetworkRow): boolean {
  return action !== null && action.kind !== 'checkElsewhere';
}

function createSections(rows: NetworkRow[]): ListSection[] {
  const reliableRows = rows.filter(({ action }) => action === null);
  const relayRows = reliableRows.filter(({ isRelay }) => isRelay);
  return [
    createDeviceSection('Needs attention', rows.filter(hasOwnAdvice)),
    createSection({
      title: 'Hops from the phone',
      items: rows.some(({ hopCount }) => hopCount !== null) ? [rows] : [],
      renderRow: () => <HopChart rows={rows} />,
    }),
    createDeviceSection(
      'Devices that miss messages',
      rows.filter(({ action }) => action?.kind === 'checkElsewhere'),
    ),
    createDeviceSection('Relays', relayRows),
    createDeviceSection(
      relayRows.length > 0 ? 'Other devices' : 'Devices',
      reliableRows.filter(({ isRelay }) => !isRelay),
    ),
  ];
}

/** One relay can help several devices. */
function listSuggestedRelays(rows: NetworkRow[]): Device[] {
  return [
    ...new Set(rows.flatMap(({ action }) => (action?.kind === 'makeRelay' ? [action.relay] : []))),
  ];
}

function RelayButton({ relays }: { relays: Device[] }): ReactElement {
  const { network } = useZoneSession();
  const { runAction } = useAction();
  const label =
    relays.length === 1
      ? `Make ${relays[0]?.name} a relay`
      : `Make ${relays.length} devices relays`;
  const makeRelays = (): void => relays.forEach(({ id }) => network.makeRelay(id));
  return <Button label={label} icon={Waypoints} onPress={() => void runAction(makeRelays)} />;
}

export const NetworkCheckScreen = observer(function NetworkCheckScreen(): ReactElement {
  const { network, data, connectionState } = useZoneSession();
  const [wasStopped, setWasStopped] = useState(false);
  // A computed value, so that the progress renders the ring and not the list.
  const isChecking = useMemo(() => computed(() => network.isChecking), [network]).get();
  const result = isChecking ? null : network.result;

  useKeepScreenAwake(isChecking);
  useEffect(() => () => network.stopCheck(), [network]);

  if (listMainsDevices(data).length === 0) {
    return (
      <NoDevicesScreen
        screenTitle={TITLE}
        title="No network to check"
        message="Once the zone has mains-powered devices, this shows how well they reach each other."
      />
    );
  }

  const startCheck = (): void => {
    setWasStopped(false);
    void network.startCheck();
  };
  const stopCheck = (): void => {
    setWasStopped(true);
    network.stopCheck();
  };
  const rows = result?.rows ?? [];
  const suggestedRelays = listSuggestedRelays(rows);
  const batteryNote = result && describeBatteryDevices(result);
  const idleButtons = (
    <>
      {suggestedRelays.length > 0 && <RelayButton relays={suggestedRelays} />}
      <Button
        label={result ? 'Check again' : 'Check the network'}
        icon={result ? RefreshCw : Waypoints}
        variant={suggestedRelays.length > 0 ? 'secondary' : 'primary'}
        isDisabled={connectionState !== 'connected'}
        onPress={startCheck}
      />
    </>
  );

  return (
    <SectionListScreen
      title={TITLE}
      subtitle={data.zone.name}
      headerActions={<ConnectionChip />}
      header={
        <>
          <ConnectionBanner />
          <NetworkNotice wasStopped={wasStopped} />
          <NetworkSummary />
          {result && <SharedCauseBanner result={result} />}
          {!result && <NetworkTerms />}
        </>
      }
      sections={createSections(rows)}
      footer={batteryNote && <Footnote>{batteryNote}</Footnote>}
      bottomActions={
        isChecking ? <Button label="Stop" variant="secondary" onPress={stopCheck} /> : idleButtons
      }
    />
  );
});
