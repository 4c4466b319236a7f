import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount, joinDetails } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import type { ZoneSession } from '../../stores/ZoneSession';
import { SegmentedControl } from '../../ui/inputs/SegmentedControl';
import { CheckboxRow } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { useZoneSession } from '../common/storeHooks';
import { FAILURE_MESSAGES } from './calibrationMessages';
import { SensorPicker } from './SensorPicker';

const SCOPE_OPTIONS = [
  { value: 'rows', label: 'Row by row' },
  { value: 'room', label: 'Whole room' },
] as const;

/** What the next run measures. */
export interface Scope {
  type: 'rows' | 'room';
  rowIds: string[];
  /** For the whole room. Null takes the first sensor that is online. */
  sensorId: string | null;
}

/**
 * The rows that are near windows, calibrated already or `group` itself, else all that can be
 * calibrated, else the whole room.
 */
export function getDefaultScope({ rows, calibration }: ZoneSession, group: Group): Scope {
  const usableRows = rows
    .list(group.roomId ?? group.id)
    .filter(({ id }) => !calibration.getPreconditionFailure(id));
  const daylitRows = usableRows.filter(
    (row) => row.isDaylightZone || row.calibration || row.id === group.id,
  );
  const rowIds = (daylitRows.length > 0 ? daylitRows : usableRows).map(({ id }) => id);
  return { type: rowIds.length > 0 ? 'rows' : 'room', rowIds, sensorId: null };
}

interface CalibrationScopeProps {
  room: Group;
  scope: Scope;
  onChange: (scope: Scope) => void;
}

/** Chooses the rows to calibrate, or the sensor of the whole room. */
export const CalibrationScope = observer(function CalibrationScope({
  room,
  scope,
  onChange,
}: CalibrationScopeProps): ReactElement {
  const session = useZoneSession();
  const { calibration, groups } = session;
  const rows = session.rows.list(room.id);

  const renderRow = ({ id, name, isDaylightZone }: Group): ReactElement => {
    const lightCount = groups.getMembers(id).length;
    const failure = calibration.getPreconditionFailure(id);
    const details =
      failure && lightCount > 0
        ? FAILURE_MESSAGES[failure].title
        : formatCount(lightCount, 'light');
    const otherIds = scope.rowIds.filter((rowId) => rowId !== id);
    return (
      <CheckboxRow
        key={id}
        title={name}
        subtitle={joinDetails(details, isDaylightZone && 'near windows')}
        isDisabled={failure !== null}
        isChecked={scope.rowIds.includes(id)}
        onChange={(isChecked) =>
          onChange({ ...scope, rowIds: isChecked ? [...otherIds, id] : otherIds })
        }
      />
    );
  };
  return (
    <>
      {rows.length > 0 && (
        <SegmentedControl
          label="What dims with daylight"
          options={SCOPE_OPTIONS}
          value={scope.type}
          onChange={(type) => onChange({ ...scope, type })}
        />
      )}
      {scope.type === 'rows' ? (
        <RowGroup>{rows.map(renderRow)}</RowGroup>
      ) : (
        <SensorPicker
          groupId={room.id}
          sensorId={scope.sensorId}
          onChange={(sensorId) => onChange({ ...scope, sensorId })}
        />
      )}
    </>
  );
});
