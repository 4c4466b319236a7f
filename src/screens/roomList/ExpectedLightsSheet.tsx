import { useRef, useState, type ReactElement } from 'react';
import { isLight } from '../../domain/devices/capabilities';
import { type Group, MAX_EXPECTED_LIGHT_COUNT } from '../../domain/records/schemas';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Stepper } from '../../ui/values/Stepper';
import type { ValueFormat } from '../../ui/values/valueFormats';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';

const COUNT_FORMAT: ValueFormat = {
  formatValue: String,
  parseText: (text) => (/^\d+$/.test(text.trim()) ? Number(text) : null),
  getStep: () => 1,
  hint: 'Enter a whole number such as 12.',
  inputMode: 'numeric',
};

export function ExpectedLightsSheet({
  group,
  onClose,
}: {
  group: Group;
  onClose: () => void;
}): ReactElement {
  const { groups, roomList } = useZoneSession();
  const { runAction } = useAction();
  const sheetRef = useRef<SheetHandle>(null);
  const initialCount =
    group.expectedLightCount ?? groups.getMembers(group.id).filter(isLight).length;
  const [count, setCount] = useState(initialCount);
  const listedCount = group.listedValues?.lightCount;

  const saveCount = async (expectedCount: number | undefined): Promise<void> => {
    if (await runAction(() => roomList.setExpectedLightCount(group.id, expectedCount)))
      sheetRef.current?.close();
  };

  return (
    <Sheet
      ref={sheetRef}
      title="Expected lights"
      subtitle="The room and the handover report show when some are missing."
      onClose={onClose}
      hasUnsavedEdits={count !== initialCount}
      primaryAction={{ label: 'Save', onPress: () => void saveCount(count) }}
      secondaryAction={
        group.expectedLightCount === undefined
          ? undefined
          : { label: 'Don’t count', onPress: () => void saveCount(undefined) }
      }
    >
      <RowGroup>
        <Stepper
          label="Lights"
          description={listedCount === undefined ? undefined : `Listed: ${listedCount}`}
          value={count}
          min={0}
          max={MAX_EXPECTED_LIGHT_COUNT}
          format={COUNT_FORMAT}
          onChange={setCount}
        />
      </RowGroup>
    </Sheet>
  );
}
