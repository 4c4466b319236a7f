import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatList } from '../../domain/labels';
import type { CircadianPoint } from '../../domain/programs/circadianCurve';
import { Banner } from '../../ui/status/Banner';
import { useClockTimeFormat } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';

interface DarknessWarningProps {
  groupId: string;
  points: CircadianPoint[];
}

/** The curve's Standby recalls, in a room type whose nightly return would be lit. */
export const DarknessWarning = observer(function DarknessWarning({
  groupId,
  points,
}: DarknessWarningProps): ReactElement | null {
  const { circadian } = useZoneSession();
  const { formatValue } = useClockTimeFormat();
  const times = circadian
    .getSteps(groupId, points)
    .filter(({ kind }) => kind === 'standby')
    .map(({ startMinute }) => formatValue(startMinute));
  if (times.length === 0 || !circadian.isDarknessHazard(groupId)) return null;
  return (
    <Banner
      tone="warning"
      title={`The lights go off at ${formatList(times)}`}
      message="Sudden darkness is a hazard in this kind of room. Choose a time when nobody passes, or leave the rhythm off."
    />
  );
});
