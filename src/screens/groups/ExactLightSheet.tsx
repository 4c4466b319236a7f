import { useRef, useState, type ReactElement } from 'react';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import type { LightAppearance } from '../../ui/theme/lightColor';
import { LightSteppers } from '../programs/LightValueFields';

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
      <LightSteppers value={light} hasCct={hasCct} onChange={updateLight} />
    </Sheet>
  );
}
