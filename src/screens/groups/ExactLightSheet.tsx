import { useRef, useState, type ReactElement } from 'react';
import { MAX_CCT_K, MIN_CCT_K } from '../../domain/records/schemas';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { RowGroup } from '../../ui/rows/RowGroup';
import type { LightAppearance } from '../../ui/theme/lightColor';
import { Stepper } from '../../ui/values/Stepper';
import { KELVIN_FORMAT, PERCENT_FORMAT } from '../../ui/values/valueFormats';

interface ExactLightSheetProps {
  initialLight: LightAppearance;
  hasCct: boolean;
  onApply: (light: LightAppearance) => void;
  onClose: () => void;
}

export function ExactLightSheet({
  initialLight,
  hasCct,
  onApply,
  onClose,
}: ExactLightSheetProps): ReactElement {
  const sheetRef = useRef<SheetHandle>(null);
  const [light, setLight] = useState(initialLight);
  const [isEdited, setIsEdited] = useState(false);
  const updateLight = (fields: Partial<LightAppearance>): void => {
    setLight({ ...light, ...fields });
    setIsEdited(true);
  };
  const applyLight = (): void => {
    onApply(light);
    sheetRef.current?.close();
  };
  return (
    <Sheet
      ref={sheetRef}
      title="Exact values"
      onClose={onClose}
      hasUnsavedEdits={isEdited}
      primaryAction={{ label: 'Set lights', onPress: applyLight }}
    >
      <RowGroup>
        <Stepper
          label="Level"
          value={light.level}
          min={0}
          max={100}
          format={PERCENT_FORMAT}
          onChange={(level) => updateLight({ level })}
        />
        {hasCct && (
          <Stepper
            label="Colour"
            value={light.cctK}
            min={MIN_CCT_K}
            max={MAX_CCT_K}
            format={KELVIN_FORMAT}
            onChange={(cctK) => updateLight({ cctK })}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
