import type { ReactElement } from 'react';
import { MAX_CCT_K, MIN_CCT_K } from '../../domain/records/schemas';
import { Card } from '../../ui/rows/Card';
import { RowGroup } from '../../ui/rows/RowGroup';
import { BrightnessSlider } from '../../ui/sliders/BrightnessSlider';
import { CctSlider } from '../../ui/sliders/CctSlider';
import type { LightAppearance } from '../../ui/theme/lightColor';
import { Stepper } from '../../ui/values/Stepper';
import { KELVIN_FORMAT, PERCENT_FORMAT } from '../../ui/values/valueFormats';

interface LightValueFieldsProps {
  value: LightAppearance;
  minLevel?: number;
  hasCct: boolean;
  onChange: (fields: Partial<LightAppearance>) => void;
}

/** Level and colour temperature of a scene entry or a circadian point: dragged, stepped or typed. */
export function LightValueFields({
  value: { level, cctK },
  minLevel = 0,
  hasCct,
  onChange,
}: LightValueFieldsProps): ReactElement {
  const changeLevel = (next: number): void => onChange({ level: Math.max(minLevel, next) });
  const changeCct = (next: number): void => onChange({ cctK: next });
  return (
    <>
      <BrightnessSlider value={level} cctK={cctK} onChange={changeLevel} />
      {hasCct && (
        <Card>
          <CctSlider value={cctK} onChange={changeCct} />
        </Card>
      )}
      <RowGroup>
        <Stepper
          label="Level"
          value={level}
          min={minLevel}
          max={100}
          format={PERCENT_FORMAT}
          onChange={changeLevel}
        />
        {hasCct && (
          <Stepper
            label="Colour"
            value={cctK}
            min={MIN_CCT_K}
            max={MAX_CCT_K}
            format={KELVIN_FORMAT}
            onChange={changeCct}
          />
        )}
      </RowGroup>
    </>
  );
}
