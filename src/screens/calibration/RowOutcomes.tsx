import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { RowOutcome } from '../../commissioning/calibration/rowAnalysis';
import { formatCount } from '../../domain/labels';
import { describeLostSensor } from '../../domain/planning/daylightLimitations';
import type { Calibration, Group } from '../../domain/records/schemas';
import type { ZoneData } from '../../domain/records/zoneData';
import { Row, type RowProps } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { formatLux } from '../../ui/values/formatValues';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { RowGlyph } from '../rows/RowGlyph';
import { FAILURE_MESSAGES } from './calibrationMessages';

type RowDetails = Pick<RowProps, 'subtitle' | 'subtitleTone' | 'value' | 'onPress'>;

const UNCALIBRATED: RowDetails = { subtitle: 'No daylight control' };

function describeResult(data: ZoneData, { sensorDeviceId, targetLux }: Calibration): RowDetails {
  const sensorName = data.devices.get(sensorDeviceId)?.name ?? 'a removed sensor';
  return { subtitle: `Measured by ${sensorName}`, value: formatLux(targetLux) };
}

interface RowListProps {
  rows: Group[];
  describeRow: (row: Group) => RowDetails;
}

const RowList = observer(function RowList({ rows, describeRow }: RowListProps): ReactElement {
  return (
    <RowGroup>
      {rows.map((row) => (
        <Row key={row.id} leading={<RowGlyph row={row} />} title={row.name} {...describeRow(row)} />
      ))}
    </RowGroup>
  );
});

/** What a run has found for each row of the room. */
export const RowOutcomes = observer(function RowOutcomes({
  roomId,
  outcomes,
}: {
  roomId: string;
  outcomes: RowOutcome[];
}): ReactElement {
  const { rows, data } = useZoneSession();
  const describeOutcome = (row: Group): RowDetails => {
    const outcome = outcomes.find(({ rowId }) => rowId === row.id);
    if (!outcome) return UNCALIBRATED;
    if ('result' in outcome) return describeResult(data, outcome.result);
    const { title, message } = FAILURE_MESSAGES[outcome.cause];
    return { subtitle: `${title}. ${message}`, subtitleTone: 'warning' };
  };
  const measuredCount = outcomes.filter((outcome) => 'result' in outcome).length;
  const isComplete = measuredCount === outcomes.length;
  const rowCountText = formatCount(outcomes.length, 'row');
  return (
    <>
      <SummaryCard
        figure={<ToneBadge tone={isComplete ? 'success' : 'warning'} />}
        title={
          isComplete ? `${rowCountText} measured` : `${measuredCount} of ${rowCountText} measured`
        }
        message="A measured row dims as daylight rises at its own sensor."
      />
      <RowList rows={rows.list(roomId)} describeRow={describeOutcome} />
    </>
  );
});

/** The stored calibration of each row of the room, which opens from here. */
export const RowCalibrations = observer(function RowCalibrations({
  roomId,
}: {
  roomId: string;
}): ReactElement {
  const { rows, data, calibration, live } = useZoneSession();
  const openScreen = useOpenScreen();
  const describeRow = (row: Group): RowDetails => {
    if (!row.calibration) return UNCALIBRATED;
    const problem = calibration.hasLapsed(row.id)
      ? 'Out of date. The lights have changed, so calibrate again.'
      : describeLostSensor(live.getIndex(), row.id);
    const onPress = (): void => openScreen('groups', row.id, 'calibration');
    return problem
      ? { subtitle: problem, subtitleTone: 'warning', onPress }
      : { ...describeResult(data, row.calibration), onPress };
  };
  return <RowList rows={rows.list(roomId)} describeRow={describeRow} />;
});
