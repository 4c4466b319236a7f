import Plus from 'lucide-react-native/icons/plus';
import { compareStructural } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { suggestPoint } from '../../domain/edits/circadianEdits';
import { formatCount, joinDetails } from '../../domain/labels';
import {
  MIN_AUTOMATIC_POINT_LEVEL,
  roundCct,
  sortPoints,
  type CircadianPoint,
} from '../../domain/programs/circadianCurve';
import { MAX_CIRCADIAN_POINT_COUNT, type Group } from '../../domain/records/schemas';
import { Button } from '../../ui/inputs/Button';
import { Toggle } from '../../ui/inputs/Toggle';
import { useToast } from '../../ui/overlays/overlayContext';
import { Footnote } from '../../ui/rows/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import { TwoColumns } from '../../ui/screen/TwoColumns';
import { HStack } from '../../ui/Stack';
import { formatKelvin, formatPercent } from '../../ui/values/formatValues';
import { SavedStatus } from '../common/SavedStatus';
import { getLightSupport } from '../common/lightSupport';
import { useZoneSession } from '../common/storeHooks';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { useNowMs } from '../common/useNowMs';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { GroupRoute } from '../groups/GroupRoute';
import { LimitationsBanner } from '../programs/LimitationsBanner';
import { SaveEstimate } from '../programs/SaveEstimate';
import { StoringNotice } from '../programs/StoringNotice';
import { useProgramEdit } from '../programs/useProgramEdit';
import { OtherTimeZoneRow } from '../timeZone/TimeZoneRow';
import { UpdateWarning } from '../update/UpdateNotices';
import { WorkingHoursRow } from '../workingHours/WorkingHoursRow';
import { CurveCard } from './CurveCard';
import { DarknessWarning } from './DarknessWarning';
import { describePointEffect, type PointEffect } from './describePoint';
import { LitPointsWarning } from './LitPointsWarning';
import { PointRows } from './PointRows';
import { PointSheet } from './PointSheet';

function describeFollowing(isAutomatic: boolean, hasMotionInput: boolean): string {
  const minLevel = formatPercent(MIN_AUTOMATIC_POINT_LEVEL);
  if (hasMotionInput) {
    return `The sensors switch the lights, and the curve sets their colour and the level that they come on to (at least ${minLevel}).`;
  }
  const movement = isAutomatic
    ? `With a daylight sensor, the lights change quickly at each point and never go below ${minLevel}.`
    : 'Without sensors, the lights fade slowly from point to point.';
  return `${movement} The curve turns them on in an empty room too. After an off timer it waits for an on timer or the next working hours.`;
}

const CurveSavedStatus = observer(function CurveSavedStatus({
  groupId,
}: {
  groupId: string;
}): ReactElement | null {
  const { circadian } = useZoneSession();
  const counts = circadian.getSavedCounts(groupId);
  if (!circadian.getProfile(groupId).enabled && counts.saved === counts.total) return null;
  return <SavedStatus counts={counts} />;
});

const CircadianEditor = observer(function CircadianEditor({
  group,
}: {
  group: Group;
}): ReactElement {
  const session = useZoneSession();
  const { circadian } = session;
  const showToast = useToast();
  const { runEdit, capacitySheet } = useProgramEdit();
  const [editedPoints, setEditedPoints] = useState<CircadianPoint[] | null>(null);
  // `points.length` stands for a new point.
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  // Moves the "Now" marker.
  useNowMs();

  const { enabled, points: savedPoints } = circadian.getProfile(group.id);
  const points = editedPoints ?? savedPoints;
  const hasEdits = !compareStructural(sortPoints(points), sortPoints(savedPoints));
  useLeaveConfirmation(hasEdits);

  const isAutomatic = circadian.isAutomatic(group.id);
  const hasMotionInput = circadian.hasMotionInput(group.id);
  const minLevel = isAutomatic ? MIN_AUTOMATIC_POINT_LEVEL : 0;
  const limitations = circadian.getLimitations(group.id);
  const { lightCount } = limitations;
  const current = circadian.getCurrentValue(group.id, points);
  const status = enabled
    ? `now ${formatPercent(current.level)} at ${formatKelvin(roundCct(current.cctK))}`
    : 'switched off';
  const saveLabel = lightCount > 0 ? `Save to ${formatCount(lightCount, 'light')}` : 'Save';

  const listOtherPoints = (index: number): CircadianPoint[] =>
    points.filter((_, otherIndex) => otherIndex !== index);
  const setPoint = (index: number, point: CircadianPoint): void =>
    setEditedPoints([...points.slice(0, index), point, ...points.slice(index + 1)]);
  const getEffect = (point: CircadianPoint, curve = points): PointEffect | null =>
    hasMotionInput ? describePointEffect(circadian.getSteps(group.id, curve), point.time) : null;
  const saveCurve = (): void => {
    if (!runEdit(() => circadian.save(group.id, { enabled: true, points }))) return;
    setEditedPoints(null);
    showToast({ message: 'The curve is saved.', tone: 'success' });
  };
  const changeEnabled = (isEnabled: boolean): void => {
    if (isEnabled) saveCurve();
    else runEdit(() => circadian.setEnabled(group.id, false));
  };

  const renderPointSheet = (index: number): ReactElement => {
    const point = points[index];
    const deletePoint = (): void => setEditedPoints(listOtherPoints(index));
    return (
      <PointSheet
        title={point ? 'Edit point' : 'New point'}
        initialPoint={point ?? suggestPoint(points)}
        takenTimes={listOtherPoints(index).map(({ time }) => time)}
        minLevel={minLevel}
        support={getLightSupport(session, { type: 'group', id: group.id })}
        getEffect={(next) => getEffect(next, [...listOtherPoints(index), next])}
        onDone={(next) => setPoint(index, next)}
        onDelete={point && deletePoint}
        onClose={() => setOpenIndex(null)}
      />
    );
  };

  return (
    <>
      <Screen
        title="Circadian rhythm"
        width="wide"
        subtitle={joinDetails(group.name, status)}
        headerActions={<Toggle label="Circadian rhythm" value={enabled} onChange={changeEnabled} />}
        bottomActions={
          <>
            {(hasEdits || !enabled) && (
              <SaveEstimate
                draft={{ type: 'curve', id: group.id, curve: { enabled: true, points } }}
              />
            )}
            <HStack gap="sm" align="stretch">
              <Button
                label="Point"
                accessibilityLabel="Add point"
                icon={Plus}
                variant="secondary"
                isDisabled={points.length >= MAX_CIRCADIAN_POINT_COUNT}
                onPress={() => setOpenIndex(points.length)}
              />
              <Button
                label={enabled ? saveLabel : 'Save and turn on'}
                isDisabled={enabled && !hasEdits}
                onPress={saveCurve}
                style={styles.save}
              />
            </HStack>
          </>
        }
      >
        <ConnectionBanner />
        <UpdateWarning groupIds={[group.id]} />
        <TwoColumns
          first={
            <>
              <CurveCard
                groupId={group.id}
                hasLights={lightCount > 0}
                points={points}
                minLevel={minLevel}
                onPointChange={setPoint}
                onPointPress={setOpenIndex}
              />
              {!hasEdits && <CurveSavedStatus groupId={group.id} />}
              {hasMotionInput && (
                <LitPointsWarning groupId={group.id} points={points} onReplace={setEditedPoints} />
              )}
              <DarknessWarning groupId={group.id} points={points} />
              <OtherTimeZoneRow />
              <StoringNotice groupId={group.id} />
              <LimitationsBanner limitations={limitations} feature="circadian" />
              <Footnote>{describeFollowing(isAutomatic, hasMotionInput)}</Footnote>
            </>
          }
          second={
            <>
              <PointRows
                points={points}
                minLevel={minLevel}
                getEffect={getEffect}
                onPointPress={setOpenIndex}
              />
              {points.length >= MAX_CIRCADIAN_POINT_COUNT && (
                <Footnote>{`A curve has at most ${MAX_CIRCADIAN_POINT_COUNT} points.`}</Footnote>
              )}
              {hasMotionInput && <WorkingHoursRow position="only" />}
            </>
          }
        />
      </Screen>
      {openIndex !== null && renderPointSheet(openIndex)}
      {capacitySheet}
    </>
  );
});

export function CircadianScreen(): ReactElement {
  return <GroupRoute content={CircadianEditor} />;
}

const styles = StyleSheet.create({
  save: { flex: 1 },
});
