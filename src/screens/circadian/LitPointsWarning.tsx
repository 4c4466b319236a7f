import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import type { CircadianPoint } from '../../domain/programs/circadianCurve';
import { Banner } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';

interface LitPointsWarningProps {
  /** Of a group with motion input. */
  groupId: string;
  points: CircadianPoint[];
  onReplace: (points: CircadianPoint[]) => void;
}

/** Offers the default curve where that lights no empty room. */
export const LitPointsWarning = observer(function LitPointsWarning({
  groupId,
  points,
  onReplace,
}: LitPointsWarningProps): ReactElement | null {
  const { circadian } = useZoneSession();
  const countLitPoints = (curve: CircadianPoint[]): number =>
    circadian.getSteps(groupId, curve).filter(({ kind }) => kind === 'lit').length;
  const litCount = countLitPoints(points);
  if (litCount === 0) return null;
  const defaultPoints = circadian.getDefaultPoints(groupId);
  const action = { label: 'Use the default rhythm', onPress: () => onReplace(defaultPoints) };
  return (
    <Banner
      tone="warning"
      title={`${formatCount(litCount, 'point lights', 'points light')} an empty room`}
      message="At each point in working hours, the lights come on until the sensors time out."
      action={countLitPoints(defaultPoints) === 0 ? action : undefined}
    />
  );
});
