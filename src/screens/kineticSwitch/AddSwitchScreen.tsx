import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { listFreeReceivers } from '../../domain/kinetic/receivers';
import type { EnOceanCredentials } from '../../mesh/tables/enOcean';
import { useZoneSession } from '../common/storeHooks';
import { NoReceiverScreen } from './NoReceiverScreen';
import { ReplaceSwitchScreen } from './ReplaceSwitchScreen';
import { ScanLabelScreen } from './ScanLabelScreen';
import { SwitchSetupScreen } from './SwitchSetupScreen';
import { TypeLabelScreen } from './TypeLabelScreen';

/** The steps share one route, so that the key is never a route parameter. */
export const AddSwitchScreen = observer(function AddSwitchScreen(): ReactElement {
  const { data, kineticSwitches } = useZoneSession();
  const { groupId, replaceDeviceId } = useLocalSearchParams<{
    groupId?: string;
    replaceDeviceId?: string;
  }>();
  const [entryMethod, setEntryMethod] = useState<'scan' | 'type'>('scan');
  const [credentials, setCredentials] = useState<EnOceanCredentials | null>(null);

  const acceptLabel = (parsed: EnOceanCredentials): void => {
    kineticSwitches.checkIsNew(parsed.address);
    setCredentials(parsed);
  };

  if (credentials && replaceDeviceId) {
    return <ReplaceSwitchScreen deviceId={replaceDeviceId} credentials={credentials} />;
  }
  if (credentials) return <SwitchSetupScreen credentials={credentials} initialGroupId={groupId} />;
  if (!replaceDeviceId && listFreeReceivers(data, null).length === 0) return <NoReceiverScreen />;
  if (entryMethod === 'type') {
    return <TypeLabelScreen onLabel={acceptLabel} onScanInstead={() => setEntryMethod('scan')} />;
  }
  return <ScanLabelScreen onLabel={acceptLabel} onTypeInstead={() => setEntryMethod('type')} />;
});
