import type { ReactElement } from 'react';
import { DEFAULT_DUSK_TO_DAWN } from '../../domain/energy/presets';
import type { SensorSettings } from '../../domain/records/schemas';
import { ToggleRow } from '../../ui/rows/Row';

interface DuskToDawnRowProps {
  settings: SensorSettings;
  onChange: (fields: Partial<SensorSettings>) => void;
}

export function DuskToDawnRow({ settings, onChange }: DuskToDawnRowProps): ReactElement {
  return (
    <ToggleRow
      title="Dusk to dawn"
      subtitle="Lit at night, dark by day"
      isChecked={settings.duskToDawn !== undefined}
      onChange={(isChecked) =>
        onChange({ duskToDawn: isChecked ? DEFAULT_DUSK_TO_DAWN : undefined })
      }
    />
  );
}
