import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { describeDaylightCaveat, ENERGY_CODES } from '../../domain/energy/codes';
import { formatCount, formatList } from '../../domain/labels';
import { summarizeNetworkCheck } from '../../domain/network/checkTexts';
import { listRooms } from '../../domain/records/selectors';
import { Button } from '../../ui/inputs/Button';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote, SectionHeader } from '../../ui/rows/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import { SummaryCard } from '../../ui/status/SummaryCard';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useZonePath } from '../common/useZonePath';
import { NoDevicesScreen } from '../deviceList/NoDevicesScreen';
import { ComparisonGate } from '../syncStatus/ComparisonGate';
import { ExportZoneSheet } from '../zones/ExportZoneSheet';
import { OpenProblems } from './OpenProblems';
import { ReportDrawing } from './ReportDrawing';

const TITLE = 'Handover report';

const ReportPreview = observer(function ReportPreview(): ReactElement {
  const { compliance, data, network, setupGuide, zoneId } = useZoneSession();
  const getPath = useZonePath();
  const { runAction, isRunning } = useAction();
  const [isExportOpen, setIsExportOpen] = useState(false);

  if (data.devices.size === 0) {
    return (
      <NoDevicesScreen
        screenTitle={TITLE}
        title="Nothing to hand over yet"
        message="Once the zone has devices, this makes a PDF of how they are set up."
      />
    );
  }

  const {
    verifiedDeviceCount,
    passingGroupCount,
    walkTestedGroupCount,
    walkTestableGroupCount,
    problems,
  } = compliance.reportSummary;
  const groupCount = listRooms(data).length;
  const problemCount = problems.reduce((count, { records }) => count + records.length, 0);
  const isReady = problemCount === 0;
  const shareReport = async (): Promise<void> => {
    await compliance.shareReport();
    setupGuide.markHandedOver();
  };

  return (
    <Screen
      title={TITLE}
      subtitle={data.zone.name}
      bottomActions={
        <Button
          label={isRunning ? 'Making the PDF…' : 'Share PDF'}
          icon={Share}
          isBusy={isRunning}
          onPress={() => void runAction(shareReport)}
        />
      }
    >
      <SummaryCard
        figure={<ReportDrawing />}
        title={isReady ? 'No known problems' : formatCount(problemCount, 'open problem')}
        message={
          isReady
            ? 'A PDF of how the lighting is set up and what was checked.'
            : 'You can still share the report. Open problems go on its first page.'
        }
      />
      {!isReady && <OpenProblems problems={problems} />}
      {!compliance.hasRecentCheck && (
        <Row
          position="only"
          icon={Stethoscope}
          title="Check devices first"
          subtitle="So that the report shows how they are today"
          onPress={() => router.navigate(getPath('check-devices'))}
        />
      )}
      <SectionHeader title="In the report" />
      <RowGroup>
        <Row
          icon={Leaf}
          title="Energy code check"
          subtitle={`${passingGroupCount} of ${groupCount} pass ${ENERGY_CODES[compliance.code].name}. ${describeDaylightCaveat(data)}.`}
        />
        <Row
          icon={LayoutGrid}
          title={formatCount(groupCount, 'group')}
          subtitle="Behaviour, diagram and calibration"
        />
        <Row
          icon={Footprints}
          title="Walk tests"
          subtitle={`Passed in ${walkTestedGroupCount} of ${formatCount(walkTestableGroupCount, 'group')} with sensors`}
        />
        <Row
          icon={Clock}
          title="Controls"
          subtitle={formatList([
            formatCount(data.scenes.size, 'scene'),
            formatCount(data.timers.size, 'timer'),
            formatCount(data.bindings.size, 'switch button'),
          ])}
        />
        <Row
          icon={Waypoints}
          title="Network check"
          subtitle={network.result ? summarizeNetworkCheck(network.result) : 'Not run yet'}
          onPress={() => router.navigate(getPath('network-check'))}
        />
        <Row
          icon={Lightbulb}
          title={formatCount(data.devices.size, 'device')}
          subtitle={`${verifiedDeviceCount} verified, with address and firmware`}
        />
        <Row icon={Signature} title="Sign-off" subtitle="Lines for the installer and the owner" />
      </RowGroup>
      <Footnote>
        The report holds no keys. To change the lighting later, the owner also needs the zone file.
      </Footnote>
      <Button
        label="Export zone file"
        variant="secondary"
        size="small"
        onPress={() => setIsExportOpen(true)}
      />
      {isExportOpen && <ExportZoneSheet zoneId={zoneId} onClose={() => setIsExportOpen(false)} />}
    </Screen>
  );
});

export function ReportScreen(): ReactElement {
  return (
    <ComparisonGate title={TITLE}>
      <ReportPreview />
    </ComparisonGate>
  );
}
