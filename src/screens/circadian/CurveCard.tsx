import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { observer } from 'mobx-react-lite';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { getCurveValue, roundCct } from '../../domain/programs/circadianCurve';
import { Button } from '../../ui/inputs/Button';
import { Card } from '../../ui/rows/Card';
import { formatLight, useClockTimeFormat } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { CurveChart } from './CurveChart';

interface CurveCardProps extends Omit<ComponentProps<typeof CurveChart>, 'marker' | 'steps'> {
  groupId: string;
  hasLights: boolean;
}

/** The curve, and its preview on the lights, which ends on unmount. */
export const CurveCard = observer(function CurveCard({
  groupId,
  hasLights,
  ...chart
}: CurveCardProps): ReactElement {
  const { circadian, connectionState } = useZoneSession();
  const { formatValue } = useClockTimeFormat();
  const { runAction } = useAction();
  useEffect(() => () => void circadian.stopPreview(), [circadian]);

  const { preview } = circadian;
  const steps = circadian.getSteps(groupId, chart.points);
  const marker = preview
    ? { minuteOfDay: preview.minuteOfDay, label: formatValue(preview.minuteOfDay) }
    : { minuteOfDay: circadian.getMinuteOfDay(), label: 'Now' };
  const { level, cctK } = getCurveValue(steps, marker.minuteOfDay);
  return (
    <Card>
      <CurveChart {...chart} steps={steps} marker={marker} />
      {preview ? (
        <Button
          label={`Stop · ${formatLight({ level, cctK: roundCct(cctK) })}`}
          accessibilityLabel="Stop the preview"
          icon={Square}
          variant="secondary"
          size="small"
          onPress={() => void circadian.stopPreview()}
        />
      ) : (
        <Button
          label="Preview the day"
          icon={Play}
          variant="secondary"
          size="small"
          isDisabled={connectionState !== 'connected' || !hasLights}
          onPress={() => void runAction(() => circadian.playPreview(groupId, chart.points))}
        />
      )}
    </Card>
  );
});
