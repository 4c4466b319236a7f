import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { usesMotion } from '../../domain/planning/duskToDawn';
import { assessOutdoorRoom, describeMethodLimits } from '../../domain/planning/outdoorRooms';
import { type DuskToDawn, MIN_TRIM, type SensorSettings } from '../../domain/records/schemas';
import { SegmentedControl } from '../../ui/inputs/SegmentedControl';
import { Card } from '../../ui/rows/Card';
import { Row, ToggleRow } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote, SectionHeader } from '../../ui/rows/SectionHeader';
import { Banner } from '../../ui/status/Banner';
import { Text } from '../../ui/Text';
import { PercentStepper } from '../../ui/values/Stepper';
import { DurationStepper } from '../groups/DurationStepper';
import { useZoneSession } from '../common/storeHooks';
import { SensorModeControl } from '../groups/SensorModeControl';
import { useDraftRoom } from '../groups/useDraftRoom';
import { LocationRow } from '../location/LocationRow';
import { NightDiagram } from './NightDiagram';

export const METHOD_LABELS = { sun: 'By the sun', lightSensor: 'By light sensor' };
const OFF_TIMER_NOTE =
  'An off timer keeps the lights dark, also with motion, until the next dusk or an on timer.';
const ON_TIMER_NOTE =
  'An on timer in the morning runs only in the months in which it is still dark.';
const METHOD_OPTIONS = [
  { value: 'sun', label: METHOD_LABELS.sun },
  { value: 'lightSensor', label: METHOD_LABELS.lightSensor },
] as const;

interface DuskToDawnFieldsProps {
  /** Absent for settings that belong to no one room. */
  groupId?: string;
  settings: SensorSettings;
  duskToDawn: DuskToDawn;
  /** The rows that the indoor form has too. */
  roomTypeRows: ReactNode;
  trimRow: ReactNode;
  onChange: (fields: Partial<SensorSettings>) => void;
}

/** The sensor settings form of a room that runs from dusk to dawn. */
export const DuskToDawnFields = observer(function DuskToDawnFields(
  props: DuskToDawnFieldsProps,
): ReactElement {
  const { groupId, settings, duskToDawn, roomTypeRows, trimRow, onChange } = props;
  const { data } = useZoneSession();
  const draft = useDraftRoom(groupId, { duskToDawn });
  const assessment = draft && assessOutdoorRoom(draft.index, draft.room, duskToDawn);
  const sensors = draft?.index.sensorsByGroup.get(draft.room.id);
  const photocell = data.devices.get(sensors?.photocellId ?? '');
  const isBySun = duskToDawn.method === 'sun';
  const needsBoost = usesMotion(settings);
  const problems = assessment ? [assessment.failure ?? [], assessment.limitations].flat() : [];
  const edit = (fields: Partial<DuskToDawn>): void =>
    onChange({ duskToDawn: { ...duskToDawn, ...fields } });
  return (
    <>
      <Card>
        <NightDiagram
          settings={settings}
          duskToDawn={duskToDawn}
          hasBoost={assessment?.hasBoost ?? needsBoost}
        />
      </Card>
      {roomTypeRows}

      <SectionHeader title="Dusk and dawn" />
      <Card>
        <SegmentedControl
          label="Dusk and dawn"
          options={METHOD_OPTIONS}
          value={duskToDawn.method}
          onChange={(method) => edit({ method })}
        />
        <Text variant="secondary">{describeMethodLimits(data.zone, duskToDawn.method)}</Text>
      </Card>
      {problems.map((message) => (
        <Banner key={message} tone="warning" message={message} />
      ))}
      {isBySun && <LocationRow position="only" isRequired />}
      {photocell && <Row position="only" title="Light sensor" value={photocell.name} />}

      <SectionHeader title="At night" />
      <RowGroup>
        <PercentStepper
          label="Night level"
          value={duskToDawn.nightLevel}
          min={MIN_TRIM}
          onChange={(nightLevel) => edit({ nightLevel })}
        />
        {isBySun && (
          <ToggleRow
            title="Brighten with motion"
            subtitle={
              sensors?.hasMotionSource === false
                ? 'Needs a motion sensor in this group'
                : 'Motion is ignored by day'
            }
            isChecked={duskToDawn.hasMotionBoost}
            onChange={(hasMotionBoost) => edit({ hasMotionBoost })}
          />
        )}
        {needsBoost && (
          <>
            <PercentStepper
              label="Level with motion"
              value={settings.turnOnLevel}
              min={1}
              onChange={(turnOnLevel) => onChange({ turnOnLevel })}
            />
            <DurationStepper
              label="Timeout"
              description="After the last motion"
              value={settings.occupancyTimeoutS}
              onChange={(occupancyTimeoutS) => onChange({ occupancyTimeoutS })}
            />
          </>
        )}
        {trimRow}
      </RowGroup>
      {needsBoost && (
        <Card>
          <SensorModeControl mode={settings.mode} onChange={(mode) => onChange({ mode })} />
        </Card>
      )}
      <Footnote>{isBySun ? `${OFF_TIMER_NOTE} ${ON_TIMER_NOTE}` : OFF_TIMER_NOTE}</Footnote>
    </>
  );
});
