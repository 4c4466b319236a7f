import Radar from 'lucide-react-native/icons/radar';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  describeDaylightExceptions,
  describeLostSensor,
  hasDaylightFollower,
} from '../../domain/planning/daylightLimitations';
import type { Calibration } from '../../domain/records/schemas';
import { Card } from '../../ui/rows/Card';
import { Row } from '../../ui/rows/Row';
import { Footnote } from '../../ui/rows/SectionHeader';
import { HStack, VStack } from '../../ui/Stack';
import { Banner } from '../../ui/status/Banner';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { formatLux } from '../../ui/values/formatValues';
import { useZoneSession } from '../common/storeHooks';
import { describeShare } from '../programs/describeLimitations';
import { formatFootcandles } from './calibrationMessages';
import { ReadingsChart } from './ReadingsChart';

interface CalibrationResultProps {
  groupId: string;
  result: Calibration;
  /** Under the chart. */
  status?: ReactNode;
}

export const CalibrationResult = observer(function CalibrationResult({
  groupId,
  result,
  status,
}: CalibrationResultProps): ReactElement {
  const { calibration, groups, data, live } = useZoneSession();
  const targetLux = Math.round(result.targetLux);
  const setpointLux = calibration.getSetpointLux(groupId, result);
  const sensor = data.devices.get(result.sensorDeviceId);
  const { lightCount, withHoldTimeLimit } = groups.getSensorLimitations(groupId);
  const exceptions = describeDaylightExceptions(live.getIndex(), groupId);
  const isStored = result === data.groups.get(groupId)?.calibration;
  const lostSensor = isStored && describeLostSensor(live.getIndex(), groupId);
  return (
    <>
      {lostSensor && <Banner tone="warning" message={lostSensor} />}
      <Card>
        <VStack
          accessible
          aria-label={`Target light level, ${formatLux(targetLux)}, ${formatFootcandles(targetLux)}`}
          gap="none"
          align="center"
          style={styles.readout}
        >
          <Text variant="secondary" align="center">
            Target light level
          </Text>
          <HStack gap="xs" align="baseline">
            <Text variant="display">{targetLux}</Text>
            <Text variant="heading" color="textSecondary" maxScale={1.2}>
              lux
            </Text>
          </HStack>
          <Text variant="secondary">{formatFootcandles(targetLux)}</Text>
        </VStack>
        {result.readings.length > 0 && <ReadingsChart readings={result.readings} />}
      </Card>
      {!lostSensor && status}
      {exceptions && <Banner tone="warning" message={exceptions} />}
      {withHoldTimeLimit > 0 && (
        <Banner
          tone="warning"
          message={`${describeShare(withHoldTimeLimit, lightCount)} won’t get a motion signal, and will slowly fade out from 14 hours after being switched on.`}
        />
      )}
      {!lostSensor && hasDaylightFollower(live.getIndex(), groupId) && (
        <Footnote>
          {setpointLux === targetLux
            ? 'The lights dim as daylight rises, to hold this level.'
            : `The lights dim as daylight rises. With this group’s sensor settings, they hold ${formatLux(setpointLux)}.`}
        </Footnote>
      )}
      <Row
        position="only"
        icon={Radar}
        title="Measured by"
        subtitle={sensor?.name ?? 'A removed sensor'}
      />
    </>
  );
});

const styles = StyleSheet.create({
  readout: { paddingTop: spacing.sm },
});
