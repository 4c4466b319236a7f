import { useIsFocused } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Leaf from 'lucide-react-native/icons/leaf';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ENERGY_CODES, hasDaylightZone } from '../../domain/energy/codes';
import { formatCount, joinDetails } from '../../domain/labels';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { countUncomparedDevices } from '../syncStatus/describeSync';

/** The tools that check and finish a job, each with how it stands. */
export const ToolRows = observer(function ToolRows(): ReactElement {
  const session = useZoneSession();
  const { calibration, devices, compliance, groups, network } = session;
  const openScreen = useOpenScreen();
  const attentionCount = devices.attentionDeviceIds.length;
  // The check runs again on every confirmation, so a tab that is out of sight must not observe it.
  const isCheckShown = useIsFocused() && countUncomparedDevices(session) === 0;
  const counts = isCheckShown && groups.list.length > 0 && compliance.counts;
  const calibratedCount = groups.list.filter(({ id }) =>
    calibration.listCalibrated(id).some((group) => calibration.findActive(group.id)),
  ).length;
  const weakLinkCount = network.result?.rows.filter(({ status }) => status === 'weak').length ?? 0;
  return (
    <RowGroup>
      <Row
        icon={Stethoscope}
        title="Check devices"
        subtitle={
          attentionCount > 0
            ? formatCount(attentionCount, 'needs attention', 'need attention')
            : 'Find faults and repair them'
        }
        subtitleTone={attentionCount > 0 ? 'danger' : 'neutral'}
        onPress={() => openScreen('check-devices')}
      />
      <Row
        icon={Waypoints}
        title="Network check"
        subtitle={
          weakLinkCount > 0
            ? formatCount(weakLinkCount, 'weak link')
            : 'Who answers, and how reliably'
        }
        subtitleTone={weakLinkCount > 0 ? 'warning' : 'neutral'}
        onPress={() => openScreen('network-check')}
      />
      <Row
        icon={Leaf}
        title="Energy code check"
        subtitle={joinDetails(
          ENERGY_CODES[compliance.code].name,
          counts &&
            `${counts.passing} of ${counts.total} pass${hasDaylightZone(session.data) ? '' : ', daylight not judged'}`,
        )}
        onPress={() => openScreen('energy-code')}
      />
      <Row
        icon={Gauge}
        title="Calibration"
        subtitle={
          calibratedCount > 0
            ? `${formatCount(calibratedCount, 'group')} calibrated`
            : 'Dim the lights as daylight rises'
        }
        onPress={() => openScreen('calibration')}
      />
      <Row
        icon={FileText}
        title="Handover report"
        subtitle="A PDF for the owner"
        onPress={() => openScreen('report')}
      />
    </RowGroup>
  );
});
