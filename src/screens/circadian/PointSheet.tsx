import { compareShallow } from 'mobx';
import { useRef, useState, type ReactElement } from 'react';
import { roundCct, type CircadianPoint } from '../../domain/programs/circadianCurve';
import { MIN_CIRCADIAN_POINT_COUNT } from '../../domain/records/schemas';
import { FieldError } from '../../ui/inputs/TextField';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Banner } from '../../ui/status/Banner';
import type { LightSupport } from '../common/lightSupport';
import { DUPLICATE_POINT_MESSAGE } from '../errors/errorMessages';
import { LightValueFields } from '../programs/LightValueFields';
import { TimeStepper } from '../timers/TimeStepper';
import type { PointEffect } from './describePoint';

interface PointSheetProps {
  title: string;
  initialPoint: CircadianPoint;
  /** The "HH:mm" of the curve's other points. */
  takenTimes: string[];
  minLevel: number;
  support: LightSupport;
  getEffect: (point: CircadianPoint) => PointEffect | null;
  /** Called after `onClose`, as is `onDelete`. */
  onDone: (point: CircadianPoint) => void;
  /** Leave it out for a new point. */
  onDelete?: () => void;
  onClose: () => void;
}

export function PointSheet(props: PointSheetProps): ReactElement {
  const { title, initialPoint, takenTimes, minLevel, support, onDone, onDelete, onClose } = props;
  const sheetRef = useRef<SheetHandle>(null);
  const [point, setPoint] = useState(initialPoint);
  const isTimeTaken = takenTimes.includes(point.time);
  const effect = isTimeTaken ? null : props.getEffect(point);
  const isPointRequired = takenTimes.length < MIN_CIRCADIAN_POINT_COUNT;
  return (
    <Sheet
      ref={sheetRef}
      title={title}
      subtitle={
        isPointRequired
          ? `A curve needs ${MIN_CIRCADIAN_POINT_COUNT} points, so this one can’t be deleted.`
          : undefined
      }
      onClose={onClose}
      hasUnsavedEdits={!compareShallow(point, initialPoint)}
      primaryAction={{
        label: 'Done',
        isDisabled: isTimeTaken,
        onPress: () =>
          sheetRef.current?.close(() => onDone({ ...point, cctK: roundCct(point.cctK) })),
      }}
      secondaryAction={
        onDelete && {
          label: 'Delete point',
          isDisabled: isPointRequired,
          variant: 'plainDestructive',
          size: 'small',
          onPress: () => sheetRef.current?.close(onDelete),
        }
      }
    >
      <RowGroup>
        <TimeStepper
          label="Time"
          time={point.time}
          onChange={(time) => setPoint({ ...point, time })}
        />
      </RowGroup>
      {isTimeTaken && <FieldError message={DUPLICATE_POINT_MESSAGE} />}
      {effect && <Banner tone={effect.tone} message={effect.explanation} />}
      <LightValueFields
        value={{ ...point, level: Math.max(minLevel, point.level) }}
        minLevel={minLevel}
        {...support}
        onChange={(fields) => setPoint({ ...point, ...fields })}
      />
    </Sheet>
  );
}
