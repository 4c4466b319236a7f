import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { createWorkdayPoints, parsePoints, suggestPoint } from '../../domain/edits/circadianEdits';
import { hasSamePart } from '../../domain/profiles/parts';
import type { CircadianPoint } from '../../domain/programs/circadianCurve';
import { MAX_CIRCADIAN_POINT_COUNT } from '../../domain/records/schemas';
import { Button } from '../../ui/inputs/Button';
import { ToggleRow } from '../../ui/rows/Row';
import { Footnote } from '../../ui/rows/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import { PointRows } from '../circadian/PointRows';
import { PointSheet } from '../circadian/PointSheet';
import { useZoneSession } from '../common/storeHooks';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { type ProfileProps, ProfileRoute } from './ProfileRoute';
import { useProfileEdit } from './useProfileEdit';

const FULL_SUPPORT = { canDim: true, hasCct: true };

const ProfileCurveEditor = observer(function ProfileCurveEditor({
  profile,
}: ProfileProps): ReactElement {
  const { data } = useZoneSession();
  const [isEnabled, setIsEnabled] = useState(profile.curve !== undefined);
  const [points, setPoints] = useState(
    () => profile.curve ?? createWorkdayPoints(data.zone, profile),
  );
  // `points.length` stands for a new point.
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const curve = isEnabled ? points : undefined;
  const hasEdits = !hasSamePart(profile, { ...profile, curve }, 'curve');
  const leaveScreen = useLeaveConfirmation(hasEdits);
  const { saveProfile, previewSheet } = useProfileEdit(leaveScreen);

  const renderPointSheet = (index: number): ReactElement => {
    const point = points[index];
    const otherPoints = points.filter((each) => each !== point);
    return (
      <PointSheet
        title={point ? 'Edit point' : 'New point'}
        initialPoint={point ?? suggestPoint(points)}
        takenTimes={otherPoints.map(({ time }) => time)}
        minLevel={0}
        support={FULL_SUPPORT}
        getEffect={() => null}
        onDone={(next: CircadianPoint) => setPoints(parsePoints([...otherPoints, next]))}
        onDelete={point && (() => setPoints(otherPoints))}
        onClose={() => setOpenIndex(null)}
      />
    );
  };

  return (
    <>
      <Screen
        title="Circadian rhythm"
        subtitle={`Profile: ${profile.name}`}
        bottomActions={
          <Button
            label="Save"
            isDisabled={!hasEdits}
            onPress={() => saveProfile(profile, { curve })}
          />
        }
      >
        <ToggleRow
          position="only"
          title="Follow a curve"
          subtitle="Level and colour change through the day"
          isChecked={isEnabled}
          onChange={setIsEnabled}
        />
        {isEnabled && (
          <>
            <PointRows
              points={points}
              minLevel={0}
              getEffect={() => null}
              onPointPress={setOpenIndex}
            />
            <Button
              label="Add point"
              icon={Plus}
              variant="secondary"
              isDisabled={points.length >= MAX_CIRCADIAN_POINT_COUNT}
              onPress={() => setOpenIndex(points.length)}
            />
            <Footnote>
              In a room with motion sensors, a point in working hours lights it even when it is
              empty. A room’s own circadian screen shows the effect of each point.
            </Footnote>
          </>
        )}
      </Screen>
      {openIndex !== null && renderPointSheet(openIndex)}
      {previewSheet}
    </>
  );
});

export function ProfileCurveScreen(): ReactElement {
  return <ProfileRoute content={ProfileCurveEditor} />;
}
