import { useRef, useState, type ReactElement } from 'react';
import { getPowerPct } from '../../domain/levels';
import { describeUnreachableTarget, formatLuxTarget, getSensorLux } from '../../domain/luxTarget';
import { type LuxTarget, MAX_TYPED_LUX, type SensorSettings } from '../../domain/records/schemas';
import { getStageLevels } from '../../domain/sensorBehaviour';
import { SegmentedControl } from '../../ui/inputs/SegmentedControl';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote } from '../../ui/rows/SectionHeader';
import { Banner } from '../../ui/status/Banner';
import { formatLux } from '../../ui/values/formatValues';
import { Stepper } from '../../ui/values/Stepper';
import { LUX_FORMAT } from '../../ui/values/valueFormats';

const DEFAULT_FULL_DESK_LUX = 500;
const PLACE_OPTIONS = [
  { value: 'sensor', label: 'At the sensor' },
  { value: 'desk', label: 'On the desk' },
] as const;

interface LuxTargetProps {
  target: LuxTarget | undefined;
  /** The room's, whose turn-on level and trims limit the target. */
  settings: SensorSettings;
  /** What the lights add at the sensor at level 100; null without a calibration. */
  fullSensorLux: number | null;
  /** Defaults to "No target". */
  clearLabel?: string;
  onChange: (target: LuxTarget | undefined) => void;
}

/** What the lights hold without a target. A desk's illuminance is unknown until it has been typed. */
function createInitialTarget({ settings, fullSensorLux }: LuxTargetProps): LuxTarget {
  const powerPct = getPowerPct(getStageLevels(settings).occupied);
  const lux = Math.round(((fullSensorLux ?? DEFAULT_FULL_DESK_LUX) * powerPct) / 100);
  return {
    lux: Math.min(MAX_TYPED_LUX, Math.max(1, lux)),
    ...(fullSensorLux === null && { fullDeskLux: DEFAULT_FULL_DESK_LUX }),
  };
}

function describeMeaning(target: LuxTarget, fullSensorLux: number | null): string {
  if (target.fullDeskLux === undefined) {
    const fullOutput =
      fullSensorLux === null ? '' : ` These lights give it ${formatLux(fullSensorLux)} at 100%.`;
    return `A ceiling sensor sees reflected light, so it reads less than a meter on the desk.${fullOutput}`;
  }
  const source =
    'Take the value at 100% from the lighting design, or from a meter on the desk, with no daylight and no trim.';
  return fullSensorLux === null
    ? source
    : `${source} The sensor then reads ${formatLux(getSensorLux(target, fullSensorLux))} at the target.`;
}

function LuxTargetSheet(props: LuxTargetProps & { onClose: () => void }): ReactElement {
  const { target, settings, fullSensorLux, clearLabel = 'No target', onChange, onClose } = props;
  const sheetRef = useRef<SheetHandle>(null);
  const [edited, setEdited] = useState<LuxTarget | null>(null);
  const draft = edited ?? target ?? createInitialTarget(props);
  const { lux, fullDeskLux } = draft;
  const refusal = describeUnreachableTarget(settings, draft, fullSensorLux);
  const finish = (result: LuxTarget | undefined): void => {
    onChange(result);
    sheetRef.current?.close();
  };
  const range = { min: 1, max: MAX_TYPED_LUX, format: LUX_FORMAT };
  return (
    <Sheet
      ref={sheetRef}
      title="Lux target"
      subtitle="Daylight and lights together, while the room is in use."
      onClose={onClose}
      hasUnsavedEdits={edited !== null}
      primaryAction={{
        label: 'Set target',
        isDisabled: refusal !== null,
        onPress: () => finish(draft),
      }}
      secondaryAction={target && { label: clearLabel, onPress: () => finish(undefined) }}
    >
      <SegmentedControl
        label="Where the target is measured"
        options={PLACE_OPTIONS}
        value={fullDeskLux === undefined ? 'sensor' : 'desk'}
        onChange={(place) =>
          setEdited(place === 'sensor' ? { lux } : { fullDeskLux: DEFAULT_FULL_DESK_LUX, ...draft })
        }
      />
      <RowGroup>
        <Stepper
          {...range}
          label="Target"
          value={lux}
          onChange={(value) => setEdited({ ...draft, lux: value })}
        />
        {fullDeskLux !== undefined && (
          <Stepper
            {...range}
            label="Desk at 100%"
            description="Lights alone"
            value={fullDeskLux}
            onChange={(value) => setEdited({ ...draft, fullDeskLux: value })}
          />
        )}
      </RowGroup>
      {refusal && <Banner tone="danger" title="Out of reach" message={refusal} />}
      <Footnote>{describeMeaning(draft, fullSensorLux)}</Footnote>
    </Sheet>
  );
}

/** A row for a `RowGroup` that shows the lux target, and opens the sheet that changes it. */
export function LuxTargetRow(props: LuxTargetProps & { subtitle?: string }): ReactElement {
  const { target, settings, fullSensorLux, subtitle } = props;
  const [isOpen, setIsOpen] = useState(false);
  const problem = target && describeUnreachableTarget(settings, target, fullSensorLux);
  return (
    <>
      <Row
        title="Lux target"
        subtitle={problem ?? subtitle}
        subtitleTone={problem ? 'danger' : 'neutral'}
        value={target ? formatLuxTarget(target) : 'Not set'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LuxTargetSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
