import type { ReactElement } from 'react';
import { MAX_CCT_K, MIN_CCT_K } from '../../domain/records/schemas';
import { Card } from '../../ui/rows/Card';
import { ToggleRow } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { BrightnessSlider } from '../../ui/sliders/BrightnessSlider';
import { CctSlider } from '../../ui/sliders/CctSlider';
import type { LightAppearance } from '../../ui/theme/lightColor';
import { PercentStepper, Stepper } from '../../ui/values/Stepper';
import { KELVIN_FORMAT } from '../../ui/values/valueFormats';

interface LightValueFieldsProps {
  value: LightAppearance;
  minLevel?: number;
  hasCct: boolean;
  onChange: (fields: Partial<LightAppearance>) => void;
}

export function LightSteppers({
  value,
  minLevel = 0,
  hasCct,
  onChange,
}: LightValueFieldsProps): ReactElement {
  return (
    <RowGroup>
      <PercentStepper
        label="Level"
        value={value.level}
        min={minLevel}
        onChange={(level) => onChange({ level })}
      />
      {hasCct && (
        <Stepper
          label="Colour"
          value={value.cctK}
          min={MIN_CCT_K}
          max={MAX_CCT_K}
          format={KELVIN_FORMAT}
          onChange={(cctK) => onChange({ cctK })}
        />
      )}
    </RowGroup>
  );
}

/** Level and colour temperature of a scene entry or a circadian point: dragged, stepped or typed. */
export function LightValueFields(props: LightValueFieldsProps & { canDim: boolean }): ReactElement {
  const { value, minLevel = 0, canDim, hasCct, onChange } = props;
  const changeLevel = (level: number): void => onChange({ level: Math.max(minLevel, level) });
  if (!canDim) {
    return (
      <ToggleRow
        position="only"
        title="On"
        isChecked={value.level > 0}
        onChange={(isOn) => changeLevel(isOn ? 100 : 0)}
      />
    );
  }
  return (
    <>
      <BrightnessSlider value={value.level} cctK={value.cctK} onChange={changeLevel} />
      {hasCct && (
        <Card>
          <CctSlider value={value.cctK} onChange={(cctK) => onChange({ cctK })} />
        </Card>
      )}
      <LightSteppers {...props} />
    </>
  );
}
